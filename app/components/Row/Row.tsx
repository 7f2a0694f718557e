import { Hint } from '../Text/Hint';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '../Badge/Badge';
import { Icon, type IconName } from '../Icon';
import { Text, type Tone } from '../Text/Text';
import { Touch } from '../Touch/Touch';
import { styles } from './styles';

type RowProps = {
  title: string;
  subtitle?: string;
  subtitleTone?: Tone;
  /** A figure at the right, and a line under it. */
  value?: string;
  valueNote?: string;
  icon?: IconName;
  iconColor?: string;
  /** Lies over the icon, such as a photo. */
  cover?: ReactNode;
  tone?: Tone;
  /** Controls of their own, outside the row's tap: a checkbox, a menu button. */
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  struck?: boolean;
  /** Without its white ground, for a Group, Card or Sheet. */
  flat?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
};

export const Row = ({
  title,
  subtitle,
  subtitleTone = 'muted',
  value,
  valueNote,
  icon,
  iconColor,
  cover,
  tone = 'text',
  leading,
  trailing,
  chevron = false,
  struck = false,
  flat = false,
  onPress,
  accessibilityLabel,
}: RowProps): ReactNode => {
  const body = (
    <>
      {icon &&
        (flat && !iconColor ? (
          <Icon name={icon} tone={tone} />
        ) : (
          <Badge icon={icon} color={iconColor} cover={cover} />
        ))}
      <View style={styles.texts}>
        <Text
          variant={flat ? 'body' : 'strong'}
          tone={struck ? 'muted' : tone}
          numberOfLines={2}
          style={struck && styles.struck}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone={subtitleTone} numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <View style={styles.values}>
          <Text variant="strong" align="right">
            {value}
          </Text>
          <Hint align="right">{valueNote}</Hint>
        </View>
      )}
      {chevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );
  const inset = flat ? 0 : 12;
  const bodyStyle = styles.body(leading ? 0 : inset, trailing ? 0 : inset);

  return (
    <View style={[styles.row, !flat && styles.raised]}>
      {leading}
      {onPress ? (
        <Touch
          onPress={onPress}
          aria-label={accessibilityLabel}
          style={bodyStyle}>
          {body}
        </Touch>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {trailing}
    </View>
  );
};
