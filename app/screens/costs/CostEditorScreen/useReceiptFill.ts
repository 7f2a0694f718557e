import { useRef } from 'react';

import { amountFrom, amountText } from '@components';
import type { Day } from '@domain/dates/days';
import type { Editor } from '@hooks/useEditor';

import type { ReceiptForm } from '../../receipts/ReceiptField/useReceipt';
import type { CostValues } from './values';

type Filled = Partial<
  Pick<CostValues, 'amount' | 'currency' | 'date' | 'category' | 'note'>
>;

type FillOptions = {
  editor: Editor<CostValues>;
  /** Which of the fields that always hold a value still hold only the form's guess. */
  guessed: () => Record<'currency' | 'date' | 'category', boolean>;
  onDate: (date: Day) => void;
};

/** Lets a receipt fill in what the user has not, and takes that out again for the next photo. */
export const useReceiptFill = ({
  editor: { values, set },
  guessed,
  onDate,
}: FillOptions): ReceiptForm & {
  isFilled: (name: keyof Filled) => boolean;
} => {
  const last = useRef<{ filled: Filled; before: Filled }>(null);
  const isFilled = (name: keyof Filled): boolean =>
    last.current?.filled[name] === values[name];

  const write = ({ date, ...others }: Filled): void => {
    if (date) {
      onDate(date);
    }
    set(others);
  };

  const fill = (filled: Filled): void => {
    last.current = {
      filled: { ...last.current?.filled, ...filled },
      before: last.current?.before ?? values,
    };
    write(filled);
    if (Object.keys(filled).length > 0) {
      set({ source: 'photo' });
    }
  };

  const paidOf = (amount: number, currency = values.currency): Filled => ({
    amount: amountText(amount, currency),
    currency,
  });

  return {
    isFilled,
    imagePath: values.imagePath,
    amount: amountFrom(values.amount, values.currency).value,
    currency: values.currency,
    date: values.date,
    attach: imagePath =>
      set({ imagePath, ...(!imagePath && { source: 'manual' }) }),
    clear: () => {
      const { filled = {}, before = {} } = last.current ?? {};
      const isAmountTyped = !!values.amount.trim() && !isFilled('amount');
      const names = (Object.keys(filled) as (keyof Filled)[]).filter(
        name => isFilled(name) && !(name === 'currency' && isAmountTyped),
      );
      write(Object.fromEntries(names.map(name => [name, before[name]])));
      last.current = null;
      return (names.includes('currency') && before.currency) || values.currency;
    },
    fillBlanks: ({ amount, currency, date, category, note }) => {
      const isGuess = guessed();
      fill({
        ...(!values.amount.trim() &&
          (amount
            ? paidOf(amount, currency)
            : currency && isGuess.currency && { currency })),
        ...(date && isGuess.date && { date }),
        ...(category && isGuess.category && { category }),
        ...(note && !values.note.trim() && { note }),
      });
    },
    overwrite: ({ amount, currency, date }) =>
      fill({
        ...(amount && paidOf(amount, currency)),
        ...(date && { date }),
      }),
  };
};
