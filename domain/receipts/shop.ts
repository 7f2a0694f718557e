import type { BuiltInCategory } from '../costs/categories';
import { japaneseLettersIn } from './lines';
import { roleOf } from './roles';
import { Tally } from './tally';

const HEAD_LINES = 7;

const NOT_A_NAME =
  /invoice|receipt|welcome|thank|\b(tel|fax|date|copy|bill|order|table|reg)\b|www|領収|レシート|ありがと|いらっしゃ|電話|\d{3}|^\d+,? /i;
const COMPANY = /\b(ltd|llc|inc|plc|pty|pte|sdn|bhd|gmbh)\b|会社|店$/i;

const TRADES: [BuiltInCategory, RegExp][] = [
  [
    'groceries',
    /market\b|grocer|\b(mini)?mart\b|butcher|スーパー|マート|ストア|青果|精肉|鮮魚/i,
  ],
  [
    'eating out',
    /restaurant|restoran|\bcaf[eé]|coffee (shop|house)|bistro|\bdiner\b|pizzeria|\b(dine|eat)[ -]in\b|take[ -]?away|\btable:? \w?\d|レストラン|食堂|カフェ|喫茶|居酒屋|テーブル/i,
  ],
  [
    'transport',
    /parking|\btaxi\b|petrol|diesel|unleaded|railway|駐車|タクシー|ガソリン|乗車|運賃/i,
  ],
  ['health', /pharmac|chemist\b|clinic|dental|薬局|ドラッグ|医院|クリニック/i],
  ['home', /hardware|furniture|ホームセンター|家具/i],
  ['shopping', /stationer|book ?(shop|store)|apparel|書店|文具|百貨店/i],
  ['fun', /cinema|theatre|museum|karaoke|映画|シネマ|美術館|カラオケ/i],
  ['travel', /\bhotel|hostel|airline|ホテル|旅館|宿泊/i],
];

/** The category that words for a trade point to, when they point to one. */
export const tradeCategoryOf = (lines: string[]): BuiltInCategory | null => {
  const tally = new Tally<BuiltInCategory>();
  for (const line of lines) {
    TRADES.filter(([, words]) => words.test(line)).forEach(([category]) =>
      tally.add(category, 1),
    );
  }
  return tally.winner(1, 1);
};

const looksLikeName = (line: string): boolean => {
  const latin = line.match(/[a-zà-ÿ]{3,}/gi)?.join('').length ?? 0;
  const letters = latin + japaneseLettersIn(line);
  return (
    letters >= 4 &&
    letters >= line.replace(/[\s&.']/g, '').length * 0.7 &&
    !NOT_A_NAME.test(line) &&
    roleOf(line) === 'item'
  );
};

const nameIn = (lines: string[]): string | undefined => {
  const head = lines
    .slice(0, HEAD_LINES)
    .map(line =>
      line.replace(/^[\s*=~_.,:;)'"‘’&-]+|\s*\(.*$|[\s*=~_.,-]+$/g, ''),
    );
  const firstPrice = head.findIndex(line => /\d[.,]\d\d|[¥円]/.test(line));
  const names = head
    .slice(0, firstPrice < 0 ? undefined : firstPrice)
    .filter(looksLikeName);
  return names.slice(0, 2).find(name => COMPANY.test(name)) ?? names[0];
};

/** The shop's name from the head of a receipt. Of several readings, two must agree. */
export const shopOf = (readings: string[][]): string | null => {
  const tally = new Tally<string>();
  for (const name of readings.map(nameIn)) {
    if (name) {
      tally.add(name, 1);
    }
  }
  return tally.winner(Math.min(readings.length, 2), 1);
};
