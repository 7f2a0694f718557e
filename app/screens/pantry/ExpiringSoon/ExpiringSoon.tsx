import type { ReactNode } from 'react';

export const ExpiringSoon = (): ReactNode => null;
