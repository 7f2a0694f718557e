import type { ReactNode } from 'react';

import { Stack } from '../Stack/Stack';
import { Text } from '../Text/Text';
import { styles } from './styles';

type ListHeadingProps = { title: string; value?: string };

/** Heads a run of rows in a long list, such as a day with its total. */
export const ListHeading = ({ title, value }: ListHeadingProps): ReactNode => (
  <Stack row justify="space-between" style={styles.heading}>
    <Text variant="strong" role="heading">
      {title}
    </Text>
    {!!value && (
      <Text variant="label" tone="muted" align="right">
        {value}
      </Text>
    )}
  </Stack>
);
