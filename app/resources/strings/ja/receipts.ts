import type { receipts as english } from '../en/receipts';

export const receipts: typeof english = {};
