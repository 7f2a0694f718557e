import type { goals as english } from '../en/goals';

export const goals: typeof english = {};
