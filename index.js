import './app/libs/polyfills';
// Styles are made as their modules load, so the theme comes before the app.
import './app/config/theme';

import { AppRegistry } from 'react-native';

import { App } from './App';
import { name } from './app.json';
import { followTimeZone } from './app/libs/device/timeZone';
import { listenForPresses } from './app/libs/notifications';

followTimeZone();
listenForPresses();
AppRegistry.registerComponent(name, () => App);
