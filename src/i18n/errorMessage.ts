import type { TFunction } from 'i18next';
import { ServiceError } from '../services/ServiceError';

/** The message that users see for a rejected operation. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  return t(`errors.${error instanceof ServiceError ? error.code : 'unknown'}`);
}
