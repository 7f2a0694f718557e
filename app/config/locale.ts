import { getLocales, getNumberFormatSettings } from 'react-native-localize';

const locales = getLocales();
const spoken = locales.find(({ languageCode }) =>
  ['en', 'ja'].includes(languageCode),
);

/** The app's language: the first of the device's that it has strings for. */
export const language: 'en' | 'ja' =
  spoken?.languageCode === 'ja' ? 'ja' : 'en';

/** Dates hold words, so they follow the app's language. */
export const dateLocale: string = spoken?.languageTag ?? 'en-GB';

/** The mark on the device's keypad. The user may have chosen one that their language does not use. */
export const decimalMark: string =
  getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.';

const [{ languageTag }] = locales;
const usesComma = (1.5).toLocaleString(languageTag).includes(',');
const localeOfMark = decimalMark === ',' ? 'en-DE' : 'en-US';

/** Numbers follow the device, whatever its language, and are shown with the mark that is typed. */
export const numberLocale: string =
  usesComma === (decimalMark === ',') ? languageTag : localeOfMark;
