import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { registerHeadlessTask } from './src/services/backgroundFetch';
import { createNativeServices } from './src/services/nativeServices';
import { showWaitingMessages } from './src/usecases/localNotifications';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessTask(() => showWaitingMessages(services));
