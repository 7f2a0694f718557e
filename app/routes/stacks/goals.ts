import type { Screens } from '../types';

export const goalsScreens: Partial<Screens> = {};
