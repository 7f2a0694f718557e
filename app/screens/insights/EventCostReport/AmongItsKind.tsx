import { usePush } from '@hooks/usePush';
import type { ReactNode } from 'react';

import { t } from 'i18next';

import { Hint, Stack, Text } from '@components';
import { ChartCard } from '@components/charts';
import {
  amountText,
  changeSentence,
  countText,
  starsText,
} from '@components/reportWords';
import { format } from '@config/format';
import { costRankOf, totalPerDay } from '@domain/reports/eventCost';
import {
  type PeerComparison,
  peerComparisonOf,
} from '@domain/reports/eventPeers';
import { lengthOfEvent } from '@domain/reports/events';
import { changeOf } from '@domain/reports/period';

import { EventDots } from '../EventDots';
import type { EventMoney } from './useEventMoney';

type Figure = { name: string; own: string; others: string | false };

const figuresOf = ({
  own: { event, cost },
  typical,
}: PeerComparison): Figure[] => [
  {
    name: t('insights.event.place.perDay'),
    own: format.total(totalPerDay(event, cost)),
    others:
      typical.perDay !== null &&
      amountText(typical.perDay, { ...cost, ...typical }),
  },
  {
    name: t('insights.event.place.days'),
    own: countText('days', lengthOfEvent(event)),
    others: countText('days', typical.days),
  },
  {
    name: t('events.rating'),
    own: event.rating === null ? '–' : starsText(event.rating),
    others: typical.rating !== null && starsText(typical.rating),
  },
];

/** An event among the others of its kind: a trip by its cost a day, length and rating. */
export const AmongItsKind = ({
  ledger,
  viewer,
  event,
  total,
  counting,
}: EventMoney): ReactNode => {
  const push = usePush();
  const place = peerComparisonOf(ledger, viewer, event, counting);
  if (!place) {
    return null;
  }
  const standing = costRankOf(ledger, viewer, event, counting);
  const perDay = event.kind === 'trip' || lengthOfEvent(event) > 1;

  return (
    <ChartCard
      title={t(`insights.event.among.${event.kind}`)}
      link={{
        label: t('insights.event.compare'),
        onPress: () =>
          push('Subject', {
            title: t(`insights.kinds.${event.kind}`),
            subject: { eventKind: event.kind },
          }),
      }}>
      {standing && (
        <Stack gap={0}>
          <Text variant="strong">
            {changeSentence(
              changeOf(total.amount, standing.typical),
              {
                ...total,
                approximate: total.approximate || place.typical.approximate,
              },
              t(`insights.event.typical.${event.kind}`),
            )}
          </Text>
          <Hint>
            {t('insights.event.rank', {
              rank: format.number(standing.rank),
              number: format.number(standing.count),
              typical: amountText(standing.typical, {
                ...total,
                ...place.typical,
              }),
            })}
          </Hint>
        </Stack>
      )}
      {perDay && (
        <Stack row wrap justify="space-between" align="flex-start">
          {figuresOf(place).map(({ name, own, others }) => (
            <Stack key={name} accessible gap={0}>
              <Hint>{name}</Hint>
              <Text variant="heading">{own}</Text>
              {!!others && (
                <Hint>
                  {t('insights.event.place.others', { figure: others })}
                </Hint>
              )}
            </Stack>
          ))}
        </Stack>
      )}
      <EventDots
        events={[place.own, ...place.others]}
        first={[place.own]}
        counting={counting}
        perDay={perDay}
      />
      <Hint>
        {t(`insights.event.place.${perDay ? 'hintPerDay' : 'hint'}`)}
        {place.unconverted > 0 &&
          ` ${t('insights.value.unconverted', { count: place.unconverted })}`}
      </Hint>
    </ChartCard>
  );
};
