import { Hint } from '../../Text/Hint';
import type { ReactNode } from 'react';

import { Card } from '../../Card/Card';
import { Icon } from '../../Icon';
import { Stack } from '../../Stack/Stack';
import { Text } from '../../Text/Text';
import { Touch } from '../../Touch/Touch';
import { styles } from './styles';

type ChartCardProps = {
  title: string;
  hint?: string;
  /** Makes the title a way to the full report. */
  link?: { label: string; onPress: () => void };
  children?: ReactNode;
};

export const ChartCard = ({
  title,
  hint,
  link,
  children,
}: ChartCardProps): ReactNode => (
  <Card>
    <Stack gap={0}>
      <Stack row justify="space-between">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {link && (
          <Touch
            aria-label={`${link.label}: ${title}`}
            onPress={link.onPress}
            style={styles.link}>
            <Text variant="label" tone="accentText">
              {link.label}
            </Text>
            <Icon name="chevron-forward" size={16} tone="accentText" />
          </Touch>
        )}
      </Stack>
      <Hint>{hint}</Hint>
    </Stack>
    {children}
  </Card>
);
