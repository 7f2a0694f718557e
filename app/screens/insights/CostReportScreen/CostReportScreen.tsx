import { type ComponentProps, type ReactNode, useDeferredValue } from 'react';

import { useTranslation } from 'react-i18next';

import { Screen } from '@components';
import { costSummary } from '@domain/reports/costs';
import { useReport } from '@hooks/useReport';

import { HowItCompares } from './HowItCompares';
import { WhereItWent } from './WhereItWent';

/** A month, a year or all time: how it compares, and where the money went. */
export const CostReportScreen = (): ReactNode => {
  const { t } = useTranslation();
  const report = useReport();
  const { ledger, viewer, period, counting } = report;
  const summary = costSummary(ledger, viewer, period, counting);
  // What lies below the fold does not hold up the answer.
  const below = useDeferredValue<ComponentProps<typeof WhereItWent> | null>(
    { report, summary },
    null,
  );

  return (
    <Screen title={t('insights.costs.title')}>
      <HowItCompares report={report} summary={summary} />
      {below && <WhereItWent {...below} />}
    </Screen>
  );
};
