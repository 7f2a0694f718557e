import type { ReactNode } from 'react';

export const InsightsScreen = (): ReactNode => null;
