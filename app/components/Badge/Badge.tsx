import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { styles } from './styles';

type BadgeProps = { icon: IconName; color?: string; cover?: ReactNode };

/** An icon on a rounded square, tinted with a category's or project's colour. */
export const Badge = ({ icon, color, cover }: BadgeProps): ReactNode => (
  <View style={styles.badge}>
    <View style={styles.tint(color)} />
    <Icon name={icon} size={20} />
    {!!cover && <View style={styles.cover}>{cover}</View>}
  </View>
);
