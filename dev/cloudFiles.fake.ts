import type { CloudFiles } from '../src/services/cloudFiles';
import { ServiceError } from '../src/services/ServiceError';
import type { TextFile } from '../src/services/sharing';
import { waitForDelay } from '../src/services/waitForDelay';

export const CLOUD_MODES = [
  'succeed',
  'slow',
  'offline',
  'refuse',
  'cancel',
] as const;
export type CloudMode = (typeof CLOUD_MODES)[number];

const SLOW_UPLOAD_MS = 1000;

export interface FakeCloudFiles extends CloudFiles {
  files: TextFile[];
  /** Whether a `link` has succeeded since the last `unlink`. */
  hasToken(): boolean;
  setMode(mode: CloudMode): void;
}

/** A cloud store in memory. In `cancel` mode the user abandons the sign-in. */
export function createFakeCloudFiles(): FakeCloudFiles {
  const files: TextFile[] = [];
  let mode: CloudMode = 'succeed';
  let hasToken = false;

  function assertAvailable(): void {
    if (mode === 'offline') {
      throw new ServiceError('offline', 'cloud mode is offline');
    }
    if (mode === 'refuse') {
      throw new ServiceError('cloudAccessDenied', 'cloud mode is refuse');
    }
  }

  return {
    files,
    async link() {
      assertAvailable();
      if (mode === 'cancel') {
        return 'cancelled';
      }
      hasToken = true;
      return 'linked';
    },
    async unlink() {
      hasToken = false;
    },
    hasToken: () => hasToken,
    async upload(name, text) {
      if (mode === 'slow') {
        await waitForDelay(SLOW_UPLOAD_MS);
      }
      assertAvailable();
      files.push({ name, text });
    },
    setMode(value) {
      mode = value;
    },
  };
}
