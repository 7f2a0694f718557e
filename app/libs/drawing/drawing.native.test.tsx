/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import {
  drawOffscreen,
  getSkiaExports,
} from '@shopify/react-native-skia/src/headless';

import { Drawing } from '.';

// Skia itself, built for WebAssembly, in place of the mock that draws nothing.
jest.mock('@shopify/react-native-skia', () => ({
  ...jest.requireActual('@shopify/react-native-skia/src/headless'),
  Canvas: ({ children }) => children,
}));
jest.mock('@shopify/react-native-skia/src/sksg/Container.native', () =>
  jest.requireActual('@shopify/react-native-skia/src/sksg/Container.ts'),
);

it('has Skia fill, fade, outline and dash shapes', async () => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
  const shapes = [
    { path: 'M0 0H80V40H0Z', color: '#FFFFFF' },
    { path: '', color: '#000000' },
    { path: 'M0 0H20.000001V20H0Z', color: '#EF7E06' },
    { path: 'M20 0H40V20H20Z', color: '#000000', opacity: 0.2 },
    { path: 'M44 2H60V18H44Z', color: '#0000FF', stroke: 2 },
    { path: 'M0 30L80 30', color: '#000000', stroke: 2, dash: [10, 10] },
  ];
  const image = await drawOffscreen(
    getSkiaExports().Skia.Surface.Make(80, 40),
    <Drawing width={80} height={40} shapes={shapes} />,
  );
  const pixels = image.readPixels();
  const at = (x, y) => [...pixels.subarray(4 * (80 * y + x))].slice(0, 3);

  expect(at(10, 10)).toEqual([239, 126, 6]);
  expect(at(30, 10)).toEqual([204, 204, 204]);
  expect(at(44, 10)).toEqual([0, 0, 255]);
  expect(at(52, 10)).toEqual([255, 255, 255]);
  expect(at(5, 30)).toEqual([0, 0, 0]);
  expect(at(15, 30)).toEqual([255, 255, 255]);
});
