import { ServiceError } from '../ServiceError';

/** Java reports ENOSPC, SQLite "disk is full" and Foundation NSCocoaErrorDomain 640. */
const DISK_FULL_PATTERN =
  /ENOSPC|disk is full|SQLITE_FULL|NSCocoaErrorDomain(?: Code=)?640/i;

/** Converts a native disk-full error into `storageFull`; rethrows any other error. */
export function rethrowStorageError(error: Error & { code?: string }): never {
  if (DISK_FULL_PATTERN.test(`${error.code} ${error.message}`)) {
    throw new ServiceError('storageFull', error.message, { cause: error });
  }
  throw error;
}
