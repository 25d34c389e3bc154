import { ServiceError } from '../ServiceError';
import { waitForDelay } from '../waitForDelay';
import { authorizeUser, refreshAccessToken } from './authorization';
import type { DropboxConfig } from './config';
import { createResponseError, hasErrorTag } from './errors';
import { type HttpResponse, sendPost } from './http';

const REFRESH_TOKEN_KEY = 'dropboxRefreshToken';
/** A longer Retry-After rejects with `cloudRateLimited` instead of a retry. */
const MAX_RETRY_AFTER_SECONDS = 5;

interface ApiRequest {
  url: string;
  headers: Record<string, string>;
  body: string;
}

interface DropboxSession {
  /** Resolves with false when the user abandons the sign-in. */
  signIn(): Promise<boolean>;
  hasRefreshToken(): Promise<boolean>;
  removeTokens(): Promise<void>;
  /** Refreshes the access token when needed. Rejects unless the status is 200. */
  sendRequest(request: ApiRequest): Promise<void>;
}

function getRetryDelayMs(response: HttpResponse): number | null {
  const seconds = Number(response.headers.get('Retry-After') ?? Infinity);
  return response.status === 429 && seconds <= MAX_RETRY_AFTER_SECONDS
    ? seconds * 1000
    : null;
}

/** Keeps the refresh token in secure storage and the access token in memory. */
export function createDropboxSession(config: DropboxConfig): DropboxSession {
  const { secureStorage } = config;
  let accessToken: string | null = null;

  async function requestAccessToken(): Promise<string> {
    const refreshToken = await secureStorage.getSecret(REFRESH_TOKEN_KEY);
    if (refreshToken === null) {
      throw new ServiceError('cloudLinkExpired', 'No refresh token is stored');
    }
    return refreshAccessToken(config, refreshToken);
  }

  async function sendWithToken(request: ApiRequest): Promise<HttpResponse> {
    accessToken ??= await requestAccessToken();
    return sendPost(request.url, {
      headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
      body: request.body,
      timeoutMs: config.requestTimeoutMs,
    });
  }

  return {
    async signIn() {
      const tokens = await authorizeUser(config);
      if (tokens === null) {
        return false;
      }
      await secureStorage.setSecret(REFRESH_TOKEN_KEY, tokens.refresh_token);
      accessToken = tokens.access_token;
      return true;
    },
    hasRefreshToken: async () =>
      (await secureStorage.getSecret(REFRESH_TOKEN_KEY)) !== null,
    removeTokens() {
      accessToken = null;
      return secureStorage.removeSecret(REFRESH_TOKEN_KEY);
    },
    async sendRequest(request) {
      let response = await sendWithToken(request);
      if (
        response.status === 401 &&
        hasErrorTag(response, 'expired_access_token')
      ) {
        accessToken = null;
        response = await sendWithToken(request);
      }
      const retryDelayMs = getRetryDelayMs(response);
      if (retryDelayMs !== null) {
        await waitForDelay(retryDelayMs);
        response = await sendWithToken(request);
      }
      if (response.status !== 200) {
        throw createResponseError(response);
      }
    },
  };
}
