import { usePush } from '@hooks/usePush';
import { type ReactNode, useMemo, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { optionsOf, SelectChip, Stack, Text } from '@components';
import { ChartCard, RankedRow } from '@components/charts';
import {
  countText,
  figureTexts,
  joined,
  valueName,
} from '@components/reportWords';
import { format } from '@config/format';
import { dayOf } from '@domain/dates/days';
import type { EventKind } from '@domain/entities/event';
import { dimensionsOf } from '@domain/reports/dimensions';
import type { Facet } from '@domain/reports/events';
import {
  type EventGroup,
  type EventHistory,
  GROUP_ORDERS,
  type GroupOrder,
  groupsOf,
  rankedBy,
} from '@domain/subjects/events';
import { narrowed } from '@domain/subjects/subject';

import { Ranking } from '../Ranking';
import { useKindColors } from '../useKindColors';
import type { SubjectView } from './view';
import { gapText, partTitle, sinceText } from './words';

type GroupRankingProps = { view: SubjectView; history: EventHistory };

const keyOf = (facet: Facet): string =>
  facet.by === 'dimension' ? `:${facet.key}` : facet.by;

const facetOf = (key: string): Facet =>
  key.startsWith(':')
    ? { by: 'dimension', key: key.slice(1) }
    : { by: key as 'place' };

/** A detail is broken down by its values, a place by its tags, and anything else by place. */
const firstKeyOf = (
  { eventsBy, subject }: SubjectView,
  isSum: boolean,
): string => {
  const { dimension, place } = subject;
  if (eventsBy) {
    return keyOf(eventsBy.facet);
  }
  if (dimension && !dimension.value && !isSum) {
    return keyOf({ by: 'dimension', ...dimension });
  }
  return place ? 'tag' : 'place';
};

/** A subject's places, kinds, tags or details, ranked by any of their figures. */
export const GroupRanking = ({
  view,
  history,
}: GroupRankingProps): ReactNode => {
  const { t } = useTranslation();
  const push = usePush();
  const kindColors = useKindColors();
  const { subject, span, eventsBy } = view;
  const { viewer } = view.report;
  const details = useMemo(
    () => dimensionsOf(history.events.map(({ event }) => event)),
    [history],
  );
  const [by, setBy] = useState(
    firstKeyOf(
      view,
      details.some(
        ({ key, isNumeric }) => isNumeric && key === subject.dimension?.key,
      ),
    ),
  );
  const [order, setOrder] = useState<GroupOrder>(
    eventsBy?.order ?? (history.rating === null ? 'count' : 'rating'),
  );
  const groups = useMemo(
    () => groupsOf(history, viewer, facetOf(by)),
    [history, viewer, by],
  );

  const facet = facetOf(by);
  const facets = [
    ...optionsOf(['place', 'tag', 'kind'], 'insights.facets'),
    ...details.map(({ key, label }) => ({
      value: keyOf({ by: 'dimension', key }),
      label,
    })),
  ];
  const sizeOf = GROUP_ORDERS[order];
  const ranked = rankedBy(groups, sizeOf);
  const shareOf = (group: EventGroup): number => {
    if (order === 'rating') {
      return (group.rating ?? 0) / 5;
    }
    return (
      (sizeOf(group) ?? 0) / (order === 'since' ? 1 : sizeOf(ranked[0]) || 1)
    );
  };
  const wordsOf = (group: EventGroup): { text: string; note: string } => {
    const { recency } = group;
    if (order === 'since') {
      const { title, startAt } = recency.last;
      return {
        text: sinceText(recency),
        note: `${gapText(recency)}\n${joined(title, format.date(dayOf(startAt)))}`,
      };
    }
    const { rating, count, days, total, typical } = figureTexts(group);
    const text = { rating, count, days, total, typical }[order];
    return {
      text: text || '–',
      note: joined(
        ...[count, rating, group.count > 1 ? typical : total].filter(
          other => other !== text,
        ),
      ),
    };
  };
  const open = (group: EventGroup): void =>
    push('Subject', {
      title: partTitle(view, valueName(facet, group)),
      subject: narrowed(
        subject,
        group.conditions,
        group.members.map(({ event }) => event),
      ),
      span,
    });

  return (
    <ChartCard
      title={t(`subject.groups.${order}`)}
      hint={
        order === 'rating' || order === 'since'
          ? t(`subject.groups.hints.${order}`)
          : undefined
      }>
      <Stack row wrap>
        <SelectChip
          label={t('insights.events.breakDown')}
          options={facets}
          value={by}
          onChange={setBy}
        />
        <SelectChip
          label={t('subject.rankBy')}
          options={optionsOf(
            Object.keys(GROUP_ORDERS) as GroupOrder[],
            'insights.measures',
          )}
          value={order}
          onChange={setOrder}
        />
      </Stack>
      {groups.length === 0 && (
        <Text tone="muted">{t(`subject.groups.empty.${facet.by}`)}</Text>
      )}
      <Ranking
        key={by}
        items={ranked}
        sumOf={rest =>
          countText('events', new Set(rest.flatMap(each => each.members)).size)
        }
        renderItem={group => (
          <RankedRow
            key={group.key}
            title={valueName(facet, group)}
            {...wordsOf(group)}
            share={shareOf(group)}
            color={
              by === 'kind' ? kindColors[group.key as EventKind] : undefined
            }
            onPress={() => open(group)}
          />
        )}
      />
    </ChartCard>
  );
};
