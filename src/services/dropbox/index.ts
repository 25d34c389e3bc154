import type { CloudFiles } from '../cloudFiles';
import { hasErrorCode, ServiceError } from '../ServiceError';
import type { DropboxConfig } from './config';
import { createDropboxSession } from './session';

/** HTTP headers are ASCII, so Dropbox requires 0x7F and above as JSON escapes. */
function serializeHeaderJson(value: object): string {
  return JSON.stringify(value).replace(
    /[\u007f-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function createDropboxCloudFiles(config: DropboxConfig): CloudFiles {
  const session = createDropboxSession(config);

  function assertConfigured(): void {
    if (config.appKey === '') {
      throw new ServiceError('cloudNotConfigured', 'DROPBOX_APP_KEY is empty');
    }
  }

  return {
    async link() {
      assertConfigured();
      return (await session.signIn()) ? 'linked' : 'cancelled';
    },

    async unlink() {
      if (!(await session.hasRefreshToken())) {
        return;
      }
      // Unlinking works offline too: the token removed below is the only copy.
      await session
        .sendRequest({
          url: config.endpoints.revoke,
          headers: { 'Content-Type': 'application/json' },
          body: 'null',
        })
        .catch(error => console.warn('Revoking the token failed', error));
      await session.removeTokens();
    },

    async upload(name, text) {
      assertConfigured();
      const argument = { path: `/${name}`, mode: 'add', autorename: true };
      try {
        await session.sendRequest({
          url: config.endpoints.upload,
          headers: {
            'Content-Type': 'application/octet-stream',
            'Dropbox-API-Arg': serializeHeaderJson(argument),
          },
          body: text,
        });
      } catch (error) {
        if (hasErrorCode(error, 'cloudLinkExpired')) {
          // The caller must see `cloudLinkExpired` to offer a new link.
          await session
            .removeTokens()
            .catch(cause => console.warn('Removing the token failed', cause));
        }
        throw error;
      }
    },
  };
}
