import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Drawing, type Shape } from '@libs/skia';

import { Text } from '../../Text/Text';
import { styles } from './styles';

/** What a chart draws at a width, and the labels and targets that lie over it. */
export type Scene = { height: number; shapes: Shape[]; overlay?: ReactNode };

type SurfaceProps = {
  /** Held free until the width is known. */
  height: number;
  sceneAt: (width: number) => Scene;
};

export const Surface = ({ height, sceneAt }: SurfaceProps): ReactNode => {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const scene = width > 0 ? sceneAt(width) : null;

  return (
    <View
      style={{ height: scene?.height ?? height }}
      // A screen that is covered measures 0 in a browser, and keeps its drawing.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setWidth(Math.floor(layout.width))
      }>
      {scene && (
        <>
          <View style={styles.drawing}>
            <Drawing
              width={width}
              height={scene.height}
              shapes={scene.shapes}
              fallback={
                <Text
                  variant="caption"
                  tone="muted"
                  align="center"
                  style={styles.fallback}>
                  {t('insights.chart.unavailable')}
                </Text>
              }
            />
          </View>
          {scene.overlay}
        </>
      )}
    </View>
  );
};
