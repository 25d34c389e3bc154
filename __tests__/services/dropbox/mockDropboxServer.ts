import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

const createJsonReply = (status, value) => ({
  status,
  body: JSON.stringify(value),
});
const createAuthError = tag =>
  createJsonReply(401, { error_summary: `${tag}/`, error: { '.tag': tag } });

/** A Dropbox API on loopback, written from the documented requests and errors. */
export async function startMockDropboxServer() {
  const state = {
    authorizationQuery: null,
    accessToken: null,
    refreshToken: null,
    issuedTokenCount: 0,
    files: new Map(),
    requests: [],
    /** Replies that precede normal handling; null never answers. */
    queuedReplies: [],
  };

  function issueAccessToken() {
    state.accessToken = `access-${++state.issuedTokenCount}`;
    return state.accessToken;
  }

  function isValidCodeGrant(form) {
    const query = state.authorizationQuery;
    const challenge = createHash('sha256')
      .update(form.get('code_verifier'))
      .digest('base64url');
    return (
      form.get('code') === 'the+code' &&
      /^[\w.~-]{43,128}$/.test(form.get('code_verifier')) &&
      challenge === query.get('code_challenge') &&
      form.get('client_id') === query.get('client_id') &&
      form.get('redirect_uri') === query.get('redirect_uri')
    );
  }

  function handleToken(form) {
    const grantType = form.get('grant_type');
    if (grantType === 'authorization_code' && isValidCodeGrant(form)) {
      state.refreshToken = 'refresh-1';
      return createJsonReply(200, {
        access_token: issueAccessToken(),
        refresh_token: state.refreshToken,
      });
    }
    if (
      grantType === 'refresh_token' &&
      form.get('refresh_token') === state.refreshToken
    ) {
      return createJsonReply(200, { access_token: issueAccessToken() });
    }
    return createJsonReply(400, { error: 'invalid_grant' });
  }

  function handleUpload(headers, body) {
    if (
      headers['content-type'] !== 'application/octet-stream' ||
      /[^ -~]/.test(headers['dropbox-api-arg'])
    ) {
      return { status: 400, body: 'Error in call to API function' };
    }
    const { path, mode, autorename } = JSON.parse(headers['dropbox-api-arg']);
    const isConflict =
      mode === 'add' && (state.files.get(path) ?? body) !== body;
    if (isConflict && !autorename) {
      return createJsonReply(409, {
        error: { reason: { '.tag': 'conflict' } },
      });
    }
    state.files.set(isConflict ? path.replace('.sgf', ' (1).sgf') : path, body);
    return createJsonReply(200, {});
  }

  function handleRequest({ url, headers }, body) {
    if (url === '/token') {
      return handleToken(new URLSearchParams(body));
    }
    if (state.refreshToken === null) {
      return createAuthError('invalid_access_token');
    }
    if (headers.authorization !== `Bearer ${state.accessToken}`) {
      return createAuthError('expired_access_token');
    }
    if (url === '/revoke') {
      state.refreshToken = null;
      return createJsonReply(200, null);
    }
    return handleUpload(headers, body);
  }

  const server = createServer(async (request, response) => {
    const body = await text(request);
    state.requests.push(request.url);
    const reply =
      state.queuedReplies.length > 0
        ? state.queuedReplies.shift()
        : handleRequest(request, body);
    if (reply !== null) {
      response.writeHead(reply.status, reply.headers).end(reply.body);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;

  return {
    state,
    endpoints: {
      authorize: `${origin}/authorize`,
      token: `${origin}/token`,
      revoke: `${origin}/revoke`,
      upload: `${origin}/upload`,
    },
    /** Returns the redirect URL that follows the user's consent. */
    approveAuthorization(url) {
      const query = new URLSearchParams(url.split('?')[1]);
      state.authorizationQuery = query;
      return `${query.get('redirect_uri')}?code=the%2Bcode&state=${query.get(
        'state',
      )}`;
    },
    /** Makes every later connection fail, as without a network. */
    dropConnections() {
      server.on('connection', socket => socket.destroy());
      server.closeAllConnections();
    },
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
