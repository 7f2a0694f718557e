import { type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';

import {
  amountFrom,
  DateField,
  FormScreen,
  Gone,
  SelectField,
  SwitchField,
  Text,
  TextField,
} from '@components';
import { projectChoices } from '@components/choices';
import { format } from '@config/format';
import { distinctPeople, userWith } from '@domain/costs/people';
import { unpausedPaymentDay } from '@domain/costs/planned';
import { changedOn } from '@domain/costs/repeating';
import { rankCategories } from '@domain/costs/suggest';
import type { RepeatingCost } from '@domain/entities/repeatingCost';
import { findRecord } from '@domain/ledger/table';
import { useCategories } from '@hooks/useCategories';
import { useEditor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';
import { usePeople } from '@hooks/usePeople';
import { useRecordWriter } from '@hooks/useRecordWriter';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { AmountCard } from '../AmountCard/AmountCard';
import { CategoryField } from '../CostEditorScreen/CategoryField';
import { PayerField } from '../CostEditorScreen/PayerField';
import { PeopleSplit } from '../CostEditorScreen/PeopleSplit';
import { draftOf, scheduleOf, valuesOf } from './values';
import { rhythmOptions } from './words';

type RepeatingCostFormProps = {
  stored: RepeatingCost | undefined;
  given: RepeatingCost;
};

const RepeatingCostForm = ({
  stored,
  given,
}: RepeatingCostFormProps): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  const categories = useCategories();
  const records = useRecordWriter();
  const { me, partnerId } = usePeople();
  const { today } = viewer;
  const [base] = useState(stored);
  const [initial] = useState(() => valuesOf(ledger, viewer, given));
  const [ranked] = useState(() =>
    rankCategories(ledger).filter(name => !categories.isHidden(name)),
  );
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
      <Text variant="caption" tone="muted">
        {t('repeating.onlyAhead')}
      </Text>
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
