import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { SelectChip, Stack } from '@components';
import { Pills } from '@components/charts';
import { spendingOf } from '@domain/reports/spending';

import type { Report } from '../useReport';
import { styles } from './styles';

type CountingSwitchProps = { report: Report };

export const BasisSwitch = ({
  report: { counting, choose },
}: CountingSwitchProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <Pills
      label={t('insights.basis.label')}
      options={(['mine', 'total'] as const).map(value => ({
        value,
        label: t(`insights.basis.${value}`),
      }))}
      value={counting.basis}
      onChange={basis => choose({ basis })}
    />
  );
};

/** "My share" or "Total" once the two differ, and the currency once there are several. */
export const CountingSwitch = ({ report }: CountingSwitchProps): ReactNode => {
  const { t } = useTranslation();
  const { ledger, viewer, counting, choose } = report;
  const { isShared, leftOut } = spendingOf(ledger, viewer, {
    currency: counting.currency,
    basis: 'total',
  });
  const others = leftOut.map(money => money.currency);
  const hasCurrencies =
    others.length > 0 || counting.currency !== viewer.currency;
  if (!isShared && !hasCurrencies) {
    return null;
  }

  return (
    <Stack
      row
      wrap
      justify="space-between"
      style={!hasCurrencies && styles.tight}>
      {isShared && <BasisSwitch report={report} />}
      {hasCurrencies && (
        <SelectChip
          label={t('common.currency')}
          options={[
            ...new Set([viewer.currency, counting.currency, ...others]),
          ].map(value => ({ value, label: value }))}
          value={counting.currency}
          onChange={currency => choose({ currency })}
        />
      )}
    </Stack>
  );
};
