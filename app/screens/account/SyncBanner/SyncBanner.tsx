import type { ReactNode } from 'react';

export const SyncBanner = (): ReactNode => null;
