import { foldSearch } from '../fold';

/** One form for the spellings of a header or marker: `Betrag (€)` and `BETRAG` are both `betrag`, and `Waehrung` is `Währung`. */
export const wordOf = (cell: string): string =>
  foldSearch(cell)
    .replace(/([aou])e/g, '$1')
    .replace(/\(.*?\)|\[.*?\]/g, ' ')
    .replace(/[\s!-/:-@[-`{-~’€£¥・]+/g, ' ')
    .trim();

export const wordsIn = (list: string): string[] => list.split('|').map(wordOf);

/** What a column holds, by its header in English, Japanese, German or French. The earlier word wins. */
export const HEADERS = {
  date: wordsIn(
    'transaction date|trans date|purchase date|started date|date started|利用日|ご利用日|ご利用年月日|利用年月日|利用日/キャンセル日|' +
      "belegdatum|transaktionsdatum|umsatzdatum|date d'opération|date de l'opération|date opération|dateop|date de transaction|" +
      'date|日付|取引日|お取引日|取扱日付|お取扱日|年月日|月日|日時|datum|buchungsdatum|buchungstag|buchung|booking date|' +
      'date de comptabilisation|created|created on|date time|datetime|timestamp|posting date|posted date|post date|completed date|' +
      'time|day|period|value date|wertstellung|valuta|date de valeur',
  ),
  amount: wordsIn(
    'amount|transaction amount|source amount|金額|betrag|umsatz|montant|bedrag|cost|gross|value|item total|total|sum|price|入出金|入金・利用額|合計|取引金額|お取引金額|brutto',
  ),
  out: wordsIn(
    'debit|debits|debit amount|outflow|money out|paid out|out|withdrawal|withdrawals|withdrawal amount|expense|expenses|spent|charge|charges|' +
      '支出|出金|出金額|出金金額|お引出し|お引出金額|お引き出し金額|利用金額|ご利用金額|ご利用額|利用額|支払い金額|お支払金額|支払金額|お支払い金額|払出金額|' +
      'soll|ausgang|ausgaben|belastung|dépense|dépenses',
  ),
  in: wordsIn(
    'credit|credits|credit amount|inflow|money in|paid in|in|deposit|deposits|deposit amount|income|received|' +
      '収入|入金|入金額|入金金額|お預入れ|お預入金額|お預け入れ金額|預かり金額|お預り金額|預り金額|受入金額|払戻額|' +
      'haben|eingang|einnahmen|gutschrift|recette|recettes',
  ),
  payee: wordsIn(
    'payee|merchant|merchant name|counter party|counterparty|partner name|target name|shop|store|name|title|' +
      'お店|店名|名前|商品名|利用店舗|利用場所|利用店名・商品名|ご利用店名|ご利用店名及び商品名|ご利用箇所|ご利用先|利用先|ご利用先など|取引先|摘要内容|' +
      'zahlungsempfänger*in|zahlungsempfänger|empfänger|empfänger/zahlungspflichtiger|auftraggeber/empfänger|begünstigter/zahlungspflichtiger|' +
      'auftraggeber/begünstigter|name zahlungsbeteiligter|bénéficiaire|naam/omschrijving|' +
      'description|description 1|transaction description|details|narrative|内容|ご利用内容|お取引内容|お取り扱い内容|入出金内容|摘要|' +
      'beschreibung|libellé|libellé simplifié|libellé opération|label|omschrijving|buchungstext',
  ),
  memo: wordsIn(
    'memo|note|notes|notes and tags|comment|payment reference|品目|メモ|備考|verwendungszweck|notiz|commentaire|remarque',
  ),
  category: wordsIn(
    'category|category name|master category|大項目|カテゴリ|カテゴリー|費目|項目|分類|kategorie|catégorie',
  ),
  currency: wordsIn(
    'currency|currency code|source currency|通貨|währung|devise|monnaie',
  ),
  fee: wordsIn('fee|source fee amount'),
  id: wordsIn('id|transaction id|transferwise id|取引id'),
  account: wordsIn('account|account name|wallet|口座|konto|compte'),
  balance: wordsIn(
    'balance|running balance|running bal|残高|差引残高|取引後残高|saldo|kontostand|solde',
  ),
  /** Yes or an amount marks a transfer. */
  transfer: wordsIn('transfer|振替'),
  /** No marks a row that its app does not count. */
  counted: wordsIn('計算対象'),
};

export type ColumnRole = keyof typeof HEADERS;

/** Parts of a header, for the roles that no whole one has filled. */
export const HEADER_PARTS: Partial<Record<ColumnRole, RegExp>> = {
  date: /\bdate\b|datum|日$/,
  out: /^(?:debit|withdrawal|expense)s? (?!card|credit)|出金|引出/,
  in: /^(?:credit|deposit|income)s? (?!card|debit)|^入金|預入/,
  amount: /amount|betrag|^umsatz in |montant|金額/,
  payee: /descri|libelle|店名|内容/,
};

/** Headers of columns that say what kind of row each is. A file can have several. */
export const MARKER_HEADERS = wordsIn(
  'type|transaction type|details|direction|debit/credit|credit/debit|credit debit indicator|dr/cr|cr/dr|income/expense|status|state|balance impact|' +
    '方法|収支|収入/支出|収支区分|集計の設定|typ|umsatztyp|soll/haben|s/h|info|sens|statut|état|af bij',
);

export const KNOWN_HEADERS = new Set([
  ...Object.values(HEADERS).flat(),
  ...MARKER_HEADERS,
]);

/** Headers that only a card's statement has, where charges are positive. */
export const CARD_HEADERS = wordsIn(
  'card member|cardmember|extended details|appears on your statement as|ご利用日|ご利用内容|karteninhaber|titulaire de la carte',
);

/** A header or marker that an app's export has, and a bank's has not. */
export const APP_WORD = /^(?:exp(?:ense|\.|$)|支出|destination.type)/i;

const MARKERS = {
  out: 'debit|dr|d|dbit|out|expense|expenses|exp|sale|purchase|withdrawal|支出|出金|ausgang|ausgabe|soll|s|dépense|af',
  in: 'credit|cr|c|crdt|in|income|deposit|refund|return|収入|入金|預け入れ|eingang|einnahme|haben|h|revenu|recette|bij',
  /** Between one's own accounts in an app, but any payment by wire or direct debit at a bank. */
  wire: 'transfer|transfer out|transfer in|outgoing transfer|incoming transfer|振替|引き出し',
  transfer:
    'pot transfer|internal transfer|acct xfer|standard transfer|exchange|general currency conversion|' +
    'general withdrawal|user initiated withdrawal|umbuchung|virement interne',
  pending:
    'pending|general authorization|account hold for open authorization|declined|denied|reverted|reversed|failed|cancelled|canceled|未確定|vorgemerkt|umsatz vorgemerkt|ausstehend|en attente',
  excluded:
    '集計に含めない|balance|memo|opening balance|reconciliation|liability credit|expense balance|income balance|差額支出|差額収入',
};

export type Marker = keyof typeof MARKERS;

/** What a cell in a marker column says. */
export const MARKER_OF = new Map(
  Object.entries(MARKERS).flatMap(([marker, list]) =>
    wordsIn(list).map(word => [word, marker as Marker]),
  ),
);

export const IS_NO = /^(?:0+(?:[.,]0+)?|false|no|nein|non)?$/i;

/** Categories that apps give to money moved between one's own accounts. */
export const TRANSFER_CATEGORY =
  /^(?:(?:to|from) '.*'|transfer|credit card payments?|balance correction|残高修正|残高調整|振替|umbuchung|(?:saldo|kontostands?)korrektur|correction d[eu] solde|virements? internes?|virements .* de comptes à comptes)$/i;

export const TRANSFER_PAYEE = /^transfer ?: /i;

/** The category of a payment that settles up between friends. */
export const SETTLING_CATEGORY =
  /^(?:payment|支払い?|精算|zahlung|paiement|pago|pagamento|betaling)$/i;

export const BALANCE_TEXT =
  /^(?:(?:total|opening|closing|starting|beginning|ending|initial) balance|reconciliation balance|balance (?:brought|carried) forward|grand total|(?:ご請求|ご利用|お支払)?(?:合計|小計)|繰越|(?:anfangs|end|gesamt)(?:saldo|bilanz)|(?:ancien|nouveau) solde|solde total)/i;

/** What names a sum in a row with no date. With a date, Total is a petrol station. */
export const TOTAL_TEXT =
  /\b(?:(?:sub)?tota(?:ls?|ux|al|le)|sum|average|balance|saldo|solde)\b|summe\b|gesamt|[合小総累日週月年]計|^計$|総額|金額|請求額|残高|繰越/i;

/** A date cell that leaves the date to the row above. */
export const DITTO = /^(?:["”〃]|同上|同日)?$/;

/** Text that only money coming in has, which shows a file's sign for it. */
export const INCOME_TEXT =
  /thank ?you|payment received|payment - thank|autopay payment|salary|payroll|paycheck|refund|給与|給料|返金|gehalt|zahlung.*erhalten|salaire|paiement reçu|enregistr.*merci/i;
