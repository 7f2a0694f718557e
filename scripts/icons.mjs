/** Draws the launcher and notification icons from the SVG files in assets/. */
import { Buffer } from 'node:buffer';
import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const CREAM = '#FFF2D9';
const CLEAR = '#00000000';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const fromRoot = file => path.join(import.meta.dirname, '..', file);

/** `share` is how much of the picture's width the drawing takes, `radius` that of its corners. */
const draw = async (file, { art, size, share, ground = CLEAR, radius = 0 }) => {
  const plate = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"><rect width="100%" height="100%" rx="${size * radius}" fill="${ground}"/></svg>`;
  const input = await sharp(fromRoot(`assets/${art}.svg`), { density: 720 })
    .resize(Math.round(size * share))
    .toBuffer();
  const picture = sharp(
    await sharp(Buffer.from(plate)).composite([{ input }]).toBuffer(),
  );
  const isOpaque = ground !== CLEAR && radius === 0;
  await mkdir(path.dirname(fromRoot(file)), { recursive: true });
  // The App Store refuses an icon with an alpha channel.
  await (isOpaque ? picture.removeAlpha() : picture).toFile(fromRoot(file));
};

const ON_CREAM = { art: 'mark', share: 0.68, ground: CREAM };

/** An adaptive icon's layers are 108 dp, of which a circle of 66 dp is always shown. */
const ANDROID = [
  ['mipmap', 'ic_launcher', 48, { ...ON_CREAM, radius: 0.2 }],
  ['mipmap', 'ic_launcher_round', 48, { ...ON_CREAM, radius: 0.5 }],
  ['mipmap', 'ic_launcher_foreground', 108, { art: 'mark', share: 0.46 }],
  ['mipmap', 'ic_launcher_monochrome', 108, { art: 'silhouette', share: 0.46 }],
  ['drawable', 'ic_notification', 24, { art: 'silhouette', share: 0.96 }],
];

/** A maskable icon is cut down to a circle of 80% at most. */
const WEB = [
  ['apple-touch-icon', 180],
  ['icon-192', 192, { radius: 0.2 }],
  ['icon-512', 512, { radius: 0.2 }],
  ['icon-maskable', 512, { share: 0.58 }],
];

for (const [density, scale] of Object.entries(DENSITIES)) {
  for (const [kind, name, dp, options] of ANDROID) {
    await draw(`android/app/src/main/res/${kind}-${density}/${name}.png`, {
      ...options,
      size: dp * scale,
    });
  }
}
await draw('ios/LifeOrganizer/Images.xcassets/AppIcon.appiconset/icon.png', {
  ...ON_CREAM,
  size: 1024,
});
for (const [name, size, options] of WEB) {
  await draw(`web/public/${name}.png`, { ...ON_CREAM, ...options, size });
}
await copyFile(fromRoot('assets/mark.svg'), fromRoot('web/public/icon.svg'));
