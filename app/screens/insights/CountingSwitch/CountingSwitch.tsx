import { type ReactNode, useContext } from 'react';

import { useTranslation } from 'react-i18next';

import { optionsOf, Segmented, SelectChip, Stack } from '@components';
import { spendingOf } from '@domain/reports/spending';
import { type Report, ScopeContext, useBasis } from '@hooks/useReport';

import { styles } from './styles';

type CountingSwitchProps = { report: Report };

export const BasisSwitch = (): ReactNode => {
  const { choose } = useContext(ScopeContext);
  const chosen = useBasis();
  const { t } = useTranslation();
  return (
    <Segmented
      quiet
      label={t('insights.basis.label')}
      options={optionsOf(['mine', 'total'], 'insights.basis')}
      value={chosen}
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
      {isShared && <BasisSwitch />}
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
