import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/nativeServices';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
