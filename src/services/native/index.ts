// Installs crypto.getRandomValues, which the Dropbox sign-in needs.
import 'react-native-get-random-values';
import Config from 'react-native-config';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { AppServices } from '..';
import { createDropboxCloudFiles } from '../dropbox';
import { DROPBOX_ENDPOINTS } from '../dropbox/config';
import { loadAnalysis } from './analysis/loadAnalysis.generated';
import { createWorkletAnalyzer } from './analysis/workletAnalyzer';
import { authorizationBrowser } from './authorizationBrowser';
import { unavailableBilling } from './billing';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { DatePicker } from './DatePicker';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { imageCodec } from './images/imageCodec';
import { keepAwake } from './keepAwake';
import { createKeyValueStorage } from './keyValueStorage';
import { localization } from './localization';
import { createNetwork } from './network';
import { photoPicker } from './photoPicker';
import { createScreenReader } from './screenReader';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { removeStaleTemporaryFiles } from './temporaryFiles';

/** Call once for each launch. */
export function createNativeServices(): AppServices {
  removeStaleTemporaryFiles(new Date()).catch(error =>
    console.warn('Removing temporary files failed', error),
  );
  return {
    analyzer: createWorkletAnalyzer(loadAnalysis),
    billing: unavailableBilling,
    camera,
    clipboard,
    clock: { now: () => new Date() },
    cloudFiles: createDropboxCloudFiles({
      appKey: Config.DROPBOX_APP_KEY ?? '',
      endpoints: DROPBOX_ENDPOINTS,
      browser: authorizationBrowser,
      secureStorage,
    }),
    DatePicker,
    fileSystem,
    haptics,
    imageCodec,
    initialWindowMetrics,
    keepAwake,
    keyValueStorage: createKeyValueStorage(),
    localization,
    network: createNetwork(),
    photoPicker,
    screenReader: createScreenReader(),
    sharing,
  };
}
