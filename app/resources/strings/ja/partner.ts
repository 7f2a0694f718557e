import type { partner as english } from '../en/partner';

export const partner: typeof english = {};
