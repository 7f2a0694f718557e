import { code as describe } from 'currency-codes';

import { CURRENCIES } from '@domain/money/currency';

import type { Option } from '../option';

const COMMON = ['JPY', 'USD', 'EUR', 'GBP'];

/** Every currency, the given ones and the most traded first. */
export const currencyOptions = (...first: string[]): Option<string>[] =>
  [...new Set([...first, ...COMMON, ...CURRENCIES])].map(code => ({
    value: code,
    label: code,
    hint: describe(code)?.currency,
  }));
