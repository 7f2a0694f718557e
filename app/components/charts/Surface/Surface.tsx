import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { Dimensions, Platform, View } from 'react-native';

import { Drawing, type Shape } from '@libs/drawing';

import { styles } from './styles';

/** What a chart draws at a width, and the labels and targets that lie over it. */
export type Drawing = { height: number; shapes: Shape[]; overlay?: ReactNode };

type SurfaceProps = {
  /** Held free until the width is known. */
  height: number;
  drawAt: (width: number) => Drawing;
};

export const Surface = ({ height, drawAt }: SurfaceProps): ReactNode => {
  const [width, setWidth] = useState(0);
  const drawing = width > 0 ? drawAt(width) : null;

  // A browser reports a layout after the frame, which would show a chart in sight as a gap.
  const view = useRef<View>(null);
  useLayoutEffect(() => {
    const box = Platform.OS === 'web' && view.current?.getBoundingClientRect();
    if (box && box.top < Dimensions.get('window').height) {
      setWidth(Math.round(box.width));
    }
  }, []);

  return (
    <View
      ref={view}
      testID="chart"
      style={{ height: drawing?.height ?? height }}
      // A screen that is covered measures 0 in a browser, and keeps its drawing.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setWidth(Math.floor(layout.width))
      }>
      {drawing && (
        <>
          <View style={styles.drawing}>
            <Drawing
              width={width}
              height={drawing.height}
              shapes={drawing.shapes}
            />
          </View>
          {drawing.overlay}
        </>
      )}
    </View>
  );
};
