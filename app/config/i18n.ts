import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from '@resources/strings/en';
import { ja } from '@resources/strings/ja';

import { language } from './locale';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

i18next.use(initReactI18next).init({
  lng: language,
  fallbackLng: 'en',
  resources: { en: { translation: en }, ja: { translation: ja } },
  initAsync: false,
  // Strings are drawn as text, never as markup.
  interpolation: { escapeValue: false },
});

export default i18next;
