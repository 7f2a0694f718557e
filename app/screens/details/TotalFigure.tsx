import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Figure, Stack, Text } from '@components';
import { format } from '@config/format';
import type { Basis } from '@domain/reports/query';
import type { Total } from '@domain/money/total';

type TotalFigureProps = { totalBy: (basis: Basis) => Total };

/** What an event or project cost in all, and the user's share where that differs. */
export const TotalFigure = ({ totalBy }: TotalFigureProps): ReactNode => {
  const { t } = useTranslation();
  const total = totalBy('total');
  return (
    <Stack gap={0}>
      <Figure>{format.total(total)}</Figure>
      <Text variant="label">
        {total.isShared
          ? t('projects.totalWithShare', {
              share: format.total(totalBy('mine')),
            })
          : t('projects.total')}
      </Text>
    </Stack>
  );
};
