import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  countedName,
  countText,
  figureTexts,
  joined,
} from '@components/reportWords';
import type { EventKind } from '@domain/entities/event';
import type { EventFigures } from '@domain/reports/events';
import type { Report } from '@hooks/useReport';

import { Headline } from './Headline';

type EventsHeadlineProps = {
  report: Report;
  figures: EventFigures;
  /** Names them, when they are all of one kind. */
  kind?: EventKind;
};

export const EventsHeadline = ({
  report: { period, viewer, counting },
  figures,
  kind,
}: EventsHeadlineProps): ReactNode => {
  const { t } = useTranslation();
  const isSeveral = figures.count > 1;
  const { days, rating, total, typical } = figureTexts(figures);
  return (
    <Headline
      caption={joined(
        countedName(period, viewer.today),
        figures.total.isShared && t(`insights.basis.${counting.basis}`),
      )}
      figure={countText(kind ?? 'events', figures.count)}
      lines={[
        figures.count > 0 &&
          joined(
            days,
            rating && isSeveral
              ? t('insights.events.onAverage', { rating })
              : rating,
          ),
        joined(
          total && t('insights.events.inAll', { amount: total }),
          isSeveral && typical,
        ),
      ]}
    />
  );
};
