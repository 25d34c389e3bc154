import { ServiceError, type ServiceErrorCode } from '../ServiceError';
import type { HttpResponse } from './http';

const CODES_BY_TAG: Record<string, ServiceErrorCode> = {
  invalid_grant: 'cloudLinkExpired',
  invalid_access_token: 'cloudLinkExpired',
  expired_access_token: 'cloudLinkExpired',
  invalid_client: 'cloudNotConfigured',
  no_write_permission: 'cloudAccessDenied',
  insufficient_space: 'cloudFull',
  disallowed_name: 'cloudNameRejected',
  malformed_path: 'cloudNameRejected',
  too_many_write_operations: 'cloudRateLimited',
};

const CODES_BY_STATUS: Record<number, ServiceErrorCode | undefined> = {
  400: 'cloudRequestRejected',
  401: 'cloudAccessDenied',
  403: 'cloudAccessDenied',
  409: 'cloudRequestRejected',
  429: 'cloudRateLimited',
};

/** Error bodies are JSON of several shapes or plain text, so this searches for the tag. */
export function hasErrorTag(response: HttpResponse, tag: string): boolean {
  return response.text.includes(`"${tag}`);
}

/** The message omits the body, which can repeat a token from the request. */
export function createResponseError(response: HttpResponse): ServiceError {
  const tag = Object.keys(CODES_BY_TAG).find(candidate =>
    hasErrorTag(response, candidate),
  );
  const code = tag ? CODES_BY_TAG[tag] : CODES_BY_STATUS[response.status];
  return new ServiceError(
    code ?? 'cloudUnavailable',
    `Dropbox answered with status ${response.status}, tag ${tag ?? 'unknown'}`,
  );
}
