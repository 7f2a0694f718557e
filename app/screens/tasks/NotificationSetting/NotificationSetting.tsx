import type { ReactNode } from 'react';

export const NotificationSetting = (): ReactNode => null;
