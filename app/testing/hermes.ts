/** Takes away what Node has and Hermes lacks, so that using it fails here as it would on a phone. */
const MISSING = [
  [
    globalThis,
    [
      'crypto',
      'FinalizationRegistry',
      'Iterator',
      'ReadableStream',
      'structuredClone',
      'TextDecoder',
    ],
  ],
  [Array, ['fromAsync']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [Array.prototype, ['toSorted']],
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
    ],
  ],
  [Intl.NumberFormat.prototype, ['formatToParts', 'formatRange']],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
];

for (const [owner, names] of MISSING) {
  names.forEach(name => delete owner[name]);
}

Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
  construct: (NumberFormat, [locale, options]) => {
    if (options?.notation || options?.signDisplay) {
      throw new Error('Hermes on iOS has no `notation` or `signDisplay`');
    }
    return new NumberFormat(locale, options);
  },
});
