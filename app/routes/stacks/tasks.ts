import type { Screens } from '../types';

export const tasksScreens: Partial<Screens> = {};
