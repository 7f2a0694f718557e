import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';

import { Group, Row, Screen } from '@components';
import { ChartCard, RankedRow } from '@components/charts';
import {
  amountText,
  changeBadge,
  changeSentence,
  doubtText,
  rangeName,
} from '@components/reportWords';
import { format } from '@config/format';
import { costSummary } from '@domain/reports/costs';
import { type Pace, paceOf } from '@domain/reports/pace';
import { previousRange } from '@domain/reports/period';
import type { Total } from '@domain/money/total';
import { useCategories } from '@hooks/useCategories';
import { useReport } from '@hooks/useReport';

import { Headline } from '../Headline';
import { ReportHead } from '../ReportHead';
import { SpendingBars } from '../SpendingBars';
import { spendingHeadline } from '../spendingHeadline';
import { PaceChart } from './PaceChart';

const RANKINGS = [
  { by: 'event', icon: 'calendar-outline' },
  { by: 'project', icon: 'folder-outline' },
  { by: 'cost', icon: 'podium-outline' },
] as const;

const paceSentences = (
  { standing, running, usual, projection, approximate }: Pace,
  { currency }: Total,
): string[] => {
  if (!standing) {
    return [];
  }
  const total = { currency, approximate };
  const when = running.length < usual.length ? 'running' : 'ended';
  const amounts = {
    usual: amountText(usual[usual.length - 1], total),
    projection: format.money(projection ?? 0, currency),
  };
  return [
    standing.verdict === 'usual'
      ? t(`insights.pace.usual.${when}`)
      : changeSentence(standing, total, t(`insights.pace.against.${when}`)),
    t(
      projection === null ? 'insights.pace.usually' : 'insights.pace.heading',
      amounts,
    ),
  ];
};

export const CostReportScreen = (): ReactNode => {
  const navigation = useNavigation();
  const categories = useCategories();
  const report = useReport();
  const { ledger, viewer, period, counting } = report;

  const summary = costSummary(ledger, viewer, period, counting);
  const { spent, doubt, top } = summary;
  const pace =
    period.unit === 'month'
      ? paceOf(ledger, viewer, period.anchor, counting)
      : null;
  const hasPace =
    pace && pace.running.length > 0 && (spent.amount !== 0 || pace.months > 0);
  const { change, ahead, ...headline } = spendingHeadline(report, summary);
  const [first] = summary.categories;
  const against = previousRange(period, viewer.today);
  const most =
    top &&
    top.share !== null &&
    t(
      top.amount === spent.amount
        ? 'insights.costs.all'
        : 'insights.costs.most',
      {
        category: categories.label(top.category),
        percent: format.percent(top.share),
      },
    );
  const sentences = pace ? paceSentences(pace, spent) : [];

  return (
    <Screen title={t('insights.costs.title')}>
      <ReportHead report={report} hasMoney>
        <Headline
          {...headline}
          lines={
            sentences.length > 0
              ? [...sentences, pace?.projection === null && ahead]
              : [
                  change || most,
                  change && most,
                  ahead,
                  doubt?.reason === 'noRate' && doubtText(doubt),
                ]
          }
        />
      </ReportHead>
      {hasPace && <PaceChart report={report} pace={pace} spent={spent} />}
      <ChartCard title={t('insights.costs.monthly')}>
        <SpendingBars report={report} isStacked />
      </ChartCard>
      {summary.categories.length > 0 && (
        <ChartCard
          title={t('insights.costs.where')}
          hint={
            against && summary.categories.some(row => row.change)
              ? t('insights.change.against', {
                  other: rangeName(against),
                })
              : undefined
          }>
          {summary.categories.map(row => (
            <RankedRow
              key={row.category}
              title={categories.label(row.category)}
              text={format.total(row)}
              share={row.amount / (first.amount || 1)}
              color={categories.color(row.category)}
              note={
                row.share === null
                  ? undefined
                  : t('insights.costs.ofTotal', {
                      percent: format.percent(row.share),
                    })
              }
              sideNote={
                row.change ? changeBadge(row.change, spent.currency) : undefined
              }
              onPress={() =>
                navigation.navigate('Subject', {
                  title: categories.label(row.category),
                  subject: { category: row.category },
                  span: period,
                })
              }
            />
          ))}
        </ChartCard>
      )}
      <Group>
        {RANKINGS.map(({ by, icon }) => (
          <Row
            key={by}
            flat
            chevron
            icon={icon}
            title={t(`insights.ranking.${by}`)}
            onPress={() =>
              navigation.navigate('Subject', {
                title: t('insights.costs.title'),
                subject: { of: 'costs' },
                span: period,
                costsBy: by,
              })
            }
          />
        ))}
      </Group>
    </Screen>
  );
};
