import type { ReactNode } from 'react';

export const ReminderKeeper = (): ReactNode => null;
