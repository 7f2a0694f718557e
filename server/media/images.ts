import type { Sharp } from 'sharp';

import { Refusal } from '../http/errors';

const MEGAPIXELS = 64;

/** Told by the first bytes, so that no other format reaches a decoder: SVG can hold scripts. */
const SIGNATURES: [type: string, hex: RegExp][] = [
  ['image/jpeg', /^ffd8ff/],
  ['image/png', /^89504e470d0a1a0a/],
  ['image/webp', /^52494646.{8}57454250/],
];

const notAnImage = (): Refusal =>
  new Refusal(
    415,
    'notAnImage',
    'The file is not a readable JPEG, PNG or WebP image',
  );

/** An image turned as its EXIF data says. */
export const openImage = async (bytes: Buffer): Promise<Sharp> => {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp(bytes, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MEGAPIXELS * 1e6,
  });
};

/** Decodes the whole image and returns its media type, whatever its sender called it. */
export const checkImage = async (bytes: Buffer): Promise<string> => {
  const start = bytes.toString('hex', 0, 12);
  const type = SIGNATURES.find(([, hex]) => hex.test(start))?.[0];
  if (!type) {
    throw notAnImage();
  }
  const image = await openImage(bytes);
  await image
    .resize(32, 32, { fit: 'fill' })
    .raw()
    .toBuffer()
    .catch((error: Error) => {
      throw /pixel limit/.test(error.message)
        ? new Refusal(
            413,
            'tooLarge',
            `An image can have ${MEGAPIXELS} megapixels at most`,
          )
        : notAnImage();
    });
  return type;
};
