import {
  Client,
  StreamableHTTPClientTransport,
  UnauthorizedError,
} from '@modelcontextprotocol/client';

import { EMAIL, expect } from './fixtures';

export const CHECK_IN = {
  summary: 'A quiet Monday.',
  idea: 'Use the free morning to book the dentist.',
  proposal: {
    summary: 'Add one task.',
    changes: [{ action: 'add_task', title: 'Call the dentist' }],
  },
};

export async function callTool(client, name, toolArguments = {}) {
  const result = await client.callTool({ name, arguments: toolArguments });
  expect(result.isError, result.content[0].text).toBeFalsy();
  return result.structuredContent;
}

function createAuthProvider(name, redirectUrl, stored) {
  return {
    redirectUrl,
    clientMetadata: {
      client_name: name,
      redirect_uris: [redirectUrl],
      grant_types: ['authorization_code', 'refresh_token'],
      token_endpoint_auth_method: 'none',
    },
    clientInformation: () => stored.clientInformation,
    saveClientInformation: (value) => void (stored.clientInformation = value),
    tokens: () => stored.tokens,
    saveTokens: (value) => void (stored.tokens = value),
    codeVerifier: () => stored.codeVerifier,
    saveCodeVerifier: (value) => void (stored.codeVerifier = value),
    discoveryState: () => stored.discoveryState,
    saveDiscoveryState: (value) => void (stored.discoveryState = value),
    redirectToAuthorization: (url) => void (stored.authorizationUrl = url.href),
    invalidateCredentials: () => void (stored.tokens = undefined),
  };
}

/** The official MCP client in the role of Claude or ChatGPT. */
export class TestAssistant {
  stored = { authorizationUrl: '', tokens: undefined };
  browserPage;
  private authProvider;

  constructor(
    private app,
    private server,
    name = 'Claude',
  ) {
    // Nothing serves this path. The test reads the callback from the browser's address.
    this.authProvider = createAuthProvider(name, `${server.url}/oauth/callback`, this.stored);
  }

  async connect(options = {}) {
    const client = new Client({ name: 'test', version: '1.0.0' }, options);
    await client.connect(this.createTransport());
    return client;
  }

  /** Runs from the first 401 to the authorize page, and returns the code on it. */
  async startLinking(options = {}) {
    await expect(this.connect(options)).rejects.toThrow(UnauthorizedError);
    this.browserPage = await this.app.openSignedOutPhone({ path: this.stored.authorizationUrl });
    return this.browserPage.getByText(/^[A-Z]{4}-[A-Z]{4}$/).textContent();
  }

  async waitForCallback() {
    await this.browserPage.waitForURL(/\/oauth\/callback\?/);
    return new URL(this.browserPage.url()).searchParams;
  }

  async finishLinking(options = {}) {
    await this.createTransport().finishAuth(await this.waitForCallback());
    return this.connect(options);
  }

  /** Approves with the requests that the app sends, which is faster than opening a phone. */
  async linkThroughApi(options = {}) {
    const { token } = await this.server.startSession(EMAIL);
    const body = { code: await this.startLinking(options) };
    const lookup = await this.server.send('POST', '/connection-requests/lookup', { body, token });
    const { id } = await lookup.json();
    await this.server.send('POST', `/connection-requests/${id}/approve`, { token });
    return this.finishLinking(options);
  }

  private createTransport() {
    return new StreamableHTTPClientTransport(new URL('/mcp', this.server.url), {
      authProvider: this.authProvider,
    });
  }
}
