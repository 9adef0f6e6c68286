/** Longer than the app's debounce between an edit and the scheduling of its notifications. */
const SCHEDULING_DELAY_MS = 1500;

/** The stand-in's banner. Its links are Open and the notification's buttons. */
export function getNotification(page, text) {
  return page.getByRole('complementary', { name: 'Notification' }).filter({ hasText: text });
}

/** Call it before `app.setTime`, which would otherwise jump over the debounce. */
export async function waitUntilScheduled(page) {
  await page.clock.runFor(SCHEDULING_DELAY_MS);
}

/** Changes the stand-in's permission, such as `{ status: 'blocked' }`, and returns to the app. */
export async function setNotificationPermission(page, permission) {
  await page.evaluate((json) => {
    localStorage.setItem('notificationPermission', json);
    document.dispatchEvent(new Event('visibilitychange'));
  }, JSON.stringify(permission));
}
