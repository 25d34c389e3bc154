import type { SecureStorage } from '../persistence';

/** Also registered in AndroidManifest.xml, Info.plist and the Dropbox App Console. */
export const DROPBOX_REDIRECT_URI = 'com.kifulight.app://oauth/dropbox';

export const DROPBOX_ENDPOINTS = {
  authorize: 'https://www.dropbox.com/oauth2/authorize',
  token: 'https://api.dropboxapi.com/oauth2/token',
  revoke: 'https://api.dropboxapi.com/2/auth/token/revoke',
  upload: 'https://content.dropboxapi.com/2/files/upload',
};

export interface AuthorizationBrowser {
  /** Resolves with the URL that starts with `redirectUri`, or null when the user abandons the page. */
  openUrl(url: string, redirectUri: string): Promise<string | null>;
}

export interface DropboxConfig {
  /** Empty in a build without Dropbox. */
  appKey: string;
  endpoints: typeof DROPBOX_ENDPOINTS;
  browser: AuthorizationBrowser;
  secureStorage: SecureStorage;
  requestTimeoutMs?: number;
}
