import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useUnistyles } from 'react-native-unistyles';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text/Text';
import { Touch } from '../Touch/Touch';
import { styles } from './styles';

const TONES = {
  main: 'onAccent',
  accent: 'onAccent',
  soft: 'text',
  plain: 'accentText',
  danger: 'danger',
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  /** `main` is a screen's one big pill, and `accent` its small form. */
  kind?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
};

export const Button = ({
  label,
  onPress,
  kind = 'soft',
  icon,
  busy = false,
  disabled = false,
  accessibilityLabel,
}: ButtonProps): ReactNode => {
  const { theme } = useUnistyles();
  const tone = TONES[kind];
  return (
    <Touch
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={accessibilityLabel}
      style={[styles.button, styles[kind]]}>
      {busy && <ActivityIndicator aria-hidden color={theme.colors[tone]} />}
      {icon && !busy && <Icon name={icon} size={20} tone={tone} />}
      <Text
        variant={kind === 'main' ? 'heading' : 'strong'}
        tone={tone}
        align="center">
        {label}
      </Text>
    </Touch>
  );
};
