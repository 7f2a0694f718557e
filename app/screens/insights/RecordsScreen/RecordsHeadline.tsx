import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  amountText,
  countText,
  doneText,
  joined,
  leftOutText,
  measureText,
  rangeName,
  totalText,
} from '@components/reportWords';
import { format } from '@config/format';
import { findRecord } from '@domain/ledger/table';
import { measureSums, sumWithin } from '@domain/reports/dimensions';
import { ALL_TIME } from '@domain/reports/period';
import type { Query } from '@domain/reports/query';
import type { Found } from '@domain/reports/records';
import { spendingOf } from '@domain/reports/spending';
import { ratesOf, tallyOf } from '@domain/reports/tasks';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { goalAmount } from '../../goals/words';
import { Headline } from '../Headline';

type RecordsHeadlineProps = { title: string; query: Query; found: Found };

/** The numeric dimension whose sum a query's events make, if it names one. */
export const summedKey = ({ dimension }: Query): string | undefined =>
  dimension && !dimension.value ? dimension.key : undefined;

/** What the records add up to: the figure of the mark that led here. */
export const RecordsHeadline = ({
  title,
  query,
  found,
}: RecordsHeadlineProps): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();

  const { range = ALL_TIME } = query;
  const days =
    range.from > ALL_TIME.from && range.to < ALL_TIME.to && rangeName(range);
  const caption = days && days !== title ? days : undefined;
  const count = countText(found.of, found.records.length);

  switch (found.of) {
    case 'costs': {
      const spent = spendingOf(ledger, viewer, query);
      return (
        <Headline
          caption={caption}
          figure={amountText(spent.amount, spent)}
          aside={leftOutText(spent)}
          lines={[
            joined(
              count,
              spent.isShared && t(`insights.basis.${query.basis ?? 'mine'}`),
            ),
          ]}
        />
      );
    }
    case 'events': {
      const sums = measureSums(found.records, summedKey(query) ?? '');
      const sum = joined(
        ...sums.map(each => measureText(sumWithin(each, range))),
      );
      const spent = spendingOf(ledger, viewer, {
        eventIds: found.records.map(({ id }) => id),
      });
      const amount = totalText(spent);
      return (
        <Headline
          caption={caption}
          figure={sum || count}
          lines={[
            sum
              ? count
              : amount &&
                joined(
                  t('insights.events.inAll', { amount }),
                  spent.isShared && t('insights.basis.mine'),
                ),
          ]}
        />
      );
    }
    case 'tasks': {
      const tally = tallyOf(found.records, viewer.today);
      const rates = ratesOf(tally);
      const lines =
        query.done || rates.completion === null
          ? []
          : [
              joined(format.percent(rates.completion), doneText(rates)),
              t('insights.tasks.onTheirDay', {
                kept: format.number(tally.onTime),
                counted: format.number(rates.counted),
              }),
            ];
      return <Headline caption={caption} figure={count} lines={lines} />;
    }
    case 'goal-entries': {
      const goal = findRecord(ledger.goals, query.goalId);
      const sum =
        goal &&
        goalAmount(
          goal,
          found.records.reduce((total, entry) => total + entry.value, 0),
        );
      return (
        <Headline
          caption={caption}
          figure={sum ?? count}
          lines={[sum && count]}
        />
      );
    }
  }
};
