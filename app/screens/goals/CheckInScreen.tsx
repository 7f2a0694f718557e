import { type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';

import {
  AmountField,
  amountFrom,
  DateField,
  FormScreen,
  Gone,
  numberFrom,
  Segmented,
  Text,
  TextField,
} from '@components';
import { format } from '@config/format';
import type { Day } from '@domain/dates/days';
import type { Draft } from '@domain/entities';
import type { Goal, GoalEntry } from '@domain/entities/goal';
import { checkInDayProblem, offeredCheckIn } from '@domain/goals/checkIn';
import { findRecord } from '@domain/ledger/table';
import { useEditor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { typedFigure } from './GoalEditorScreen/values';

type Values = { value: string; sign: number; date: Day; note: string };

type CheckInFormProps = {
  goal: Goal;
  existing: GoalEntry | undefined;
  start: Partial<Draft<'goal-entries'>>;
};

const CheckInForm = ({
  goal,
  existing,
  start,
}: CheckInFormProps): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const { today } = useViewer();
  const { currency, unit, endsOn } = goal;
  const offered = start.value ?? offeredCheckIn(ledger, goal) ?? undefined;
  // A phone's number pad has no minus, so money has a switch for its sign.
  const startSign = currency && offered !== undefined && offered < 0 ? -1 : 1;

  const editor = useEditor<'goal-entries', Values>({
    entity: 'goal-entries',
    existing,
    initial: {
      value: typedFigure(offered && offered * startSign, currency),
      sign: startSign,
      date: start.date ?? (endsOn && endsOn < today ? endsOn : today),
      note: start.note ?? '',
    },
    toDraft: ({ value: text, sign, date, note }) => {
      const { value, error } = currency
        ? amountFrom(text, currency, true)
        : numberFrom(text, 2);
      const problem = checkInDayProblem(goal, date, today);
      if (!value || problem) {
        const end = format.date(endsOn ?? today);
        const errors = {
          value: value ? undefined : (error ?? t('goals.checkIn.zero')),
          date: problem
            ? t(`goals.checkIn.${problem}`, { date: end })
            : undefined,
        };
        return { errors };
      }
      const signed = sign < 0 ? -Math.abs(value) : value;
      return { goalId: goal.id, value: signed, date, note: note.trim() };
    },
  });
  const { field, values } = editor;
  const amount = {
    ...field('value'),
    label: unit
      ? t('goals.checkIn.valueIn', { unit })
      : t(currency ? 'costs.amount' : 'goals.checkIn.value'),
    autoFocus: !existing,
  };

  return (
    <FormScreen
      title={t(existing ? 'goals.checkIn.edit' : 'goals.checkIn.title')}
      editor={editor}>
      <Text variant="heading">{goal.title}</Text>
      {currency ? (
        <>
          <Segmented
            {...field('sign')}
            label={t('goals.checkIn.direction')}
            options={[
              { value: 1, label: t('goals.checkIn.putIn') },
              { value: -1, label: t('goals.checkIn.takeOut') },
            ]}
          />
          <AmountField {...amount} currency={currency} />
        </>
      ) : (
        <TextField {...amount} inputMode="decimal" selectTextOnFocus />
      )}
      <DateField
        {...field('date')}
        label={t('costs.date')}
        hint={
          values.date < goal.startsOn
            ? t('goals.checkIn.movesStart')
            : undefined
        }
      />
      <TextField {...field('note')} label={t('common.note')} />
    </FormScreen>
  );
};

export const CheckInScreen = ({
  route: { params },
}: ScreenProps<'CheckIn'>): ReactNode => {
  const ledger = useLedger();
  const existing = findRecord(ledger['goal-entries'], params?.id);
  // Kept from the start, so that the form outlives the check-in that it deletes.
  const [start] = useState(existing ?? params?.draft ?? {});
  const goal = findRecord(ledger.goals, start.goalId);

  return goal ? (
    <CheckInForm goal={goal} existing={existing} start={start} />
  ) : (
    <Gone />
  );
};
