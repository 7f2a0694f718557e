import './app/libs/polyfills';
// Styles are made as their modules load, so the theme comes before the app.
import './app/config/theme';

import { AppRegistry } from 'react-native';

import { App } from './App';
import { name } from './app.json';
import { listenForPresses } from './app/libs/notifications';

listenForPresses();
AppRegistry.registerComponent(name, () => App);
