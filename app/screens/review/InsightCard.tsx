import type { ReactNode } from 'react';

import i18next from 'i18next';
import { useTranslation } from 'react-i18next';

import { Hint, Card, IconButton, Stack, Text } from '@components';
import { format } from '@config/format';
import { type DateTime, dayOf, timeOf } from '@domain/dates/days';
import type { Insight } from '@domain/entities/insight';
import { useRecordActions } from '@hooks/useRecordActions';

export const writtenText = (createdAt: DateTime): string =>
  i18next.t('review.analyse.written', {
    date: format.date(dayOf(createdAt)),
    time: format.time(timeOf(createdAt)),
  });

type InsightCardProps = { insight: Insight; onDeleted?: () => void };

export const InsightCard = ({
  insight,
  onDeleted,
}: InsightCardProps): ReactNode => {
  const { t } = useTranslation();
  const { remove } = useRecordActions();

  const handleDelete = async (): Promise<void> => {
    if (await remove('insights', insight)) {
      onDeleted?.();
    }
  };

  return (
    <Card>
      <Stack row>
        <Stack grow gap={0}>
          <Text variant="strong">
            {format.range({ from: insight.rangeStart, to: insight.rangeEnd })}
          </Text>
          <Hint>{writtenText(insight.createdAt)}</Hint>
        </Stack>
        <IconButton
          icon="trash-outline"
          label={t('common.delete')}
          onPress={handleDelete}
        />
      </Stack>
      <Text selectable>{insight.text}</Text>
    </Card>
  );
};
