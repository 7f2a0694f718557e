import type { ReactNode } from 'react';

export const LogOffers = (): ReactNode => null;
