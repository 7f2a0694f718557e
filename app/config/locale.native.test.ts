it.each([
  ['en-US', '.', '1,234.5'],
  ['en-US', ',', '1.234,5'],
  ['de-DE', ',', '1.234,5'],
  ['de-DE', '.', '1,234.5'],
])(
  'in %s with the mark "%s", reads that mark and writes %s',
  (languageTag, decimalSeparator, text) => {
    jest.isolateModules(() => {
      const device = require('react-native-localize');
      device.getLocales.mockReturnValueOnce([{ languageTag }]);
      device.getNumberFormatSettings.mockReturnValueOnce({ decimalSeparator });
      const { decimalMark, numberLocale } = require('./locale');
      expect(decimalMark).toBe(decimalSeparator);
      expect((1234.5).toLocaleString(numberLocale)).toBe(text);
    });
  },
);
