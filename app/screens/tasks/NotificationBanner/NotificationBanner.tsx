import type { ReactNode } from 'react';

export const NotificationBanner = (): ReactNode => null;
