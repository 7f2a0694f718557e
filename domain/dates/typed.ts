import { day as daySchema } from '../entities/fields';
import { type Day, twoDigits } from './days';

/** Year first only, since `01/02/2027` is two different days: `2027-1-31`, `2027年1月31日`, `20270131`. */
export const readDay = (text: string): Day | null => {
  const plain = text.normalize('NFKC').trim();
  const parts =
    /^(\d{4})\D+(\d\d?)\D+(\d\d?)\D?$/.exec(plain) ??
    /^(\d{4})(\d\d)(\d\d)$/.exec(plain);
  const day = parts?.slice(1).map(part => part.padStart(2, '0'));
  return daySchema.safeParse(day?.join('-')).data ?? null;
};

export const timeAt = (hours: number, minutes: number): string =>
  `${twoDigits(hours)}:${twoDigits(minutes)}`;

/** `HH:mm` from `8:05`, `0805`, `8.05 pm`, `20時5分` or `8`. */
export const readTime = (text: string): string | null => {
  const parts =
    /^(\d\d?)(?:[:.h ]?(\d\d)|時(?:(\d\d?)分?)?)? ?(?:([ap])\.?m?\.?)?$/.exec(
      text.normalize('NFKC').trim().toLowerCase(),
    );
  if (!parts) {
    return null;
  }
  const hours = Number(parts[1]);
  const minutes = Number(parts[2] ?? parts[3] ?? 0);
  const half = parts[4];
  if (hours > (half ? 12 : 23) || minutes > 59) {
    return null;
  }
  return timeAt(half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours, minutes);
};
