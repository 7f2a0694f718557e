import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Below, Screen } from '@components';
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

  return (
    <Screen title={t('insights.costs.title')}>
      <HowItCompares report={report} summary={summary} />
      <Below>
        <WhereItWent report={report} summary={summary} />
      </Below>
    </Screen>
  );
};
