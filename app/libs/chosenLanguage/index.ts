import { createMMKV } from 'react-native-mmkv';

import type { ChosenLanguage } from './types';

const settings = createMMKV({ id: 'settings' });

export const chosenLanguage: ChosenLanguage = {
  get: () => settings.getString('language'),
  set: language => settings.set('language', language),
};
