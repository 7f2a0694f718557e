/** Every stated limit. Input past one is refused with a message that names it. */
export const LIMITS = {
  /** In a currency's smallest unit in use: see `maxAmountOf`. */
  amount: 99_999_999,
  rate: 10_000_000,
  name: 60,
  title: 100,
  label: 200,
  note: 2_000,
  insightText: 20_000,
  tags: 50,
  dimensions: 20,
  photos: 10,
  splitRows: 20,
  categories: 200,
  periodYears: 50,
  firstYear: 1900,
  lastYear: 2200,
  syncChanges: 500,
  syncBytes: 2 * 1024 * 1024,
  imageBytes: 10 * 1024 * 1024,
  requestMs: 30_000,
} as const;
