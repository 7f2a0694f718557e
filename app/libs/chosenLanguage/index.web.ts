import { logError } from '../log';
import type { ChosenLanguage } from './types';

const KEY = 'life-organizer/language';

/** A browser that blocks site data throws, and must still get as far as saying so. */
const attempt = <T>(access: () => T): T | undefined => {
  try {
    return access();
  } catch (error) {
    logError('The language could not be read or kept', error);
  }
};

export const chosenLanguage: ChosenLanguage = {
  get: () => attempt(() => localStorage.getItem(KEY)) ?? undefined,
  set: language => attempt(() => localStorage.setItem(KEY, language)),
};
