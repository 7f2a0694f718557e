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

const refuseUnreadable = (error: Error): never => {
  throw /pixel limit/.test(error.message)
    ? new Refusal(
        413,
        'tooLarge',
        `An image can have ${MEGAPIXELS} megapixels at most`,
      )
    : notAnImage();
};

const typeOf = (bytes: Buffer): string => {
  const start = bytes.toString('hex', 0, 12);
  const type = SIGNATURES.find(([, hex]) => hex.test(start))?.[0];
  if (!type) {
    throw notAnImage();
  }
  return type;
};

/** Decodes the whole image and returns its media type, whatever its sender called it. */
export const checkImage = async (bytes: Buffer): Promise<string> => {
  const type = typeOf(bytes);
  const image = await openImage(bytes);
  await image
    .resize(32, 32, { fit: 'fill' })
    .raw()
    .toBuffer()
    .catch(refuseUnreadable);
  return type;
};

/** The tag that points to EXIF's GPS data, in either byte order. */
const GPS_TAGS = ['8825', '2588'];

/** PNG chunks that can hold a position. They may follow the pixels, where sharp does not look. */
const PNG_METADATA = ['eXIf', 'iTXt', 'zTXt', 'tEXt'];

/** Encodes an image again, upright and without metadata, if that could say where it was taken. */
export const withoutPosition = async (bytes: Buffer): Promise<Buffer> => {
  const isPng = typeOf(bytes) === 'image/png';
  const image = await openImage(bytes);
  const { exif, xmp, iptc, format } = await image
    .metadata()
    .catch(refuseUnreadable);
  const mayHavePosition = isPng
    ? PNG_METADATA.some(chunk => bytes.includes(chunk))
    : xmp || iptc || GPS_TAGS.some(tag => exif?.includes(tag, 0, 'hex'));
  return mayHavePosition
    ? image
        .toFormat(format, isPng ? {} : { quality: 90 })
        .toBuffer()
        .catch(refuseUnreadable)
    : bytes;
};
