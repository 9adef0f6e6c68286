const POLL_INTERVAL_MS = 1500;

async function isRequestFinished() {
  try {
    const response = await fetch(`${window.location.pathname}/status`);
    return response.ok && !(await response.json()).isPending;
  } catch {
    // A phone suspends the page's requests while the user is in the app. The next poll retries.
    return false;
  }
}

async function pollRequest() {
  if (await isRequestFinished()) {
    // The server now redirects this URL to the client, or says that the request has expired.
    window.location.reload();
  } else {
    setTimeout(pollRequest, POLL_INTERVAL_MS);
  }
}

const copyButton = document.querySelector('#copy-button');
copyButton.hidden = !navigator.clipboard;
copyButton.addEventListener('click', async () => {
  await navigator.clipboard.writeText(document.querySelector('#user-code').textContent);
  copyButton.textContent = copyButton.dataset.copiedLabel;
});

setTimeout(pollRequest, POLL_INTERVAL_MS);
