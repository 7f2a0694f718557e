import type { Screens } from '../types';

export const accountScreens: Partial<Screens> = {};
