import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export const VALID_KEY = 'AIzaValidTestKey-7Qx2';

const INVALID_KEY_ERROR = {
  code: 400,
  status: 'INVALID_ARGUMENT',
  message: 'API key not valid. Please pass a valid API key.',
  details: [{ '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason: 'API_KEY_INVALID' }],
};

const GREETING = { items: [], updates: [], report: null, smallTalk: 'greeting' };
const SUCCESS_BODY = {
  candidates: [
    {
      finishReason: 'STOP',
      content: { role: 'model', parts: [{ text: JSON.stringify(GREETING) }] },
    },
  ],
};

/** Answers `generateContent` in Gemini's format, and accepts only VALID_KEY. */
class GeminiMock {
  requestBodies = [];
  /** When set, the answer to a request with VALID_KEY. */
  error = undefined;

  server = createServer(async (request, response) => {
    this.requestBodies.push(await text(request));
    const error = request.headers['x-goog-api-key'] === VALID_KEY ? this.error : INVALID_KEY_ERROR;
    response.writeHead(error?.code ?? 200, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(error ? { error } : SUCCESS_BODY));
  });
}

export const geminiFixtures = {
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  gemini: async ({}, runTest) => {
    const gemini = new GeminiMock();
    await once(gemini.server.listen(0, '127.0.0.1'), 'listening');
    await runTest(gemini);
    gemini.server.close();
  },

  /** Every provider gets the mock's address, so that no test can reach a real one. */
  serverEnvironment: async ({ gemini }, runTest) => {
    const url = `http://127.0.0.1:${(gemini.server.address() as AddressInfo).port}`;
    await runTest({ GEMINI_BASE_URL: url, ANTHROPIC_BASE_URL: url, OPENROUTER_BASE_URL: url });
  },
};
