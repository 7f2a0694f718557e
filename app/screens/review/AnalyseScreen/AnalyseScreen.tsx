import { type ReactNode, useState } from 'react';

import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  ListScreen,
  Row,
  Section,
  Text,
} from '@components';
import { periodName } from '@components/charts';
import { format } from '@config/format';
import { monthOf } from '@domain/dates/days';
import { allRecords } from '@domain/ledger/table';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { InsightCard, writtenText } from '../InsightCard';
import { summaryOf } from '../summary';
import { SummarySheet } from '../SummarySheet';
import { usePatterns } from '../usePatterns';
import { useReview } from '../useReview';
import { useAnalysis } from './useAnalysis';

export const AnalyseScreen = ({
  route,
  navigation,
}: ScreenProps<'Analyse'>): ReactNode => {
  const { t } = useTranslation();
  const viewer = useViewer();
  const categories = useCategories();
  const review = useReview(
    route.params?.period ?? { unit: 'month', anchor: monthOf(viewer.today) },
  );
  const { range, isEmpty } = review;
  const name = periodName(review.period);
  const findings = usePatterns(range.to);
  const { analysis, analyse } = useAnalysis(navigation.isFocused);
  const isBusy = analysis?.isUnderWay;
  const { failure, unsaved } = isEqual(analysis?.range, range)
    ? { ...analysis }
    : {};
  const [isShowingSummary, setIsShowingSummary] = useState(false);

  const summary =
    findings &&
    !isEmpty &&
    summaryOf(review, findings.patterns, viewer, categories);
  const insights = [...allRecords(useLedger().insights)].sort(
    (a, b) =>
      Date.parse(b.createdAt) - Date.parse(a.createdAt) ||
      Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );
  const latest = insights.find(
    ({ rangeStart, rangeEnd }) =>
      rangeStart === range.from && rangeEnd === range.to,
  );
  const earlier = insights.filter(insight => insight !== latest);

  const header = (
    <>
      <Card tone="feature">
        <Text variant="heading">
          {review.isUnfinished ? t('review.soFar', { period: name }) : name}
        </Text>
        <Text>{t(`review.analyse.${isEmpty ? 'nothing' : 'intro'}`)}</Text>
        {!isEmpty && (
          <Button
            icon="eye-outline"
            label={t('review.analyse.whatIsSent')}
            onPress={() => setIsShowingSummary(true)}
          />
        )}
      </Card>
      {!!unsaved && (
        <Card>
          <Text selectable>{unsaved}</Text>
        </Card>
      )}
      {latest && <InsightCard insight={latest} />}
      {earlier.length > 0 && <Section title={t('review.analyse.saved')} />}
    </>
  );
  const footer = (
    <>
      {isBusy && (
        <Banner
          icon="hourglass-outline"
          text={t('review.analyse.underWay', {
            period: format.range(analysis.range),
          })}
        />
      )}
      {!!failure && <Banner isError text={failure} />}
      <Button
        kind="main"
        icon="sparkles-outline"
        label={t(`review.analyse.${isBusy ? 'working' : 'title'}`)}
        busy={isBusy}
        disabled={!summary}
        onPress={() => summary && analyse(summary)}
      />
      {summary && isShowingSummary && (
        <SummarySheet
          summary={summary}
          onClose={() => setIsShowingSummary(false)}
        />
      )}
    </>
  );

  return (
    <ListScreen
      title={t('review.analyse.title')}
      header={header}
      footer={footer}
      items={earlier}
      keyOf={insight => insight.id}
      renderItem={({ id, rangeStart, rangeEnd, createdAt }) => (
        <Row
          icon="document-text-outline"
          title={format.range({ from: rangeStart, to: rangeEnd })}
          subtitle={writtenText(createdAt)}
          chevron
          onPress={() => navigation.navigate('Insight', { id })}
        />
      )}
    />
  );
};
