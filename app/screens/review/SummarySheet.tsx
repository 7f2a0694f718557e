import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Sheet, Stack, Text } from '@components';
import type { AnalysisSummary } from '@domain/analysis';

type SummarySheetProps = { summary: AnalysisSummary; onClose: () => void };

export const SummarySheet = ({
  summary,
  onClose,
}: SummarySheetProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <Sheet visible title={t('review.analyse.sentTitle')} onClose={onClose}>
      <Stack gap={16}>
        <Text tone="muted">{t('review.analyse.sentHint')}</Text>
        {summary.sections.map(({ title, lines }) => (
          <Stack key={title} gap={4}>
            <Text variant="strong" role="heading">
              {title}
            </Text>
            {lines.map((line, index) => (
              <Text key={index}>{line}</Text>
            ))}
          </Stack>
        ))}
      </Stack>
    </Sheet>
  );
};
