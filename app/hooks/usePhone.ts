import { useContext } from 'react';

import { PhoneContext } from '@store/context';
import type { Phone } from '@store/phone';

/** The whole store, for the other hooks. Screens use those. */
export const usePhone = (): Phone => {
  const phone = useContext(PhoneContext);
  if (!phone) {
    throw new Error('This hook needs a StoreProvider above it');
  }
  return phone;
};
