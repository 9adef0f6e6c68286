/** From the next launch on, a read of a cache entry whose key has `keyPart` fails or never ends. */
export async function breakStorageReads(page, keyPart, fault: 'error' | 'stall') {
  await page.addInitScript(
    ({ keyPart, fault }) => {
      const readEntry = IDBObjectStore.prototype.get;
      IDBObjectStore.prototype.get = function (key) {
        if (!key.includes(keyPart)) return readEntry.call(this, key);
        if (fault === 'error') throw new Error(`Injected read failure for ${key}`);
        return new EventTarget();
      };
    },
    { keyPart, fault },
  );
}
