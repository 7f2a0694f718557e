import type { Screens } from '../types';

export const receiptsScreens: Partial<Screens> = {};
