import './orientation';
import '@config/theme';
import './styles/sheet';

import { AppRegistry, type RootTag } from 'react-native';

import ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';
import { enableScreens } from 'react-native-screens';

import i18next, { language } from '@config/i18n';
import { startWorker } from '@libs/install/worker.web';

import { App } from '../App';
import { keepFocus } from './keyboard/keepFocus';
import { offerUndo } from './keyboard/offerUndo';
import { orderRows } from './keyboard/orderRows';
import { fitViewport } from './viewport';

// Takes the tabs that are not in view out of the keyboard's reach, as on a phone.
enableScreens();
keepFocus();
offerUndo();
orderRows();
fitViewport();
startWorker();
document.documentElement.lang = language();
i18next.on('languageChanged', code => (document.documentElement.lang = code));
document.fonts.add(new FontFace('Ionicons', `url(${ionicons})`));

AppRegistry.registerComponent('App', () => App);
AppRegistry.runApplication('App', {
  rootTag: document.getElementById('root') as unknown as RootTag,
});
