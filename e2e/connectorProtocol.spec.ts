import { UnauthorizedError } from '@modelcontextprotocol/client';

import { callTool, CHECK_IN, TestAssistant } from './support/assistant';
import { EMAIL, expect, test } from './support/fixtures';

const PROTOCOL_OPTIONS = {
  '2025-11-25': {},
  '2026-07-28': { versionNegotiation: { mode: 'auto' } },
};

for (const [revision, options] of Object.entries(PROTOCOL_OPTIONS)) {
  test.describe(`the official client on ${revision}`, () => {
    let assistant;
    let client;

    test.beforeEach(async ({ app, server }) => {
      assistant = new TestAssistant(app, server);
      client = await assistant.linkThroughApi(options);
    });

    test('negotiates that revision', () => {
      expect(client.getNegotiatedProtocolVersion()).toBe(revision);
    });

    test('lists and calls every tool', async () => {
      expect((await client.listTools()).tools).toHaveLength(3);
      await callTool(client, 'create_proposal', CHECK_IN.proposal);
      await callTool(client, 'submit_checkin', CHECK_IN);

      const summary = await callTool(client, 'get_summary');

      expect(summary).toMatchObject({ date: '2027-01-11', hasCheckInToday: true });
    });

    test('refreshes an expired access token', async ({ app }) => {
      const firstRefreshToken = assistant.stored.tokens.refresh_token;
      await app.setTime('2027-01-11T12:00:00+07:00');

      await callTool(client, 'get_summary');

      expect(assistant.stored.tokens.refresh_token).not.toBe(firstRefreshToken);
    });

    test('is unauthorized once revoked', async ({ server }) => {
      const { token } = await server.startSession(EMAIL);
      const { records } = await (await server.send('GET', '/sync', { token })).json();

      await server.send('DELETE', `/connections/${records.connectedClient[0].id}`, { token });

      await expect(callTool(client, 'get_summary')).rejects.toThrow(UnauthorizedError);
    });
  });
}
