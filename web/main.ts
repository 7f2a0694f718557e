import '@config/theme';

import { AppRegistry, type RootTag } from 'react-native';

import ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';
import materialIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

import { language } from '@config/locale';

import { App } from '../App';

document.documentElement.lang = language;
document.fonts.add(new FontFace('Ionicons', `url(${ionicons})`));
document.fonts.add(
  new FontFace('MaterialDesignIcons', `url(${materialIcons})`),
);

AppRegistry.registerComponent('App', () => App);
AppRegistry.runApplication('App', {
  rootTag: document.getElementById('root') as unknown as RootTag,
});
