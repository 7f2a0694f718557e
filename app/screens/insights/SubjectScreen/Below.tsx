import { type ReactNode, useCallback } from 'react';

import { useLater } from '@hooks/useLater';

/** What lies below the first screenful is drawn, and redrawn, a moment after it. */
export const Below = ({ children }: { children: ReactNode }): ReactNode =>
  useLater(useCallback(() => children, [children]));
