import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Card, IconButton, Stack, Text } from '@components';
import { format } from '@config/format';
import { dayOf } from '@domain/dates/days';
import type { Insight } from '@domain/entities/insight';
import { useRecordActions } from '@hooks/useRecordActions';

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
          <Text variant="caption" tone="muted">
            {t('review.analyse.written', {
              date: format.date(dayOf(insight.createdAt)),
            })}
          </Text>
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
