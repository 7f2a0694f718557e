import { type ReactNode, useState } from 'react';

import { t } from 'i18next';

import {
  Hint,
  amountFrom,
  DateField,
  FormScreen,
  Gone,
  SelectField,
  SwitchField,
  TextField,
} from '@components';
import { projectChoices } from '@components/choices';
import { format } from '@config/format';
import { distinctPeople, userWith } from '@domain/costs/people';
import { unpausedPaymentDay } from '@domain/costs/planned';
import { periodOf } from '@domain/costs/prorate';
import { changedOn } from '@domain/costs/repeating';
import { type Rhythm, rhythmOf, ruleOn } from '@domain/costs/rhythms';
import { offeredCategories } from '@domain/costs/suggest';
import { addDays, type Day } from '@domain/dates/days';
import type { Draft } from '@domain/entities';
import type { RepeatingCost } from '@domain/entities/repeatingCost';
import { findRecord, type Ledger } from '@domain/ledger/table';
import type { Viewer } from '@domain/ledger/viewer';
import { ruleMovedTo } from '@domain/tasks/recurrence';
import { type EditorValues, useEditor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';
import { usePeople } from '@hooks/usePeople';
import { useRecordWriter } from '@hooks/useRecordWriter';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { AmountCard } from '../AmountCard/AmountCard';
import { CategoryField } from '../CostEditorScreen/CategoryField';
import { PayerField } from '../CostEditorScreen/PayerField';
import { PeopleSplit } from '../CostEditorScreen/PeopleSplit';
import {
  type CostValues,
  paidFrom,
  valuesOf as costValuesOf,
} from '../CostEditorScreen/values';
import { rhythmOptions } from '../words';

type OwnValues = Pick<CostValues, 'amount' | 'payer' | 'split'> & {
  /** Null for a rule that the app does not offer. */
  rhythm: Rhythm | null;
  nextOn: Day;
  isSpread: boolean;
};

type Values = EditorValues<'repeating-costs', OwnValues>;

const valuesOf = (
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
const scheduleOf = (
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

const draftOf = (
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

type RepeatingCostFormProps = {
  stored: RepeatingCost | undefined;
  given: RepeatingCost;
};

const RepeatingCostForm = ({
  stored,
  given,
}: RepeatingCostFormProps): ReactNode => {
  const ledger = useLedger();
  const viewer = useViewer();
  const records = useRecordWriter();
  const { me, partnerId } = usePeople();
  const { today } = viewer;
  const [base] = useState(stored);
  const [initial] = useState(() => valuesOf(ledger, viewer, given));
  const [ranked] = useState(() => offeredCategories(ledger));
  const editor = useEditor({
    entity: 'repeating-costs',
    existing: stored,
    initial,
    toDraft: entered => draftOf(entered, initial, today),
    shownAt: { splits: 'split', payerName: 'payer', startsOn: 'nextOn' },
    save: draft =>
      records.save(
        'repeating-costs',
        stored ? changedOn(today, stored, draft as RepeatingCost) : draft,
        { base },
      ),
  });
  const { values, field, set } = editor;
  const { currency, nextOn } = values;
  const nextPaid = unpausedPaymentDay(
    changedOn(today, given, { ...scheduleOf(values, initial), endsOn: null }),
    today,
  );
  const projects = projectChoices(ledger.projects).filter(
    ({ value }) =>
      value === values.projectId ||
      !findRecord(ledger.projects, value)?.archived,
  );
  const couple = distinctPeople([me, partnerId ?? me].map(userWith));

  return (
    <FormScreen title={t('repeating.one')} editor={editor}>
      <AmountCard
        {...field('amount')}
        label={t('costs.amount')}
        currency={currency}
        onCurrencyChange={code =>
          set({ currency: code, amount: values.amount })
        }
        autoFocus={false}
        onSubmit={editor.submit}
      />
      <Hint>{t('repeating.onlyAhead')}</Hint>
      <SelectField
        {...field('rhythm')}
        label={t('repeating.repeat')}
        placeholder={t('repeating.rhythms.other')}
        options={rhythmOptions()}
      />
      <DateField
        {...field('nextOn')}
        label={t('repeating.nextDay')}
        hint={
          nextPaid && nextOn > today && nextPaid > nextOn
            ? t('repeating.alreadyPaid', { date: format.date(nextPaid) })
            : undefined
        }
      />
      <DateField
        {...field('endsOn')}
        label={t('repeating.endsOn')}
        placeholder={t('repeating.never')}
        onClear={() => set({ endsOn: null })}
      />
      <SwitchField
        {...field('paused')}
        label={t('repeating.paused')}
        hint={values.paused ? t('repeating.pausedHint') : undefined}
      />
      <CategoryField
        {...field('category')}
        label={t('costs.category')}
        ranked={ranked}
      />
      <TextField {...field('note')} label={t('common.note')} />
      {projects.length > 0 && (
        <SelectField
          {...field('projectId')}
          label={t('common.project')}
          placeholder={t('common.none')}
          options={[{ value: null, label: t('common.none') }, ...projects]}
        />
      )}
      {partnerId !== null && (
        <SwitchField
          {...field('household')}
          label={t('partner.household.title')}
        />
      )}
      <PayerField {...field('payer')} label={t('costs.payer')} known={couple} />
      <PeopleSplit
        {...field('split')}
        label={t('costs.split')}
        amount={amountFrom(values.amount, currency).value}
        currency={currency}
        party={couple}
        known={couple}
      />
      <SwitchField {...field('isSpread')} label={t('repeating.spread')} />
    </FormScreen>
  );
};

/** Changes a repeating cost. The cost editor makes new ones. */
export const RepeatingCostEditorScreen = ({
  route: { params },
}: ScreenProps<'RepeatingCostEditor'>): ReactNode => {
  const stored = findRecord(useLedger()['repeating-costs'], params?.id);
  // A refused one that reopens is all in its draft.
  const [given] = useState(() => ({ ...stored, ...params?.draft }));
  return given.recurrence ? (
    <RepeatingCostForm stored={stored} given={given as RepeatingCost} />
  ) : (
    <Gone />
  );
};
