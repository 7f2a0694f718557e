import type { ReactNode } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';

import { Announcement, needsAnnouncing } from '../Announcement';
import { styles } from './styles';

type StackProps = ViewProps & {
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that its row has left. */
  grow?: boolean;
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
};

/** Lays its children out in a column, or a row, with a gap. */
export const Stack = ({
  row = false,
  wrap = false,
  grow = false,
  gap = 8,
  align = row ? 'center' : 'stretch',
  justify = 'flex-start',
  style,
  children,
  ...rest
}: StackProps): ReactNode => (
  <View
    style={[
      styles.stack(row, wrap, gap, align, justify),
      grow && styles.grow,
      style,
    ]}
    {...rest}>
    {children}
    {needsAnnouncing(rest) && (
      <Announcement atOnce={rest.role === 'alert'}>{children}</Announcement>
    )}
  </View>
);
