import { type ReactNode, useState } from 'react';

import { t } from 'i18next';

import { optionsOf, Segmented } from '@components';
import { format } from '@config/format';
import { isWithin } from '@domain/dates/days';
import {
  type Baseline,
  BASELINES,
  comparisonOf,
} from '@domain/reports/comparison';
import type { CostSummary } from '@domain/reports/costs';
import { isWhole } from '@domain/reports/grounds';
import { paceOf } from '@domain/reports/pace';
import { rangeOf } from '@domain/reports/period';
import { useCategories } from '@hooks/useCategories';
import type { Report } from '@hooks/useReport';

import { RangeRateOffer } from '../../rates/RateOffer';
import { Headline } from '../Headline';
import { ReportHead } from '../ReportHead';
import { spendingHeadline } from '../spendingHeadline';
import { PaceChart } from './PaceChart';
import { WhatChanged } from './WhatChanged';
import { comparisonSentence, paceSentence } from './words';
import { YearsChart } from './YearsChart';

type HowItComparesProps = { report: Report; summary: CostSummary };

/** A period against the baseline that the user picks: in a sentence, as running totals, and by category. */
export const HowItCompares = ({
  report,
  summary,
}: HowItComparesProps): ReactNode => {
  const categories = useCategories();
  const [chosen, setChosen] = useState<Baseline>();
  const { ledger, viewer, period, counting } = report;

  const baselines = BASELINES[period.unit];
  const baseline = baselines.find(each => each === chosen) ?? baselines[0];
  const comparison = comparisonOf(ledger, viewer, period, counting, baseline);
  const { doubt } = comparison;
  const { spent, top } = summary;
  const pace =
    period.unit === 'month' && paceOf(ledger, viewer, period.anchor, counting);
  const { caption, figure, aside, ahead } = spendingHeadline(report, summary);
  const most =
    top &&
    top.share !== null &&
    t(`insights.costs.${top.amount === spent.amount ? 'all' : 'most'}`, {
      category: categories.label(top.category),
      percent: format.percent(top.share),
    });
  const answer =
    baselines.length > 0 && comparisonSentence(period, baseline, comparison);
  const course = pace && paceSentence(pace, spent.currency);
  const when = isWithin(viewer.today, rangeOf(period)) ? 'running' : 'ended';

  return (
    <>
      <ReportHead report={report} hasMoney>
        {baselines.length > 0 && (
          <Segmented
            label={t('insights.compare.label')}
            options={optionsOf(baselines, `insights.compare.${when}`)}
            value={baseline}
            onChange={setChosen}
          />
        )}
        <Headline
          caption={caption}
          figure={figure}
          aside={aside}
          lines={[
            ...(comparison.total ? [answer, course || most] : [most, answer]),
            !(pace && pace.projection !== null) && ahead,
          ]}
        />
        {doubt?.reason === 'noRate' && isWhole(spent) && (
          <RangeRateOffer range={doubt.range} />
        )}
      </ReportHead>
      {pace ? (
        pace.running.length > 0 &&
        (spent.amount !== 0 || comparison.total) && (
          <PaceChart
            report={report}
            pace={pace}
            baseline={baseline}
            comparison={comparison}
          />
        )
      ) : (
        <YearsChart
          report={report}
          baseline={baseline}
          comparison={comparison}
        />
      )}
      <WhatChanged
        baseline={baseline}
        comparison={comparison}
        counting={counting}
      />
    </>
  );
};
