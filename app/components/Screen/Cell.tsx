import { type ReactNode, type Ref, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

type CellProps = ViewProps & { ref?: Ref<View> };

/**
 * A browser reports a layout late, to the handler that the cell had before it was
 * recycled, and FlashList throws on that stale index. This reports to the latest one.
 */
export const Cell = ({
  ref,
  style,
  onLayout,
  children,
}: CellProps): ReactNode => {
  const latest = useRef(onLayout);
  latest.current = onLayout;
  return (
    <View
      ref={ref}
      testID="cell"
      style={style}
      onLayout={event => latest.current?.(event)}>
      {children}
    </View>
  );
};
