import { t } from 'i18next';

import { periodOf } from '@domain/costs/prorate';
import { unpausedPaymentDay } from '@domain/costs/planned';
import { type Rhythm, rhythmOf, ruleOn } from '@domain/costs/rhythms';
import { addDays, type Day } from '@domain/dates/days';
import type { Draft } from '@domain/entities';
import type { RepeatingCost } from '@domain/entities/repeatingCost';
import type { Ledger } from '@domain/ledger/table';
import type { Viewer } from '@domain/ledger/viewer';
import { ruleMovedTo } from '@domain/tasks/recurrence';
import type { EditorValues } from '@hooks/useEditor';

import {
  type CostValues,
  paidFrom,
  valuesOf as costValuesOf,
} from '../CostEditorScreen/values';

type OwnValues = Pick<CostValues, 'amount' | 'payer' | 'split'> & {
  /** Null for a rule that the app does not offer. */
  rhythm: Rhythm | null;
  nextOn: Day;
  isSpread: boolean;
};

type Values = EditorValues<'repeating-costs', OwnValues>;

export const valuesOf = (
  ledger: Ledger,
  viewer: Viewer,
  record: RepeatingCost,
): OwnValues => {
  const { amount, payer, split } = costValuesOf(ledger, viewer, record, '');
  return {
    amount,
    payer,
    split,
    rhythm: rhythmOf(record.recurrence) ?? null,
    nextOn:
      unpausedPaymentDay({ ...record, endsOn: null }, viewer.today) ??
      addDays(viewer.today, 1),
    isSpread: periodOf(record) !== null,
  };
};

/** Nothing while the schedule is left alone, so that a 31st outlives a short month. */
export const scheduleOf = (
  { rhythm, nextOn, recurrence }: Values,
  initial: OwnValues,
): Partial<RepeatingCost> =>
  rhythm === initial.rhythm && nextOn === initial.nextOn
    ? {}
    : {
        startsOn: nextOn,
        recurrence: rhythm
          ? ruleOn(nextOn, rhythm)
          : ruleMovedTo(nextOn, recurrence),
      };

export const draftOf = (
  values: Values,
  initial: OwnValues,
  today: Day,
):
  | Partial<Draft<'repeating-costs'>>
  | { errors: Partial<Record<keyof OwnValues, string>> } => {
  const { nextOn, isSpread } = values;
  const schedule = scheduleOf(values, initial);
  if (schedule.startsOn && nextOn <= today) {
    return { errors: { nextOn: t('repeating.nextDayPassed') } };
  }
  const period = isSpread
    ? (periodOf(values) ?? { from: nextOn, to: nextOn })
    : null;
  const paid = paidFrom({ ...values, period });
  return 'errors' in paid ? paid : { ...paid, ...schedule };
};
