import type { costs as english } from '../en/costs';

export const costs: typeof english = {};
