import fc from 'fast-check';

import { checkRecord } from '../entities';
import { aRecord } from '../testing';
import {
  checkDigitOf,
  cleanCode,
  codeKey,
  codeProblem,
  codeTypeOf,
  keysOf,
} from './barcode';

const SEEDED = { seed: 6, numRuns: 500 };

const digits = length =>
  fc.string({
    unit: fc.constantFrom(...'0123456789'),
    minLength: length,
    maxLength: length,
  });

const areOne = (a, b) =>
  keysOf(a).includes(codeKey(b)) && keysOf(b).includes(codeKey(a));

it.each([
  ['４９０１２３４５６７８９４', '4901234567894'],
  [' 4 901234 567894\n', '4901234567894'],
  ['0-12345-00067-6', '012345000676'],
  ['４９０ー１２３４', '4901234'],
  [' ab-12 ', 'ab-12'],
])('cleans %j', (typed, code) => {
  expect(cleanCode(typed)).toBe(code);
});

it.each([
  ['012345000676', '0012345000676'],
  ['012345000676', '00012345000676'],
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '0012345000065'],
  ['00123457', '001234000057'],
  ['0000080135876', '80135876'],
  ['ab-12', 'AB-12'],
])('%s and %s are one product', (a, b) => {
  expect(areOne(a, b)).toBe(true);
});

it.each([
  ['012345000676', '012345000677'],
  ['04252615', '042100005265'],
  ['48512343', '485123000043'],
])('%s and %s are not', (a, b) => {
  expect(areOne(a, b)).toBe(false);
});

it.each([
  ['4901234567894', 'ean13'],
  ['49012347', 'ean8'],
  ['12345670', 'ean8'],
  ['012345000676', 'upc'],
  ['0012345000676', 'upc'],
  ['752050200137', 'upc'],
  ['04252614', 'upc'],
  ['012345000677', 'other'],
  ['SHELF-4', 'other'],
])('%s is of type %s', (code, type) => {
  expect(codeTypeOf(code)).toBe(type);
});

it.each([
  ['012345000677', 'upc', 'badCheckDigit'],
  ['04252615', 'upc', 'badCheckDigit'],
  ['4901234567890', 'ean13', 'badCheckDigit'],
  ['490123456789', 'ean13', 'codeLength'],
  ['ABCDEFGH', 'ean8', 'codeLength'],
  [' ', 'ean13', 'required'],
])('a product refuses %j as %s: %s', (code, codeType, problem) => {
  expect(
    checkRecord('products', { ...aRecord('products'), code, codeType }),
  ).toEqual({ ok: false, problems: [{ field: 'code', code: problem }] });
});

it('a product stores its code clean', () => {
  expect(aRecord('products', { code: '４ 901234 567894' }).code).toBe(
    '4901234567894',
  );
});

it('catches any one wrong digit', () => {
  fc.assert(
    fc.property(digits(12), fc.nat(12), fc.nat(8), (body, at, shift) => {
      const code = body + checkDigitOf(body);
      const wrong = [...code];
      wrong[at] = String((Number(code[at]) + shift + 1) % 10);
      expect(codeProblem(code, 'ean13')).toBeNull();
      expect(codeProblem(wrong.join(''), 'ean13')).toBe('badCheckDigit');
    }),
    SEEDED,
  );
});

it('finds every UPC-E by its long form, and the other way round', () => {
  fc.assert(
    fc.property(fc.constantFrom('0', '1'), digits(6), (system, six) => {
      const valid = [...'0123456789']
        .map(check => system + six + check)
        .filter(code => codeProblem(code, 'upc') === null);
      expect(valid).toHaveLength(1);
      expect(keysOf(valid[0]).every(key => areOne(key, valid[0]))).toBe(true);
    }),
    SEEDED,
  );
});

it('gives any text a type that accepts it, and a key that stays put', () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'grapheme-ascii' }),
    fc.string({ unit: fc.constantFrom(...'0０9９ -ー　あ🍜') }),
    ...[8, 12, 13].map(digits),
  );
  fc.assert(
    fc.property(anyText, text => {
      expect(codeProblem(cleanCode(text), codeTypeOf(text))).toBeNull();
      expect(codeKey(codeKey(text))).toBe(codeKey(text));
    }),
    SEEDED,
  );
});
