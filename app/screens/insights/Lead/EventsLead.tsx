import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import type { EventFigures } from '@domain/reports/events';

import type { Report } from '../useReport';
import { countedName, figureTexts, joined } from '../words';
import { Lead } from './Lead';

type EventsLeadProps = { report: Report; figures: EventFigures };

export const EventsLead = ({
  report: { period, viewer, counting },
  figures,
}: EventsLeadProps): ReactNode => {
  const { t } = useTranslation();
  const { count, days, rating, total, typical } = figureTexts(figures);
  return (
    <Lead
      caption={joined(
        countedName(period, viewer.today),
        figures.total.isShared && t(`insights.basis.${counting.basis}`),
      )}
      figure={count}
      lines={[
        figures.count > 0 &&
          joined(days, rating && t('insights.events.onAverage', { rating })),
        joined(total && t('insights.events.inAll', { amount: total }), typical),
      ]}
    />
  );
};
