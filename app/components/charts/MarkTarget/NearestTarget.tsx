import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Point } from '../paths';
import { styles } from './styles';

type NearestTargetProps = { onPress: (point: Point) => void };

/** Takes a tap anywhere on a drawing, for marks that no box fits. Scrolling takes the touch from it. */
export const NearestTarget = ({ onPress }: NearestTargetProps): ReactNode => (
  <View
    style={styles.everywhere}
    onStartShouldSetResponder={() => true}
    onResponderRelease={({ nativeEvent }) =>
      onPress({ x: nativeEvent.locationX, y: nativeEvent.locationY })
    }
  />
);
