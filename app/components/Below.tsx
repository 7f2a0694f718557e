import { type ReactNode, useDeferredValue } from 'react';

/**
 * What is out of sight is drawn, and redrawn, after the first screenful, in steps that a tap can
 * interrupt. It trails its props by that much, so it is not for a form's fields.
 */
export const Below = ({ children }: { children: ReactNode }): ReactNode =>
  useDeferredValue(children, null);
