import type { ReactNode } from 'react';

import { Button } from '../Button/Button';
import { Icon, type IconName } from '../Icon';
import { Stack } from '../Stack/Stack';
import { Text } from '../Text/Text';
import { styles } from './styles';

type BannerProps = {
  text: string;
  icon?: IconName;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export const Banner = ({
  text,
  icon,
  isError = false,
  action,
}: BannerProps): ReactNode => (
  <Stack role={isError ? 'alert' : 'status'} gap={0} style={styles.banner}>
    <Stack row gap={10}>
      <Icon
        name={
          icon ??
          (isError ? 'alert-circle-outline' : 'information-circle-outline')
        }
        tone={isError ? 'danger' : 'text'}
      />
      <Text variant="label" tone={isError ? 'danger' : 'text'}>
        {text}
      </Text>
    </Stack>
    {action && (
      <Stack row justify="flex-end" style={styles.action}>
        <Button kind="plain" {...action} />
      </Stack>
    )}
  </Stack>
);
