import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { ServiceError } from '../ServiceError';
import { DROPBOX_REDIRECT_URI, type DropboxConfig } from './config';
import { createResponseError } from './errors';
import { sendPost } from './http';

const RANDOM_BYTE_COUNT = 32;

const accessTokenSchema = z.object({ access_token: z.string().min(1) });
const tokenPairSchema = accessTokenSchema.extend({
  refresh_token: z.string().min(1),
});

function createRandomString(): string {
  return bytesToHex(randomBytes(RANDOM_BYTE_COUNT));
}

/** The S256 method of RFC 7636: the SHA-256 digest in unpadded base64url. */
function createCodeChallenge(codeVerifier: string): string {
  return btoa(String.fromCharCode(...sha256(utf8ToBytes(codeVerifier))))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

function parseAuthorizationCode(
  redirectUrl: string,
  expectedState: string,
): string {
  // React Native's URL class supports custom schemes only in part.
  const query = new URLSearchParams(redirectUrl.split(/[?#]/)[1]);
  if (query.get('state') !== expectedState) {
    throw new ServiceError(
      'cloudRequestRejected',
      'The redirect state differs from the request state',
    );
  }
  const code = query.get('code');
  if (!code) {
    const error = query.get('error');
    throw new ServiceError(
      error === 'access_denied' ? 'cloudAccessDenied' : 'cloudRequestRejected',
      `Authorization failed with error ${error}`,
    );
  }
  return code;
}

async function requestTokens<Tokens>(
  config: DropboxConfig,
  grant: Record<string, string>,
  schema: z.ZodType<Tokens>,
): Promise<Tokens> {
  const form = new URLSearchParams({ ...grant, client_id: config.appKey });
  const response = await sendPost(config.endpoints.token, {
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: form.toString(),
    timeoutMs: config.requestTimeoutMs,
  });
  if (response.status !== 200) {
    throw createResponseError(response);
  }
  try {
    return schema.parse(JSON.parse(response.text));
  } catch {
    // No cause: a parse error quotes the body, which can hold a token.
    throw new ServiceError('cloudUnavailable', 'Malformed token response');
  }
}

/** Runs the OAuth code flow with PKCE. Returns null when the user abandons it. */
export async function authorizeUser(
  config: DropboxConfig,
): Promise<z.infer<typeof tokenPairSchema> | null> {
  const codeVerifier = createRandomString();
  const state = createRandomString();
  const query = new URLSearchParams({
    client_id: config.appKey,
    response_type: 'code',
    code_challenge: createCodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
    token_access_type: 'offline',
    redirect_uri: DROPBOX_REDIRECT_URI,
    state,
    scope: 'files.content.write',
  });
  const redirectUrl = await config.browser.openUrl(
    `${config.endpoints.authorize}?${query.toString()}`,
    DROPBOX_REDIRECT_URI,
  );
  if (redirectUrl === null) {
    return null;
  }
  const grant = {
    grant_type: 'authorization_code',
    code: parseAuthorizationCode(redirectUrl, state),
    code_verifier: codeVerifier,
    redirect_uri: DROPBOX_REDIRECT_URI,
  };
  return requestTokens(config, grant, tokenPairSchema);
}

export async function refreshAccessToken(
  config: DropboxConfig,
  refreshToken: string,
): Promise<string> {
  const grant = { grant_type: 'refresh_token', refresh_token: refreshToken };
  const tokens = await requestTokens(config, grant, accessTokenSchema);
  return tokens.access_token;
}
