import type { Japanese } from './types';

export const rates: Japanese['rates'] = {
  title: '為替レート',
  add: 'レートを追加',
  edit: 'レートを編集',
  empty: 'レートはまだありません',
  emptyHint:
    '外貨の支出を記録するとレートが提案されます。ここで追加することもできます。',
  order:
    '支出は、その日以前で最新のレートで換算されます。支出やイベントに個別のレートがあれば、そちらが優先されます。',
  credit:
    '参考レートは{{date}}時点のもので、Fawaz Ahmed氏のexchange-api（CC0）によります。',
  since: '{{date}}から',
  converts_other: '支出{{count}}件',
  from: '通貨',
  to: '換算先',
  date: '適用開始日',
  field: '1 {{from}}あたりの{{to}}',
  hint: 'カードや両替で使われたレート',
  changesNone: '保存しても換算額が変わる支出はありません。',
  changes_other: '保存すると支出{{count}}件（{{days}}）の換算額が変わります。',
  inUse_other:
    'このレートで支出{{count}}件を換算しています。変更・削除すると換算額が変わります。',
  source: {
    reference: '{{date}}の参考レートです。実際のレートに変更できます。',
    own: '{{date}}からのあなたのレート',
    event: 'イベントのレート',
    cost: 'この支出だけのレート',
    typed: 'ほかの支出は変わりません。',
    none: 'レートがない支出は、合計とは別に表示されます。',
  },
  offer: {
    title: '{{currencies}}も合計に含めますか？',
    reference_other: '{{date}}の参考レート',
    event_other: 'イベントのレート',
    use_other: 'このレートを使う',
    type: 'レートを入力',
    saved: '合計に反映しました。レートは設定で変更できます。',
  },
  event: {
    add: 'このイベントの{{from}}レートを設定',
    addHint: '通常のレートより優先されます',
    given: 'このイベントのレート',
    remove: 'レートを削除',
    yours: '合計はあなた自身のレートで換算されます',
  },
  netted: {
    title: '{{currency}}でまとめて精算する場合',
    even: 'このレートでは貸し借りはありません。',
  },
};
