import type { ReactNode } from 'react';

import { useLater } from '@hooks/useLater';

const READY = (): boolean => true;

/** What lies below the first screenful is drawn a moment after it. */
export const Below = ({ children }: { children: ReactNode }): ReactNode =>
  useLater(READY) && children;
