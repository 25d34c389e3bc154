import { createDropboxCloudFiles } from '../../../src/services/dropbox';
import { startMockDropboxServer } from './mockDropboxServer';

// The adapter runs on React Native's partial implementation.
global.URLSearchParams = jest.requireActual(
  'react-native/Libraries/Blob/URLSearchParams',
).URLSearchParams;

let server;
let secrets;
let secureStorage;

function createCloudFiles({
  openUrl = server.approveAuthorization,
  ...overrides
} = {}) {
  return createDropboxCloudFiles({
    appKey: 'app-key',
    endpoints: server.endpoints,
    browser: { openUrl: async url => openUrl(url) },
    secureStorage,
    ...overrides,
  });
}

async function createLinkedCloudFiles() {
  const cloudFiles = createCloudFiles();
  await cloudFiles.link();
  server.state.requests = [];
  return cloudFiles;
}

const createErrorReply = (status, tag) => ({
  status,
  body: JSON.stringify({ error: { '.tag': 'path', reason: { '.tag': tag } } }),
});

beforeEach(async () => {
  server = await startMockDropboxServer();
  secrets = new Map();
  secureStorage = {
    getSecret: async key => secrets.get(key) ?? null,
    setSecret: jest.fn(async (key, value) => void secrets.set(key, value)),
    removeSecret: jest.fn(async key => void secrets.delete(key)),
  };
});
afterEach(() => server.stop());

describe('link', () => {
  test('stores only the refresh token', async () => {
    expect(await createCloudFiles().link()).toBe('linked');

    expect([...secrets.values()]).toEqual(['refresh-1']);
  });

  test('requests offline write access with PKCE', async () => {
    await createCloudFiles().link();

    expect(Object.fromEntries(server.state.authorizationQuery)).toMatchObject({
      client_id: 'app-key',
      response_type: 'code',
      code_challenge_method: 'S256',
      token_access_type: 'offline',
      scope: 'files.content.write',
    });
  });

  test.each(['state', 'code_challenge'])(
    'uses a new %s each time',
    async name => {
      await createCloudFiles().link();
      const firstValue = server.state.authorizationQuery.get(name);

      await createCloudFiles().link();

      expect(server.state.authorizationQuery.get(name)).not.toBe(firstValue);
    },
  );

  test('resolves with cancelled when the browser is abandoned', async () => {
    expect(await createCloudFiles({ openUrl: () => null }).link()).toBe(
      'cancelled',
    );
  });

  test.each([
    ['another state', /state=.*/, 'state=other', 'cloudRequestRejected'],
    ['no query', /\?.*/, '', 'cloudRequestRejected'],
    ['a refusal', /code=[^&]*/, 'error=access_denied', 'cloudAccessDenied'],
    [
      'another error',
      /code=[^&]*/,
      'error=invalid_scope',
      'cloudRequestRejected',
    ],
  ])(
    'requests no token after a redirect with %s',
    async (_description, pattern, replacement, code) => {
      const openUrl = url =>
        server.approveAuthorization(url).replace(pattern, replacement);

      await expect(createCloudFiles({ openUrl }).link()).rejects.toMatchObject({
        code,
      });
      expect(server.state.requests).toEqual([]);
    },
  );

  test('rejects when the token cannot be stored', async () => {
    secureStorage.setSecret.mockRejectedValue(new Error('keychain is locked'));

    await expect(createCloudFiles().link()).rejects.toThrow('keychain');
  });

  test('rejects a token response that is not JSON', async () => {
    server.state.queuedReplies.push({ status: 200, body: '<html>' });

    await expect(createCloudFiles().link()).rejects.toMatchObject({
      code: 'cloudUnavailable',
    });
  });
});

test.each(['link', 'upload'])(
  '%s rejects with cloudNotConfigured without an app key',
  async method => {
    await expect(
      createCloudFiles({ appKey: '' })[method]('a.sgf', '(;)'),
    ).rejects.toMatchObject({ code: 'cloudNotConfigured' });
  },
);

describe('upload', () => {
  test('preserves a name and text in any script', async () => {
    const cloudFiles = await createLinkedCloudFiles();

    await cloudFiles.upload('黒 vs 백 𠮷.sgf', '(;PB[黒])');

    expect([...server.state.files]).toEqual([
      ['/黒 vs 백 𠮷.sgf', '(;PB[黒])'],
    ]);
  });

  test('never overwrites a file', async () => {
    const cloudFiles = await createLinkedCloudFiles();

    await cloudFiles.upload('a.sgf', 'first');
    await cloudFiles.upload('a.sgf', 'second');

    expect([...server.state.files.values()]).toEqual(['first', 'second']);
  });

  test('uses the stored refresh token after a restart', async () => {
    await createLinkedCloudFiles();

    await createCloudFiles().upload('a.sgf', '(;)');

    expect(server.state.requests).toEqual(['/token', '/upload']);
  });

  test('refreshes an expired access token and retries', async () => {
    const cloudFiles = await createLinkedCloudFiles();
    server.state.accessToken = null;

    await cloudFiles.upload('a.sgf', '(;)');

    expect(server.state.requests).toEqual(['/upload', '/token', '/upload']);
  });

  test('retries once after a short Retry-After', async () => {
    const cloudFiles = await createLinkedCloudFiles();
    server.state.queuedReplies.push({
      status: 429,
      headers: { 'Retry-After': '0' },
    });

    await cloudFiles.upload('a.sgf', '(;)');

    expect(server.state.requests).toEqual(['/upload', '/upload']);
  });

  test.each([
    ['in the same launch', cloudFiles => cloudFiles],
    ['after a restart', () => createCloudFiles()],
  ])(
    'removes a token that the user revoked, %s',
    async (_description, selectInstance) => {
      const cloudFiles = selectInstance(await createLinkedCloudFiles());
      server.state.refreshToken = null;

      await expect(cloudFiles.upload('a.sgf', '(;)')).rejects.toMatchObject({
        code: 'cloudLinkExpired',
      });
      expect(secrets.size).toBe(0);
    },
  );

  test('reports a revoked token that cannot be removed as cloudLinkExpired', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const cloudFiles = await createLinkedCloudFiles();
    server.state.refreshToken = null;
    secureStorage.removeSecret.mockRejectedValue(
      new Error('keychain is locked'),
    );

    await expect(cloudFiles.upload('a.sgf', '(;)')).rejects.toMatchObject({
      code: 'cloudLinkExpired',
    });
  });

  test('rejects with cloudLinkExpired while unlinked', async () => {
    await expect(
      createCloudFiles().upload('a.sgf', '(;)'),
    ).rejects.toMatchObject({ code: 'cloudLinkExpired' });
  });

  test.each([
    ['cloudRequestRejected', { status: 400, body: 'Error in call' }],
    ['cloudAccessDenied', createErrorReply(401, 'missing_scope')],
    ['cloudAccessDenied', createErrorReply(409, 'no_write_permission')],
    ['cloudFull', createErrorReply(409, 'insufficient_space')],
    ['cloudNameRejected', createErrorReply(409, 'disallowed_name')],
    ['cloudNameRejected', createErrorReply(409, 'malformed_path')],
    ['cloudRateLimited', { status: 429, headers: { 'Retry-After': '300' } }],
    ['cloudRateLimited', { status: 429, body: 'Too many requests' }],
    ['cloudUnavailable', { status: 503 }],
  ])('rejects with %s for %j and stays linked', async (code, reply) => {
    const cloudFiles = await createLinkedCloudFiles();
    server.state.queuedReplies.push(reply);

    await expect(cloudFiles.upload('a.sgf', '(;)')).rejects.toMatchObject({
      code,
    });
    expect(secrets.size).toBe(1);
  });

  test('rejects with timeout when the server does not answer', async () => {
    await createLinkedCloudFiles();
    server.state.queuedReplies.push(null);

    await expect(
      createCloudFiles({ requestTimeoutMs: 50 }).upload('a.sgf', '(;)'),
    ).rejects.toMatchObject({ code: 'timeout' });
  });

  test('rejects with offline when the connection fails', async () => {
    const cloudFiles = await createLinkedCloudFiles();
    server.dropConnections();

    await expect(cloudFiles.upload('a.sgf', '(;)')).rejects.toMatchObject({
      code: 'offline',
    });
  });
});

describe('unlink', () => {
  test('revokes and removes the token, also after a restart', async () => {
    await createLinkedCloudFiles();

    await createCloudFiles().unlink();

    expect(server.state.refreshToken).toBeNull();
    expect(secrets.size).toBe(0);
  });

  test('removes the token when the revocation fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const cloudFiles = await createLinkedCloudFiles();
    server.dropConnections();

    await cloudFiles.unlink();

    expect(secrets.size).toBe(0);
  });
});
