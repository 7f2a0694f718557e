import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Banner,
  currencyOptions,
  DateField,
  FormScreen,
  SelectField,
  Stack,
  TextField,
} from '@components';
import { format } from '@config/format';
import { findRecord } from '@domain/ledger/table';
import { costsChangedBy, costsConvertedBy } from '@domain/rates/changes';
import { useEditor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { rateFrom, rateText } from './words';

export const RateEditorScreen = ({
  route: { params },
}: ScreenProps<'RateEditor'>): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  const stored = findRecord(ledger.rates, params?.id);
  const given = { ...stored, ...params?.draft };
  const editor = useEditor({
    entity: 'rates',
    existing: stored,
    initial: {
      from: given.from ?? (viewer.currency === 'USD' ? 'EUR' : 'USD'),
      to: given.to ?? viewer.currency,
      rate: rateText(given.rate),
      date: given.date ?? viewer.today,
    },
    toDraft: ({ rate }) => {
      const { value, error } = rateFrom(rate);
      return error === undefined
        ? { rate: value }
        : { errors: { rate: error } };
    },
  });
  const { from, to, date } = editor.values;
  const options = currencyOptions(viewer.currency);

  const reachText = (): string | undefined => {
    const rate = rateFrom(editor.values.rate).value;
    if (rate === undefined) {
      return undefined;
    }
    const edited = { id: stored?.id, from, to, rate, date };
    const days = costsChangedBy(ledger, viewer, edited)
      .map(cost => cost.date)
      .sort();
    if (days.length > 0) {
      return t('rates.changes', {
        count: days.length,
        days: format.range({ from: days[0], to: days[days.length - 1] }),
      });
    }
    const count = stored && costsConvertedBy(ledger, viewer, stored).length;
    return count ? t('rates.inUse', { count }) : t('rates.changesNone');
  };
  const reach = reachText();

  return (
    <FormScreen title={t(stored ? 'rates.edit' : 'rates.add')} editor={editor}>
      <Stack row align="flex-start">
        {(['from', 'to'] as const).map(name => (
          <Stack key={name} grow>
            <SelectField
              {...editor.field(name)}
              label={t(`rates.${name}`)}
              options={options}
            />
          </Stack>
        ))}
      </Stack>
      <TextField
        {...editor.field('rate')}
        label={t('rates.field', { from, to })}
        hint={t('rates.hint')}
        inputMode="decimal"
        autoFocus={!stored}
        onSubmitEditing={editor.submit}
      />
      {!!reach && <Banner text={reach} />}
      <DateField {...editor.field('date')} label={t('rates.date')} />
    </FormScreen>
  );
};
