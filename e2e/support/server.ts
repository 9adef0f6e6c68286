import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { PREVIEW_DIRECTORY, SERVER_BINARY } from './build';

/** The real dev server, on a temporary database. */
export class TestServer {
  url = '';
  log = '';
  private process;

  async start(environment = {}) {
    this.process = spawn(SERVER_BINARY, ['-test', '-preview', PREVIEW_DIRECTORY], {
      env: { ...process.env, LISTEN_ADDRESS: '127.0.0.1:0', ...environment },
    });
    this.process.stderr.on('data', (text) => (this.log += text));
    for await (const line of createInterface(this.process.stdout)) {
      this.url = line.match(/http:\/\/[\d.]+:\d+/)[0];
      return;
    }
    throw new Error(`The dev server exited at start-up: ${this.log}`);
  }

  async stop() {
    if (this.process.kill()) await once(this.process, 'exit');
  }

  /** Returns the response, and throws unless it is a success. */
  async send(method, path, { body = undefined, token = '' } = {}) {
    const response = await fetch(this.url + path, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
      body: body && JSON.stringify(body),
    });
    if (response.ok) return response;
    throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
  }

  async getSignInCode(email) {
    return (await this.send('GET', `/dev/sign-in-code?${new URLSearchParams({ email })}`)).text();
  }

  async startSession(email) {
    await this.send('POST', '/auth/code', { body: { email } });
    const body = { email, code: await this.getSignInCode(email) };
    return (await this.send('POST', '/auth/verify', { body })).json();
  }

  /** Moves the server's clock and runs every scheduled job once. */
  async setTime(now) {
    await this.send('POST', `/dev/clock?${new URLSearchParams({ now })}`);
  }

  async seedDemoAccount(email) {
    await this.send('POST', `/dev/demo-account?${new URLSearchParams({ email })}`);
  }

  /** Syncs `records`, such as `{ item: [task] }`, as another device of the session's user would. */
  async pushRecords({ token }, records, fields = []) {
    const now = new Date().toISOString();
    const mutations = Object.entries(records).flatMap(([entity, entityRecords]) =>
      entityRecords.map((record) => ({
        id: crypto.randomUUID(),
        entity,
        operation: 'update',
        record,
        fields,
        changedAt: now,
      })),
    );
    while (mutations.length > 0) {
      const body = { sentAt: now, mutations: mutations.splice(0, 200) };
      const { rejections } = await (await this.send('POST', '/sync', { body, token })).json();
      if (rejections.length > 0) throw new Error(`Rejected: ${JSON.stringify(rejections)}`);
    }
  }
}
