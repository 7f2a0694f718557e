import { memo, useLayoutEffect, useRef } from 'react';

import {
  AlphaType,
  ColorType,
  drawAsPicture,
  Skia,
  type SkPicture,
} from '@shopify/react-native-skia';

import { Shapes } from './Shapes';
import type { DrawingComponent } from './types';

const paint = (
  element: HTMLCanvasElement,
  picture: SkPicture,
  size: { width: number; height: number },
): void => {
  const width = Math.ceil(size.width * devicePixelRatio);
  const height = Math.ceil(size.height * devicePixelRatio);
  const surface = width * height > 0 && Skia.Surface.Make(width, height);
  if (!surface) {
    return;
  }
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(width / size.width, height / size.height);
  canvas.drawPicture(picture);
  const image = new ImageData(width, height);
  image.data.set(
    canvas.readPixels(0, 0, {
      width,
      height,
      alphaType: AlphaType.Unpremul,
      colorType: ColorType.RGBA_8888,
    }) ?? [],
  );
  surface.dispose();
  Object.assign(element, { width, height });
  element.getContext('2d')?.putImageData(image, 0, 0);
};

const Painted: DrawingComponent = ({ width, height, shapes }) => {
  const canvas = useRef<HTMLCanvasElement>(null);

  useLayoutEffect(() => {
    let isCurrent = true;
    canvas.current?.setAttribute('aria-busy', 'true');
    drawAsPicture(<Shapes shapes={shapes} />).then(picture => {
      if (isCurrent && canvas.current) {
        paint(canvas.current, picture, { width, height });
        canvas.current.removeAttribute('aria-busy');
      }
      picture.dispose();
    });
    return () => {
      isCurrent = false;
    };
  }, [width, height, shapes]);

  return <canvas ref={canvas} style={{ width, height }} />;
};

/** Skia's own web canvas shifts colours to Display P3 and needs one of a page's 16 WebGL contexts, so it draws in memory. */
export const SkiaDrawing: DrawingComponent = memo(
  Painted,
  (a, b) =>
    a.width === b.width &&
    a.height === b.height &&
    (a.shapes === b.shapes ||
      JSON.stringify(a.shapes) === JSON.stringify(b.shapes)),
);
