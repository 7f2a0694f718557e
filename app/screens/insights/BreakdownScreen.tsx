import { type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Chip, ListScreen, Strip } from '@components';
import { RankedRow } from '@components/charts';
import {
  countedName,
  EVENT_MEASURES,
  type EventMeasure,
  figureTexts,
  joined,
  valueName,
} from '@components/reportWords';
import type { EventKind } from '@domain/entities/event';
import { breakdownOf, type EventFigures } from '@domain/reports/events';
import { isWhole, largestOf } from '@domain/reports/grounds';
import { rangeOf } from '@domain/reports/period';
import { useReport } from '@hooks/useReport';
import type { ScreenProps } from '@routes/types';

import { Headline } from './Headline';
import { Nudge } from './Nudge';
import { ReportHead } from './ReportHead';
import { useKindColors } from './useKindColors';

const sizeOf = (group: EventFigures, measure: EventMeasure): number =>
  (measure === 'total' ? group.total.amount : group[measure]) ?? 0;

/** Events by kind, tag, place or a dimension, ranked by any of their figures. */
export const BreakdownScreen = ({
  route,
  navigation,
}: ScreenProps<'Breakdown'>): ReactNode => {
  const { t } = useTranslation();
  const kindColors = useKindColors();
  const report = useReport();
  const [measure, setMeasure] = useState<EventMeasure>('count');
  const { ledger, viewer, period, counting } = report;

  const { title, facet } = route.params;
  const groups = breakdownOf(ledger, viewer, facet, {
    ...counting,
    range: rangeOf(period),
  }).sort((a, b) => sizeOf(b, measure) - sizeOf(a, measure));
  const [top] = groups;
  const isSure =
    measure === 'total'
      ? groups.every(group => isWhole(group.total)) ||
        largestOf(groups, group => group.total) === top
      : measure !== 'typical' ||
        groups.every(group => group.typical !== null || isWhole(group.total));

  return (
    <ListScreen
      title={t('insights.events.by', {
        name: facet.by === 'dimension' ? title : title.toLowerCase(),
      })}
      header={
        <ReportHead
          report={report}
          hasMoney={measure === 'total' || measure === 'typical'}>
          {top && (
            <>
              {isSure && (
                <Headline
                  caption={countedName(period, viewer.today)}
                  figure={valueName(facet, top)}
                  lines={[
                    sizeOf(top, measure) > 0
                      ? t(`insights.breakdown.top.${measure}`, {
                          figure: figureTexts(top)[measure],
                        })
                      : t(
                          `insights.breakdown.${measure === 'rating' ? 'unrated' : 'uncosted'}`,
                        ),
                  ]}
                />
              )}
              <Strip>
                {EVENT_MEASURES.map(option => (
                  <Chip
                    key={option}
                    role="radio"
                    label={t(`insights.measures.${option}`)}
                    selected={option === measure}
                    onPress={() => setMeasure(option)}
                  />
                ))}
              </Strip>
            </>
          )}
        </ReportHead>
      }
      empty={
        <Nudge
          kind="event"
          title={t('insights.empty.range')}
          text={t(`insights.breakdown.empty.${facet.by}`)}
        />
      }
      items={groups}
      keyOf={group => group.key}
      renderItem={group => {
        const texts = figureTexts(group);
        const name = valueName(facet, group);
        return (
          <RankedRow
            isRaised
            title={name}
            text={texts[measure] || '–'}
            share={
              sizeOf(group, measure) /
              (measure === 'rating' ? 5 : sizeOf(top, measure))
            }
            color={
              facet.by === 'kind'
                ? kindColors[group.key as EventKind]
                : undefined
            }
            note={joined(
              ...EVENT_MEASURES.map(other => other !== measure && texts[other]),
            )}
            onPress={() =>
              navigation.push('EventGroup', {
                title: name,
                conditions: group.conditions,
                period,
              })
            }
          />
        );
      }}
    />
  );
};
