import i18next from 'i18next';

import { format } from '@config/format';
import { decimalMark } from '@config/locale';
import { LIMITS } from '@domain/limits';
import { digitsOf, maxAmountOf } from '@domain/money/currency';
import {
  readAmount,
  readNumber,
  type Typed,
  typedAmount,
} from '@domain/money/typed';

/** What a field read from its text, or the sentence that says why it could not. */
export type Reading =
  { value: number; error?: undefined } | { value?: undefined; error: string };

const explain = (typed: Typed, decimals: number, max: string): Reading => {
  if (typed.ok) {
    return { value: typed.value };
  }
  const isWhole = typed.problem === 'decimals' && decimals === 0;
  return {
    error: i18next.t(`common.typed.${isWhole ? 'whole' : typed.problem}`, {
      decimals,
      max,
    }),
  };
};

export const amountFrom = (
  text: string,
  currency: string,
  signed: boolean = false,
): Reading =>
  explain(
    readAmount(text, currency, decimalMark, signed),
    digitsOf(currency),
    format.money(maxAmountOf(currency), currency),
  );

export const numberFrom = (text: string, decimals: number = 0): Reading =>
  explain(
    readNumber(text, decimals, decimalMark),
    decimals,
    format.number(LIMITS.amount),
  );

export const amountText = (
  amount: number | null | undefined,
  currency: string,
): string =>
  typeof amount === 'number' ? typedAmount(amount, currency, decimalMark) : '';

export const numberText = (value: number | null | undefined): string =>
  String(value ?? '').replace('.', decimalMark);
