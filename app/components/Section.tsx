import type { ReactNode } from 'react';

import { Button } from './Button/Button';
import { Stack } from './Stack/Stack';
import { Text } from './Text/Text';

type SectionProps = {
  title: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
  children?: ReactNode;
};

export const Section = ({
  title,
  action,
  children,
}: SectionProps): ReactNode => (
  <Stack>
    <Stack row justify="space-between">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {action && <Button kind="plain" {...action} />}
    </Stack>
    {children}
  </Stack>
);
