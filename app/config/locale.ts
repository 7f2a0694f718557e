import { getLocales } from 'react-native-localize';

const locales = getLocales();
const spoken = locales.find(({ languageCode }) =>
  ['en', 'ja'].includes(languageCode),
);

/** The app's language: the first of the device's that it has strings for. */
export const language: 'en' | 'ja' =
  spoken?.languageCode === 'ja' ? 'ja' : 'en';

/** Dates hold words, so they follow the app's language. */
export const dateLocale: string = spoken?.languageTag ?? 'en-GB';

/** Numbers follow the device, whatever its language. */
export const numberLocale: string = locales[0].languageTag;

export const decimalMark: string = (1.5)
  .toLocaleString(numberLocale)
  .includes(',')
  ? ','
  : '.';
