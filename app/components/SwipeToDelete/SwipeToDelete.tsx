import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../Icon';
import { SwipingContext } from '../Touch/Touch';
import { styles } from './styles';

const STARTS_AT = 12;
const DELETES_AT = 110;

type SwipeToDeleteProps = { onDelete: () => void; children: ReactNode };

/**
 * A row that is deleted by swiping it to the left. Offer another way too. It is one pan
 * gesture, since a screenful of the library's Swipeable is slow to mount.
 */
export const SwipeToDelete = ({
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode => {
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }],
  }));

  const handleEnd = (deletes: boolean): void => {
    setIsSwiping(false);
    if (deletes) {
      onDelete();
    }
  };

  const pan = usePanGesture({
    activeOffsetX: -STARTS_AT,
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.value = Math.min(0, translationX);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      const deletes = !canceled && offset.value < -DELETES_AT;
      offset.value = withTiming(
        deletes ? offset.value * 3 : 0,
        { duration: 150 },
        () => {
          // The list reuses this row for another record.
          offset.value = 0;
          scheduleOnRN(handleEnd, deletes);
        },
      );
    },
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View aria-hidden style={styles.bin}>
            <Icon name="trash-outline" tone="onDanger" />
          </View>
        )}
        <Animated.View style={slid}>
          <SwipingContext value={isSwiping}>{children}</SwipingContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
};
