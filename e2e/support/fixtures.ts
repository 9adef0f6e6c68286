import { test as base, expect } from '@playwright/test';

import { TestServer } from './server';

export { expect };

export const EMAIL = 'sari@example.com';
/** Monday 11 January 2027, 10:00 in Jakarta. The server and each phone start at this time. */
export const NOW = '2027-01-11T10:00:00+07:00';

/** Opens phones against one server, and keeps their clocks together. */
class TestApp {
  pageErrors = [];
  private contexts = [];
  private clockOffsetMs = 0;

  constructor(
    private browser,
    private server,
  ) {}

  /** Opens `path` on a new phone with nobody signed in. */
  async openSignedOutPhone({ path = '/', ...contextOptions } = {}) {
    const context = await this.browser.newContext({ baseURL: this.server.url, ...contextOptions });
    this.contexts.push(context);
    await context.clock.install({ time: Date.now() + this.clockOffsetMs });
    const page = await context.newPage();
    page.on('pageerror', (error) => this.pageErrors.push(error.stack));
    await page.goto(path);
    return page;
  }

  /** Opens `path` on a new phone of an onboarded user, after adding `records` to the account. */
  async openPhone({ email = EMAIL, records = {}, ...options } = {}) {
    const session = await this.server.startSession(email);
    const profile = { id: session.userId, onboardedAt: NOW };
    await this.server.pushRecords(session, { profile: [profile] }, ['onboardedAt']);
    await this.server.pushRecords(session, records);
    const localStorage = [{ name: 'session', value: JSON.stringify(session) }];
    const storageState = { cookies: [], origins: [{ origin: this.server.url, localStorage }] };
    return this.openSignedOutPhone({ storageState, ...options });
  }

  /** Moves the server and every open phone to `now`, and fires the timers that became due. */
  async setTime(now) {
    const clockOffsetMs = Date.parse(now) - Date.now();
    const elapsedMs = clockOffsetMs - this.clockOffsetMs;
    this.clockOffsetMs = clockOffsetMs;
    await this.server.setTime(now);
    await Promise.all(this.contexts.map((context) => context.clock.fastForward(elapsedMs)));
  }

  async close() {
    await Promise.all(this.contexts.map((context) => context.close()));
  }
}

export const test = base.extend<{ serverEnvironment: object; server: TestServer; app: TestApp }>({
  serverEnvironment: [{}, { option: true }],

  server: async ({ serverEnvironment }, runTest, testInfo) => {
    const server = new TestServer();
    await server.start(serverEnvironment);
    await runTest(server);
    await server.stop();
    await testInfo.attach('server log', { body: server.log });
  },

  app: async ({ browser, server }, runTest) => {
    const app = new TestApp(browser, server);
    await app.setTime(NOW);
    await runTest(app);
    await app.close();
    expect(app.pageErrors).toEqual([]);
  },
});

/** Inactive tabs and covered screens stay in the page, so a text locator needs this filter. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function pressButton(scope, name) {
  await scope.getByRole('button', { name, exact: true }).click();
}
