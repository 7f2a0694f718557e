import type { ReactNode } from 'react';

import { Fade } from '../Fade';
import type { IconName } from '../Icon';
import { Picture } from '../Picture/Picture';
import { Stack } from '../Stack/Stack';
import { Text } from '../Text/Text';
import { styles } from './styles';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  hint?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
};

export const EmptyState = ({
  icon,
  title,
  hint,
  children,
}: EmptyStateProps): ReactNode => (
  <Fade>
    <Stack align="center" style={styles.empty}>
      <Picture icon={icon} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {!!hint && (
        <Text tone="muted" align="center">
          {hint}
        </Text>
      )}
      <Stack row wrap justify="center" style={styles.actions}>
        {children}
      </Stack>
    </Stack>
  </Fade>
);
