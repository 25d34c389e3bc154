// The entry of debug builds on a phone: native adapters, with fakes for the hosted services.
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { App } from '../App';
import { name as appName } from '../app.json';
import type { AppServices } from '../src/services';
import { createNativeServices } from '../src/services/native';
import { createFakeBilling } from './billing.fake';
import { createFakeCloudFiles } from './cloudFiles.fake';

const nativeServices = createNativeServices();
const services: AppServices = {
  ...nativeServices,
  billing: createFakeBilling({ clock: nativeServices.clock }),
  cloudFiles: Config.DROPBOX_APP_KEY
    ? nativeServices.cloudFiles
    : createFakeCloudFiles(),
};

function DebugApp(): ReactElement {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
