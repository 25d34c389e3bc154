import { assertOnline } from '../services/assertOnline';
import { hasErrorCode } from '../services/ServiceError';
import type { TextFile } from '../services/sharing';
import { useServices, useSettingsStore } from '../store';

interface LinkedCloudFiles {
  isLinked: boolean;
  /** Resolves with false when the user abandons the sign-in. */
  linkAccount(): Promise<boolean>;
  unlinkAccount(): Promise<void>;
  uploadFile(file: TextFile): Promise<void>;
}

/** The cloud file service, with `settings.cloudLinked` kept in step. */
export function useCloudFiles(): LinkedCloudFiles {
  const { cloudFiles, network } = useServices();
  const isLinked = useSettingsStore(state => state.settings.cloudLinked);
  const updateSettings = useSettingsStore(state => state.updateSettings);

  return {
    isLinked,

    async linkAccount() {
      await assertOnline(network);
      if ((await cloudFiles.link()) === 'cancelled') {
        return false;
      }
      try {
        await updateSettings({ cloudLinked: true });
      } catch (error) {
        // Settings would offer no way to remove the stored token.
        await cloudFiles.unlink();
        throw error;
      }
      return true;
    },

    async unlinkAccount() {
      await cloudFiles.unlink();
      await updateSettings({ cloudLinked: false });
    },

    async uploadFile({ name, text }) {
      await assertOnline(network);
      try {
        await cloudFiles.upload(name, text);
      } catch (error) {
        if (hasErrorCode(error, 'cloudLinkExpired')) {
          await updateSettings({ cloudLinked: false });
        }
        throw error;
      }
    },
  };
}
