import type { Screens } from '../types';

export const reviewScreens: Partial<Screens> = {};
