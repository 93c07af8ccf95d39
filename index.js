// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { runBackgroundTask } from './src/app/runBackgroundTask';
import { registerHeadlessTask } from './src/services/native/backgroundScheduler';
import { createNativeServices } from './src/services/native/createNativeServices';

// babel.config.js replaces process.env.API_BASE_URL with its value at build time.
const services = createNativeServices(process.env.API_BASE_URL);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessTask(() => runBackgroundTask(services));
