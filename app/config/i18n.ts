import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { chosenLanguage } from '@libs/chosenLanguage';
import * as en from '@resources/strings/en';
import * as ja from '@resources/strings/ja';

import { deviceLanguage, type Language, languageChoice } from './locale';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

i18next.use(initReactI18next).init({
  lng: languageChoice() ?? deviceLanguage,
  fallbackLng: 'en',
  resources: { en: { translation: en }, ja: { translation: ja } },
  initAsync: false,
  // Strings are drawn as text, never as markup.
  interpolation: { escapeValue: false },
});

export const language = (): Language => i18next.language as Language;

/** Keeps the choice on this device. Null follows the device again. */
export const chooseLanguage = async (
  choice: Language | null,
): Promise<void> => {
  chosenLanguage.set(choice ?? '');
  await i18next.changeLanguage(choice ?? deviceLanguage);
};

export default i18next;
