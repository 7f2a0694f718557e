import { type ReactNode, useMemo } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Below, Group, Row } from '@components';
import { hasMoney } from '@domain/money/total';
import { isWhole } from '@domain/reports/grounds';
import { costHistoryOf } from '@domain/subjects/costs';

import { RangeRateOffer, RateOffer } from '../../rates/RateOffer';
import { CountingSwitch } from '../CountingSwitch/CountingSwitch';
import { Nudge } from '../Nudge';
import { CostBars } from './CostBars';
import { CostHeadline } from './CostHeadline';
import { CostRanking } from './CostRanking';
import type { SubjectView } from './view';

/** A subject told by its costs. The ranking comes first where the user asked for one, and for what repeats. */
export const CostSide = ({ view }: { view: SubjectView }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { report, conditions, span, title, costsBy } = view;
  const { ledger, viewer } = report;
  const history = useMemo(
    () => costHistoryOf(ledger, viewer, conditions, span),
    [ledger, viewer, conditions, span],
  );
  const { spent, range, columns, rhythm, doubt } = history;
  const hasBars = columns.some(column => hasMoney(column.spent));
  const isOneCost = history.count === 1 && view.subject.note !== undefined;
  const ranking = hasMoney(spent) && !isOneCost && (
    <CostRanking view={view} range={range} />
  );
  const rankingLeads = costsBy || view.subject.regular;

  if (!rhythm && !hasBars) {
    return (
      <>
        <CountingSwitch report={report} />
        <Nudge
          kind="cost"
          title={t('subject.empty.title')}
          text={t(
            `subject.empty.${view.subject.regular ? 'regular' : 'costs'}`,
          )}
        />
      </>
    );
  }
  return (
    <>
      <CostHeadline view={view} history={history} />
      {isWhole(spent) && doubt?.reason === 'noRate' ? (
        <RangeRateOffer range={doubt.range} />
      ) : (
        <RateOffer total={spent} />
      )}
      {rankingLeads && ranking}
      {hasBars && <CostBars view={view} history={history} />}
      <Below>
        <CountingSwitch report={report} />
        {!rankingLeads && ranking}
        {(hasMoney(spent) || history.count > 0) && (
          <Group>
            {view.subject.regular && (
              <Row
                flat
                chevron
                icon="repeat-outline"
                title={t('subject.repeating')}
                onPress={() => navigation.navigate('RepeatingCosts')}
              />
            )}
            <Row
              flat
              chevron
              icon="list-outline"
              title={t('subject.allCosts')}
              onPress={() =>
                navigation.navigate('Records', {
                  title,
                  query: { of: 'costs', ...conditions, range },
                })
              }
            />
          </Group>
        )}
      </Below>
    </>
  );
};
