import { type ReactNode, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  amountFrom,
  Button,
  Row,
  SelectField,
  Stack,
  SwitchField,
} from '@components';
import { format } from '@config/format';
import { ruleOn } from '@domain/costs/rhythms';
import { firstRepeatDay, repeatingCostOf } from '@domain/costs/startRepeating';
import { daysThrough } from '@domain/tasks/recurrence';
import { useCategories } from '@hooks/useCategories';
import type { Editor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { costName, rhythmOptions, rhythmText } from '../words';
import type { CostValues } from './values';

type RepeatOrRefundProps = { editor: Editor<CostValues> };

/** Folded away until it is wanted or in use. */
export const RepeatOrRefund = ({ editor }: RepeatOrRefundProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const viewer = useViewer();
  const categories = useCategories();
  const { values, field } = editor;
  const { rhythm, refund, repeatingId, date } = values;
  const [isUnfolded, setIsUnfolded] = useState(
    refund || rhythm !== null || repeatingId !== null,
  );

  if (!isUnfolded) {
    return (
      <Stack row>
        <Button
          kind="plain"
          icon="chevron-down"
          label={t('costs.repeatOrRefund')}
          onPress={() => setIsUnfolded(true)}
        />
      </Stack>
    );
  }

  const amount = amountFrom(values.amount, values.currency).value ?? 0;
  const cost = { ...values, amount };
  const repeating = !rhythm && repeatingCostOf(ledger, viewer.today, cost);
  const whatFollows = (): string | undefined => {
    if (!rhythm) {
      return undefined;
    }
    const rule = ruleOn(date, rhythm);
    const first = firstRepeatDay(ledger, viewer, cost, rule);
    const later = daysThrough(first, rule, viewer.today);
    return first > viewer.today
      ? t('repeating.nextOn', { date: format.date(first) })
      : t('repeating.fillsIn', {
          count: later.length + 1,
          date: format.date(first),
        });
  };

  return (
    <>
      {repeating ? (
        <Row
          chevron
          icon="repeat-outline"
          title={t('repeating.openNamed', {
            name: costName(repeating, categories),
          })}
          subtitle={rhythmText(repeating.recurrence)}
          onPress={() =>
            navigation.navigate('RepeatingCostEditor', { id: repeating.id })
          }
        />
      ) : (
        <SelectField
          {...field('rhythm')}
          label={t('repeating.repeat')}
          hint={whatFollows()}
          options={[
            { value: null, label: t('repeating.never') },
            ...rhythmOptions(),
          ]}
        />
      )}
      <SwitchField
        {...field('refund')}
        label={t('costs.refund')}
        hint={refund ? t('costs.refundHint') : undefined}
      />
    </>
  );
};
