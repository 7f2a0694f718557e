import type { ReactNode } from 'react';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text/Text';
import { Touch } from '../Touch/Touch';
import { styles } from './styles';

type ChipProps = {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  iconColor?: string;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
};

export const Chip = ({
  label,
  onPress,
  selected = false,
  role = 'button',
  icon,
  iconColor,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactNode => {
  const tone = selected ? 'onAccent' : 'text';
  return (
    <Touch
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.chip(selected)}>
      {icon && (
        <Icon
          name={icon}
          size={18}
          tone={tone}
          color={selected ? undefined : iconColor}
        />
      )}
      <Text variant="label" tone={tone} numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
    </Touch>
  );
};
