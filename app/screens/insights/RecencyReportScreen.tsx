import { type ReactNode, useState } from 'react';

import { t } from 'i18next';

import { ListScreen, Segmented } from '@components';
import { RankedRow } from '@components/charts';
import { countText, joined, valueName } from '@components/reportWords';
import { format } from '@config/format';
import { dayOf } from '@domain/dates/days';
import type { EventKind } from '@domain/entities/event';
import { type Recency, recencyOf } from '@domain/reports/recency';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { Headline } from './Headline';
import { Nudge } from './Nudge';

const sinceText = ({ daysSince }: Recency): string =>
  daysSince < 2
    ? t(daysSince === 0 ? 'common.today' : 'common.yesterday')
    : t('insights.recency.ago', { days: countText('days', daysSince) });

const gapText = ({ daysSince, usualGap }: Recency): string =>
  usualGap === null
    ? t('insights.recency.noGap')
    : t(
        daysSince > usualGap
          ? 'insights.recency.overdue'
          : 'insights.recency.gap',
        { days: countText('days', usualGap) },
      );

const lastText = ({ last }: Recency): string =>
  joined(last.title, format.date(dayOf(last.startAt)));

/** Time since the last event of each kind or tag. A bar fills as the usual gap passes. */
export const RecencyReportScreen = ({
  navigation,
}: ScreenProps<'RecencyReport'>): ReactNode => {
  const ledger = useLedger();
  const viewer = useViewer();
  const [by, setBy] = useState<'kind' | 'tag'>('kind');

  const kinds = recencyOf(ledger, viewer, 'kind');
  const headline = kinds.find(({ key }) => key === 'date') ?? kinds[0];

  return (
    <ListScreen
      title={t('insights.recency.title')}
      header={
        headline && (
          <>
            <Headline
              caption={t(`insights.recency.last.${headline.key as EventKind}`)}
              figure={sinceText(headline)}
              lines={[lastText(headline), gapText(headline)]}
            />
            <Segmented
              label={t('insights.events.breakDown')}
              options={(['kind', 'tag'] as const).map(value => ({
                value,
                label: t(`insights.facets.${value}`),
              }))}
              value={by}
              onChange={setBy}
            />
          </>
        )
      }
      empty={
        <Nudge
          kind="event"
          title={t('insights.recency.empty')}
          text={t(`insights.breakdown.empty.${by}`)}
        />
      }
      items={by === 'kind' ? kinds : recencyOf(ledger, viewer, by)}
      keyOf={row => row.key}
      renderItem={row => {
        const title = valueName({ by }, row);
        const query = {
          of: 'events',
          ...row.conditions,
          done: true,
        } as const;
        return (
          <RankedRow
            isRaised
            title={title}
            text={sinceText(row)}
            share={row.usualGap ? row.daysSince / row.usualGap : 0}
            note={`${gapText(row)}\n${lastText(row)}`}
            onPress={() => navigation.push('Records', { title, query })}
          />
        );
      }}
    />
  );
};
