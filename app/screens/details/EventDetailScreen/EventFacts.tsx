import { usePush } from '@hooks/usePush';
import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Card, Chip, Icon, type IconName, Stack, Text } from '@components';
import { KIND_ICONS } from '@components/eventKinds';
import { format } from '@config/format';
import { type DateTime, dayOf, timeOf } from '@domain/dates/days';
import type { LifeEvent } from '@domain/entities/event';
import { daysOfEvent } from '@domain/events/list';
import { projectOf } from '@domain/ledger/links';
import { useLedger } from '@hooks/useLedger';
import { usePeople } from '@hooks/usePeople';
import { useRecordActions } from '@hooks/useRecordActions';

import { Stars } from '../../events/Stars/Stars';

type EventFactsProps = { event: LifeEvent };

const momentText = (moment: DateTime): string =>
  `${format.fullDate(dayOf(moment))} · ${format.time(timeOf(moment))}`;

/** When, where and how it was. Its owner can rate it in place. */
export const EventFacts = ({ event }: EventFactsProps): ReactNode => {
  const { t } = useTranslation();
  const push = usePush();
  const { me, nameOf } = usePeople();
  const { save } = useRecordActions();
  const project = projectOf(useLedger(), event);
  const days = daysOfEvent(event);
  const isOwn = event.ownerId === me;
  const times = [...new Set([event.startAt, event.endAt])]
    .map(moment => format.time(timeOf(moment)))
    .join(' – ');

  const facts: [IconName, string | false | undefined][] = [
    [KIND_ICONS[event.kind], t(`common.eventKinds.${event.kind}`)],
    [
      'calendar-outline',
      days.from === days.to
        ? `${format.fullDate(days.from)} · ${times}`
        : [event.startAt, event.endAt].map(momentText).join('\n– '),
    ],
    ['document-text-outline', event.note.trim()],
    ...event.dimensions.map(({ key, value }): [IconName, string] => [
      'options-outline',
      `${key}: ${value}`,
    ]),
    ['folder-outline', project?.name],
    [
      'people-outline',
      event.sharedWith.length > 0 &&
        (isOwn
          ? t('events.sharedWith', { name: nameOf(event.sharedWith[0]) })
          : t('events.sharedBy', { name: nameOf(event.ownerId) })),
    ],
    ['people-outline', !!event.formerPartnerId && t('partner.wasShared')],
  ];
  const subjects = [
    ...(event.place.trim()
      ? [['location-outline', event.place, { place: event.place }] as const]
      : []),
    ...event.tags.map(tag => ['pricetag-outline', tag, { tag }] as const),
  ];

  return (
    <Card>
      {facts.map(
        ([icon, text], index) =>
          !!text && (
            <Stack key={index} row gap={10} align="flex-start">
              <Icon name={icon} size={20} tone="muted" />
              <Stack grow>
                <Text selectable>{text}</Text>
              </Stack>
            </Stack>
          ),
      )}
      {subjects.length > 0 && (
        <Stack row wrap>
          {subjects.map(([icon, title, subject]) => (
            <Chip
              key={icon + title}
              icon={icon}
              trailingIcon="chevron-forward"
              label={title}
              accessibilityLabel={`${t('subject.open')}: ${title}`}
              onPress={() =>
                push('Subject', {
                  title,
                  subject,
                })
              }
            />
          ))}
        </Stack>
      )}
      {(isOwn || event.rating !== null) && (
        <Stars
          value={event.rating}
          onChange={
            isOwn ? rating => save('events', { ...event, rating }) : undefined
          }
        />
      )}
    </Card>
  );
};
