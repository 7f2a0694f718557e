import sharp, { type Sharp } from 'sharp';

/** A grey image, one byte a pixel. */
export type GreyImage = { data: Buffer; width: number; height: number };

const LARGEST = { width: 2400, height: 4200 };
const THUMB_WIDTH = 300;
/** What is this much darker than the paper is the table under it. */
const TABLE_SHADE = 0.45;
/** A pixel darker than this is print. */
export const INK = 170;
const STEEPEST_DEGREES = 12;

export const toGreyImage = async (image: Sharp): Promise<GreyImage> => {
  const { data, info } = await image
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
};

export const imageOf = ({ data, width, height }: GreyImage): Sharp =>
  sharp(data, { raw: { width, height, channels: 1 } });

/** The grey level that a share of the pixels is darker than. */
const levelAt = (data: Buffer, share: number): number => {
  const counts = new Uint32Array(256);
  for (let index = 0; index < data.length; index += 7) {
    counts[data[index]] += 1;
  }
  let left = (data.length / 7) * share;
  return Math.max(
    counts.findIndex(count => (left -= count) <= 0),
    0,
  );
};

/** Divides by the paper's own brightness, which lifts shadows and blanks the table. */
const evenLight = async (page: GreyImage): Promise<GreyImage> => {
  const shape = Math.min(Math.max(page.height / page.width, 0.2), 5);
  const thumb = await toGreyImage(
    imageOf(page).resize(THUMB_WIDTH, Math.round(THUMB_WIDTH * shape), {
      fit: 'fill',
    }),
  );
  const smooth = await toGreyImage(imageOf(thumb).median(15));
  const paper = await toGreyImage(
    imageOf(smooth).resize(page.width, page.height, { fit: 'fill' }),
  );
  const table = levelAt(smooth.data, 0.95) * TABLE_SHADE;
  const data = Buffer.alloc(page.data.length, 255);
  for (let index = 0; index < data.length; index += 1) {
    const light = paper.data[index];
    if (light > table && page.data[index] < light) {
      data[index] = (page.data[index] * 255) / light;
    }
  }
  return { ...page, data };
};

/** Where all but a sliver of the ink lies along one axis, with a margin. */
const inkSpan = (counts: Uint32Array): [start: number, length: number] => {
  const sliver = counts.reduce((a, b) => a + b, 0) * 0.002;
  const edge = (list: Uint32Array): number => {
    let left = sliver;
    return list.findIndex(count => (left -= count) < 0);
  };
  const first = edge(counts);
  const last = counts.length - 1 - edge(counts.slice().reverse());
  const margin = Math.ceil((last - first) * 0.06);
  const start = Math.max(first - margin, 0);
  return [start, Math.min(last + margin, counts.length - 1) - start + 1];
};

const cropToInk = (page: GreyImage): Promise<GreyImage> => {
  const columns = new Uint32Array(page.width);
  const rows = new Uint32Array(page.height);
  for (let y = 0; y < page.height; y += 1) {
    for (let x = 0; x < page.width; x += 1) {
      if (page.data[y * page.width + x] < INK) {
        columns[x] += 1;
        rows[y] += 1;
      }
    }
  }
  const [left, width] = inkSpan(columns);
  const [top, height] = inkSpan(rows);
  return toGreyImage(imageOf(page).extract({ left, top, width, height }));
};

/** Turns the page by the angle at which its ink falls into the fewest rows. */
const straighten = async (page: GreyImage): Promise<GreyImage> => {
  const { data, width, height } = await toGreyImage(
    imageOf(page).resize(500, 1500, { fit: 'inside' }),
  );
  const ink: number[] = [];
  data.forEach((shade, index) => shade < INK && ink.push(index));
  const step = Math.ceil(ink.length / 20_000);
  let best = { degrees: 0, sharpness: 0 };
  for (let size = 0; size <= STEEPEST_DEGREES; size += 0.25) {
    for (const degrees of [size, -size]) {
      const slope = Math.tan((degrees * Math.PI) / 180);
      const rows = new Uint32Array(height + width * 2);
      for (let index = 0; index < ink.length; index += step) {
        const y = Math.floor(ink[index] / width);
        rows[Math.round(y - (ink[index] % width) * slope) + width] += 1;
      }
      const sharpness = rows.reduce((sum, count) => sum + count * count, 0);
      best = sharpness > best.sharpness ? { degrees, sharpness } : best;
    }
  }
  return best.degrees === 0
    ? page
    : toGreyImage(imageOf(page).rotate(-best.degrees, { background: 'white' }));
};

/** A photo as dark print on white: grey, evenly lit, deepened, straight and cropped. */
export const prepareImage = async (photo: Sharp): Promise<GreyImage> => {
  const grey = await toGreyImage(
    photo
      .flatten({ background: 'white' })
      .resize({ ...LARGEST, fit: 'inside', withoutEnlargement: true }),
  );
  const even = await evenLight(grey);
  const darkest = Math.min(levelAt(even.data, 0.004), 200);
  const gain = 255 / (245 - darkest);
  const deep = await toGreyImage(imageOf(even).linear(gain, -darkest * gain));
  return cropToInk(await straighten(deep));
};
