import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../Icon/Icon';
import { SwipingContext } from '../Touch/Touch';
import { styles } from './styles';

type SwipeToDeleteProps = { onDelete: () => void; children: ReactNode };

const renderBin = (): ReactNode => (
  <View aria-hidden style={styles.bin}>
    <Icon name="trash-outline" tone="onDanger" />
  </View>
);

/** A row that is deleted by swiping it to the left. Offer another way too. */
export const SwipeToDelete = ({
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode => {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  const handleOpen = (): void => {
    // The list reuses this row for another record.
    swipeable.current?.reset();
    setIsSwiping(false);
    onDelete();
  };

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={100}
      renderRightActions={renderBin}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={handleOpen}>
      <SwipingContext value={isSwiping}>{children}</SwipingContext>
    </Swipeable>
  );
};
