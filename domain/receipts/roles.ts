/** What a line's figure is. `due` is a total that says it is the last word. */
export type FigureRole =
  | 'due'
  | 'total'
  | 'subtotal'
  | 'added'
  | 'discount'
  | 'rounding'
  | 'tendered'
  | 'paid'
  | 'change'
  | 'taxTable'
  | 'aside'
  | 'item';

// Spelt loosely, since OCR swaps letters that look alike.
const TOTAL = '(?:[t1il7][o0ae]t ?[ae][l1i!]|tota|otal\\b|\\bttl\\b)';
const AMOUNT = '(?:[a-z]{1,3}ount|amt|amnt)';
const TAX = '(?:[g6][s5]t|vat|hst|pst|sst|tax)';
const COUNT = '(?:q[tu]y|quantity|items?|units?)';
const INCLUSIVE = '(?:\\b[il1]nc|with|after|w/)';

const rule = (
  role: FigureRole,
  ...patterns: string[]
): [FigureRole, RegExp] => [role, new RegExp(patterns.join('|'), 'i')];

/** The first rule that fits decides. */
const RULES = [
  rule(
    'taxTable',
    `${TAX} ?(summ|analysis|breakdown|code)`,
    `^\\D*(rate|${TAX})\\D+(net|${AMOUNT})\\D+${TAX}\\D*$`,
  ),
  rule('subtotal', `${TOTAL}\\W*${COUNT}\\W*\\d+ \\D*\\d+[.,]\\d\\d`),
  rule(
    'aside',
    `${TOTAL}\\W*(${COUNT}|no\\b|number|points?|sav)`,
    `(items?|qty)\\W*${TOTAL}\\W*\\d+$`,
    'you saved|savings?\\b|\\bpoints?\\b|suggested|\\b(card|gift|previous) balance',
    `^\\D*(qty|description)\\D*$`,
    `%.*(tip|gratuity).*${TOTAL}`,
    'to date|\\bytd\\b|this (month|year)|remaining|\\bspend\\b',
    `${TAX} .*included in`,
    `${TOTAL} includes`,
    '累計|今月|番号|担当|% ?[合小]計',
    'ポイント|残高|対象|点数(?!.*[¥\\\\円])',
  ),
  rule('change', '\\bch[ae]n[gq]e|\\bbaki\\b', '釣|つり'),
  rule(
    'tendered',
    `${TOTAL}\\W*(cash|card)\\W*(rm)?\\W*\\d`,
    '(現金|クレジット|カード).?支払',
  ),
  rule('added', `^\\W*(${TOTAL}\\W*)?${TAX}\\W*(${AMOUNT}\\W*)?(payable|due)`),
  rule(
    'due',
    `(grand|nett?|final|rounded|r[no]d) ?${TOTAL}`,
    `${TOTAL}.*(round|after (adj|disc))`,
    `(${TOTAL}|${AMOUNT}|balance).{0,7}(due|payable|to (be )?pa[yi])`,
    `nett? ${AMOUNT}`,
    '^\\W*to pay',
    '^\\W*(nett|due)\\W*(rm)?\\W*\\d',
    '総合計|請求|領収金?額|会計(?!券|時)|支払い?(金額|合計|額)',
  ),
  rule('rounding', '(^|[^agkr])r[o0]und|\\brnd|\\badj'),
  rule('discount', '\\bdisc|coupon|voucher|promo|rebate', '値引|割引'),
  rule(
    'subtotal',
    `su[bh]\\W{0,2}(${TOTAL}|t[o0]t)`,
    `(${TOTAL}|${AMOUNT}).*(excl|before|w/o)`,
    `gross ${AMOUNT}`,
    '[小少]計|税抜|商品(合計|代金)',
  ),
  rule(
    'paid',
    `(${TOTAL}|amount) (paid|charged)`,
    '^\\W*(sale )?amount\\W*\\d',
    '^金額 ?[¥\\\\]',
  ),
  rule(
    'tendered',
    `(accepted|paid|tender\\w*|received) ${TOTAL}`,
    `${TOTAL} (tender|received|payment)`,
    '預|現金|クレジット|電子マネー',
  ),
  rule('total', `(${TOTAL}|${AMOUNT}).*${INCLUSIVE}`, '税込.{0,2}(合計|金額)'),
  rule(
    'added',
    `${TOTAL}\\W*${TAX}`,
    `${TAX}\\W*${TOTAL}`,
    '消費税|[内外]税|税(額|合計)',
  ),
  rule(
    'total',
    TOTAL,
    '^\\W*(balance|jumlah)\\b',
    `(bill|invoice) ${AMOUNT}`,
    '[合台含]計|買い?上げ?(計|金額|額)|^計',
  ),
  rule(
    'added',
    `\\b${TAX}\\b`,
    'service|\\bsvc|\\btip\\b|gratuity',
    'サービス料',
  ),
  rule(
    'tendered',
    '\\b(cash|tunai|paid|tender\\w*|received|payment|visa|master ?(card)?|amex|debit|credit|card)\\b',
  ),
];

export const roleOf = (line: string): FigureRole =>
  RULES.find(([, pattern]) => pattern.test(line))?.[0] ?? 'item';

export const namesTax = (line: string): boolean =>
  new RegExp(`${TAX}|税`, 'i').test(line);
