import type { Screens } from '../types';

export const insightsScreens: Partial<Screens> = {};
