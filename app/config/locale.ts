import { getLocales, getNumberFormatSettings } from 'react-native-localize';

import { chosenLanguage } from '@libs/chosenLanguage';

/** Each by its own name. */
export const LANGUAGES = { en: 'English', ja: '日本語' };

export type Language = keyof typeof LANGUAGES;

const DATE_LOCALES = { en: 'en-GB', ja: 'ja-JP' };

const locales = getLocales();

const isLanguage = (code: string = ''): code is Language => code in LANGUAGES;

/** Null while the app follows the device. */
export const languageChoice = (): Language | null => {
  const choice = chosenLanguage.get();
  return isLanguage(choice) ? choice : null;
};

/** The first of the device's languages that the app has strings for. */
export const deviceLanguage: Language =
  locales.map(({ languageCode }) => languageCode).find(isLanguage) ?? 'en';

/** Dates hold words, so they follow the app's language, as the device's region writes it. */
export const dateLocaleOf = (language: Language): string =>
  locales.find(({ languageCode }) => languageCode === language)?.languageTag ??
  DATE_LOCALES[language];

/** The mark on the device's keypad. The user may have chosen one that their language does not use. */
export const decimalMark: string =
  getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.';

const [{ languageTag }] = locales;
const usesComma = (1.5).toLocaleString(languageTag).includes(',');
const localeOfMark = decimalMark === ',' ? 'en-DE' : 'en-US';

/** Numbers follow the device, whatever its language, and are shown with the mark that is typed. */
export const numberLocale: string =
  usesComma === (decimalMark === ',') ? languageTag : localeOfMark;
