import type { Screens } from '../types';

export const pantryScreens: Partial<Screens> = {};
