import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { styles } from './styles';

type GroupProps = { children: ReactNode };

/** Flat rows on half-strength apricot, as in Settings. */
export const Group = ({ children }: GroupProps): ReactNode => (
  <View style={styles.group}>
    {Children.toArray(children).map((child, index) => (
      <View key={index} style={index > 0 && styles.divided}>
        {child}
      </View>
    ))}
  </View>
);
