import { decodeTexts } from '.';

const JAPANESE =
  '日付,内容,金額\n2026/03/02,スーパーマーケット,980\n2026/03/03,ドラッグストア,420\n';
const SHIFT_JIS =
  '93fa95742c93e097652c8be08a7a0a323032362f30332f30322c8358815b8370815b837d815b8350836283672c3938300a323032362f30332f30332c836883898362834f8358836783412c3432300a';
const GERMAN = 'Datum;Empfänger;Betrag\n02.03.2026;Bäckerei Müller;-4,20\n';
const ENGLISH =
  'Date,Description,Amount\n2026-03-02,and the rest of the things in the store at ';
const LONG = 'a,b\n'.repeat(20_000);

test.each([
  ['UTF-8', Buffer.from(`\ufeff${JAPANESE}`), JAPANESE],
  ['one accent in UTF-8', Buffer.from(`${ENGLISH}Café`), `${ENGLISH}Café`],
  ['Shift_JIS', Buffer.from(SHIFT_JIS, 'hex'), JAPANESE],
  ['UTF-16', Buffer.from(`\ufeff${GERMAN}`, 'utf16le'), GERMAN],
  ['Windows-1252', Buffer.from(GERMAN, 'latin1'), GERMAN],
  ['a late accent', Buffer.from(LONG + GERMAN, 'latin1'), LONG + GERMAN],
  ['many pieces', Buffer.from(JAPANESE.repeat(3_000)), JAPANESE.repeat(3_000)],
])('decodes %s', async (_, bytes, text) => {
  expect((await decodeTexts(bytes))[0]).toBe(text);
});

test('a short file in Shift_JIS is also given as that', async () => {
  const bytes = Buffer.concat([
    Buffer.from(ENGLISH),
    Buffer.from('8fbc89ae', 'hex'),
  ]);
  expect(await decodeTexts(bytes)).toContain(`${ENGLISH}松屋`);
});
