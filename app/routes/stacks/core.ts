import type { Screens } from '../types';

export const coreScreens: Partial<Screens> = {};
