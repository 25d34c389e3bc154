import { AppState, Linking } from 'react-native';
import type { AuthorizationBrowser } from '../dropbox/config';

/** The redirect event can arrive just after the app becomes active. */
const REDIRECT_TIMEOUT_MS = 1500;
/** Applies when the app stays active beside the browser, as in split screen. */
const FOREGROUND_TIMEOUT_MS = 120_000;

export const authorizationBrowser: AuthorizationBrowser = {
  openUrl(url, redirectUri) {
    let removeListeners = (): void => {};
    return new Promise<string | null>((resolve, reject) => {
      let timer = setTimeout(() => resolve(null), FOREGROUND_TIMEOUT_MS);
      const urlSubscription = Linking.addEventListener('url', event => {
        if (event.url.startsWith(redirectUri)) {
          resolve(event.url);
        }
      });
      const stateSubscription = AppState.addEventListener('change', state => {
        clearTimeout(timer);
        if (state === 'active') {
          timer = setTimeout(() => resolve(null), REDIRECT_TIMEOUT_MS);
        }
      });
      removeListeners = () => {
        clearTimeout(timer);
        urlSubscription.remove();
        stateSubscription.remove();
      };
      Linking.openURL(url).catch(reject);
    }).finally(() => removeListeners());
  },
};
