export type ServiceErrorCode =
  | 'offline'
  | 'timeout'
  | 'storageFull'
  | 'imageUnreadable'
  | 'imageTooSmall'
  | 'imageTooLarge'
  | 'photoAccessDenied'
  | 'mailUnavailable'
  | 'storeUnavailable'
  | 'purchaseRefused'
  | 'cloudNotConfigured'
  | 'cloudAccessDenied'
  | 'cloudLinkExpired'
  | 'cloudFull'
  | 'cloudNameRejected'
  | 'cloudRateLimited'
  | 'cloudRequestRejected'
  | 'cloudUnavailable';

/** An expected failure of a service; `code` selects the message that users see. */
export class ServiceError extends Error {
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ServiceError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ServiceErrorCode): boolean {
  return error instanceof ServiceError && error.code === code;
}
