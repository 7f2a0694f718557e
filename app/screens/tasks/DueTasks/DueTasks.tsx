import type { ReactNode } from 'react';

export const DueTasks = (): ReactNode => null;
