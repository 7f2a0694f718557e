import type { wishes as english } from '../en/wishes';

export const wishes: typeof english = {};
