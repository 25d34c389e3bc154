// The release entry. Debug builds on a phone start from dev/index.native.tsx.
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native';

const services = createNativeServices();

function ReleaseApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
