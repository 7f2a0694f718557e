import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { styles } from './styles';

type PictureProps = { icon: IconName };

/** A friendly picture: two tilted note cards with an icon, under a small sun. */
export const Picture = ({ icon }: PictureProps): ReactNode => (
  <View aria-hidden style={styles.picture}>
    <View style={styles.sun} />
    <View style={[styles.note, styles.behind]} />
    <View style={[styles.note, styles.front]}>
      <Icon name={icon} size={46} tone="accentText" />
      <View style={styles.rule(52)} />
      <View style={styles.rule(32)} />
    </View>
    <View style={styles.dot} />
  </View>
);
