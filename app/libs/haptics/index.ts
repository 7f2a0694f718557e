import { trigger } from 'react-native-haptic-feedback';

/** One light tap, for a save or a check. */
export const tap = (): void => trigger('impactLight');
