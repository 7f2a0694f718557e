import { imageOf, INK, type GreyImage, toGreyImage } from './greyImage';

type Band = { top: number; height: number };

const MOST_BANDS = 200;
const TALLEST = 6_000;
const WIDEST = 2_400;

/** The runs of rows that hold print. Specks and the paper's edges do not join two lines. */
const bandsOf = ({ data, width, height }: GreyImage): Band[] => {
  const counts = Array.from({ length: height }, (_, y) =>
    data
      .subarray(y * width, (y + 1) * width)
      .reduce((count, shade) => count + Number(shade < INK), 0),
  );
  const usual = [...counts].sort((a, b) => a - b)[Math.floor(height * 0.12)];
  const bands: Band[] = [];
  counts.forEach((count, y) => {
    if (count > usual + width * 0.012) {
      const last = bands.at(-1);
      if (last && last.top + last.height === y) {
        last.height += 1;
      } else {
        bands.push({ top: y, height: 1 });
      }
    }
  });
  return bands;
};

/** The height of the band that the middle row of print is in. */
const usualHeight = (bands: Band[]): number => {
  const heights = bands.map(band => band.height).sort((a, b) => a - b);
  let left = heights.reduce((a, b) => a + b, 0) / 2;
  return heights.find(height => (left -= height) <= 0) ?? 0;
};

/**
 * Sets a page's lines again, evenly spaced and `lineHeight` high, without the dashed rules
 * between them. Tesseract drops lines in large type and garbles those beside a rule.
 * Null for a page whose lines cannot be told apart.
 */
export const resetLines = async (
  page: GreyImage,
  lineHeight: number,
  stretch: number,
): Promise<GreyImage | null> => {
  const all = bandsOf(page);
  const usual = usualHeight(all);
  const bands = all.filter(band => band.height > usual * 0.45);
  const width = Math.round((page.width * lineHeight * stretch) / usual);
  if (bands.length < 4 || bands.length > MOST_BANDS || width > WIDEST) {
    return null;
  }
  const gap = Buffer.alloc(width * Math.round(lineHeight * 0.6), 255);
  const strips: Buffer[] = [gap];
  for (const band of bands) {
    const margin = Math.ceil(usual * 0.12);
    const top = Math.max(band.top - margin, 0);
    const height = Math.min(band.height + margin * 2, page.height - top);
    const isOneLine = band.height > usual * 1.25 && band.height < usual * 2.15;
    const scale = lineHeight / (isOneLine ? band.height / 1.15 : usual);
    const strip = await toGreyImage(
      imageOf(page)
        .extract({ left: 0, top, width: page.width, height })
        .resize(width, Math.ceil(height * scale), { fit: 'fill' }),
    );
    strips.push(strip.data, gap);
  }
  const data = Buffer.concat(strips);
  const height = data.length / width;
  return height > TALLEST ? null : { data, width, height };
};
