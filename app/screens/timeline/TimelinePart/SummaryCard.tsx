import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Card, Stack, Stepper, Text } from '@components';
import { countText, joined } from '@components/reportWords';
import { format } from '@config/format';
import { addDays, type Day } from '@domain/dates/days';
import { inPaidCurrency } from '@domain/money/total';
import type { Timeline } from '@domain/timeline/timeline';
import { useViewer } from '@hooks/useViewer';

import { styles } from './styles';

type SummaryCardProps = {
  summary: NonNullable<Timeline['summary']>;
  /** The one day that is open, if any. */
  day: Day | null;
  onDay: (day: Day) => void;
  children?: ReactNode;
};

/** The number of matches, and what they cost. An event and its costs are one match. */
export const SummaryCard = ({
  summary: { count, spent, events, others },
  day,
  onDay,
  children,
}: SummaryCardProps): ReactNode => {
  const { t } = useTranslation();
  const { today } = useViewer();
  const total = inPaidCurrency(spent);
  const found =
    events > 0
      ? joined(
          countText('events', events),
          others > 0 && t('timeline.others', { count: others }),
        )
      : t('timeline.matches', { count });
  const basis = t(spent.isShared ? 'insights.basis.mine' : 'timeline.total');

  return (
    <Card tone="feature" style={styles.summary(day !== null)}>
      {day && (
        <Stepper
          title={format.fullDate(day)}
          back={{ label: t('timeline.previousDay') }}
          forward={{ label: t('timeline.nextDay'), disabled: day >= today }}
          onStep={step => onDay(addDays(day, step))}
        />
      )}
      {count > 0 && (
        <Stack gap={0} role="status" align={day ? 'center' : 'flex-start'}>
          <Text variant="heading">
            {total.amount !== 0 ? format.total(total) : found}
          </Text>
          {total.amount !== 0 && (
            <Text variant="caption">{`${basis} · ${found}`}</Text>
          )}
        </Stack>
      )}
      {children}
    </Card>
  );
};
