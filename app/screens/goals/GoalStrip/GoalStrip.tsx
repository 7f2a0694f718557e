import type { ReactNode } from 'react';

export const GoalStrip = (): ReactNode => null;
