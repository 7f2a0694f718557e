import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Touch } from '../Touch/Touch';
import { styles } from './styles';

type CardProps = {
  /** `feature` is the apricot card that leads a screen. Use full-strength text on it. */
  tone?: 'surface' | 'feature' | 'group';
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export const Card = ({
  tone = 'surface',
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactNode =>
  onPress ? (
    <Touch
      onPress={onPress}
      aria-label={accessibilityLabel}
      style={[styles.card(tone), style]}>
      {children}
    </Touch>
  ) : (
    <View style={[styles.card(tone), style]}>{children}</View>
  );
