import { spellingsOf } from './spellings';

test('a header that only one encoding can read decides', () => {
  const japanese = '日付,内容,金額\n2026/03/02,松屋,540';
  expect(
    spellingsOf(['“ú•t,“à—e,‹àŠz\n2026/03/02,¼‰®,540', japanese]),
  ).toMatchObject([{ text: japanese }]);
});

test('an accent raises no question', () => {
  expect(spellingsOf(['Bäckerei,4', 'B臘kerei,4'])).toMatchObject([
    { text: 'Bäckerei,4' },
  ]);
});

test('otherwise both stay, each with the same cell', () => {
  const file = shop => `Date,Shop,Amount\n2026/03/02,${shop},540`;
  expect(spellingsOf([file('¾ÌÞÝ'), file('ｾﾌﾞﾝ')])).toMatchObject([
    { example: '¾ÌÞÝ' },
    { example: 'ｾﾌﾞﾝ' },
  ]);
});
