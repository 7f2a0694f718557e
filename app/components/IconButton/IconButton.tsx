import type { ReactNode } from 'react';

import { Icon, type IconName } from '../Icon';
import type { Tone } from '../Text/Text';
import { Touch } from '../Touch/Touch';
import { styles } from './styles';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** The colour of a disc behind the icon. */
  fill?: Tone;
  disabled?: boolean;
};

export const IconButton = ({
  icon,
  label,
  onPress,
  tone,
  fill,
  disabled,
}: IconButtonProps): ReactNode => (
  <Touch
    aria-label={label}
    onPress={onPress}
    disabled={disabled}
    style={styles.button(fill)}>
    <Icon name={icon} tone={tone} />
  </Touch>
);
