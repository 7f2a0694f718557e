import type { ReactNode } from 'react';

import { Stack } from '../Stack/Stack';
import { Text } from '../Text/Text';
import { styles } from './styles';

type ListHeadingProps = {
  title: string;
  value?: string;
  /** It heads other headings, as a year does its months. */
  isMajor?: boolean;
};

/** Heads a run of rows in a long list, such as a day with its total. */
export const ListHeading = ({
  title,
  value,
  isMajor,
}: ListHeadingProps): ReactNode => (
  <Stack row justify="space-between" style={styles.heading}>
    <Text
      variant={isMajor ? 'heading' : 'strong'}
      role="heading"
      style={styles.title}>
      {title}
    </Text>
    {!!value && (
      <Text variant="label" tone="muted" align="right">
        {value}
      </Text>
    )}
  </Stack>
);
