import type { ReactNode } from 'react';

export const OnThisDay = (): ReactNode => null;
