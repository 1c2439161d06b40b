// First, because uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {createNativeServices} from '@/services/native/createNativeServices';

import {App} from './App';
import {name as appName} from './app.json';

const services = createNativeServices();

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
