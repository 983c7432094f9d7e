// Polyfills come first. `expo` installs URL, URLSearchParams, TextDecoder and structuredClone.
import 'expo';
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { NativeApp } from './App';
import { name as appName } from './app.json';

AppRegistry.registerComponent(appName, () => NativeApp);
