import type { Japanese } from './types';

export const dataExport: Japanese['dataExport'] = {
  title: 'CSVで書き出す',
  entity: '記録の種類',
  from: '開始日',
  to: '終了日',
  open: { from: '指定なし', to: '指定なし' },
  rows_other: '{{number}}件',
  none: 'まだ記録がないため、見出しの行だけを書き出します。',
  noneInRange: 'この期間の記録はありません。期間を広げるか、外してください。',
  undated: 'この記録には日付がないため、すべて書き出します。',
  export: '書き出す',
  failed: 'ファイルを作れませんでした。空き容量を増やしてお試しください。',
  fetching: '記録を取得しています。すべて届くと書き出せます。',
  incomplete:
    'この端末にはまだ届いていない記録があるため、ファイルの一部が欠けます。接続して残りを取得してください。',
  everything: {
    title: 'すべて書き出す',
    records_other: '{{number}}件の記録',
    what: 'すべての記録と設定を1つのファイルにまとめます。別のアカウントやサーバーに取り込むと、合計も目標も習慣も同じになります。',
    shared:
      'パートナーと共有している記録は、自分だけの過去の記録として入ります。相手のメモとやりたいことは入りません。',
    photos: '写真はファイルに入りません。このアカウントに残ります。',
  },
  left: {
    title: 'この端末の記録',
    hint: 'ログインするとまた開けます。アカウントがなくなっている場合は、同じメールアドレスで作り直して取り込むか、書き出してください。',
    lockedHint:
      'パスワードが変更されました。新しいパスワードでログインすると開けます。',
    exportNamed: '{{email}} の記録を書き出す',
    remove: '削除',
    removeNamed: '{{email}} の記録を削除',
    removeTitle: 'この端末から削除しますか？',
    removeHint:
      '未送信の変更や写真など、サーバーにないものは失われます。アカウントがない場合はすべて失われます。',
    offer: '以前のアカウントの記録がこの端末に残っています。',
    bringIn: '取り込む',
    notNow: '取り込まない',
    name: '以前のアカウント',
  },
  restore: {
    import_other: '{{number}}件の記録を取り込む',
    nothing: '追加する記録はありません。',
    own: 'このアプリで書き出したデータです。',
    leftOut: '取り込まないもの',
    held: 'すでにある記録',
    heldHint: '今の内容のまま残ります。',
    partners: 'パートナーの記録',
    partnersHint: '相手のやりたいことと、共有中の相手の記録です。',
    settled: '精算済みイベントの支出',
    settledHint: '精算を取り消してから、もう一度取り込んでください。',
    photos: '写真',
    photosHint: '書き出したファイルには入りません。記録は写真なしで入ります。',
    unreadable_other: '読み取れない記録（{{number}}件）',
    added: '追加するもの',
    waits: '重複を防ぐため、すべて届いてから取り込めます。',
    row: '{{file}}：{{entity}}の{{row}}件目',
    refusals: {
      damaged:
        '{{name}} は途中で切れているか、壊れています。もう一度書き出してください。',
      newer:
        '{{name}} は新しいバージョンで書き出されています。アプリを更新してからお試しください。',
      severalAccounts:
        '{{name}} はほかのファイルとは別のアカウントのものです。分けて取り込んでください。',
      foreign:
        '{{name}} はほかのファイルと違い、このアプリで書き出したものではありません。分けて取り込んでください。',
    },
  },
  entities: {
    costs: '支出',
    events: 'イベント',
    tasks: 'タスク',
    goals: '目標',
    'goal-entries': '目標の記録',
    projects: 'プロジェクト',
    wishes: 'やりたいこと',
    'expiry-items': '賞味期限',
    'shopping-items': '買い物',
    products: '商品',
    insights: '分析',
    categories: 'カテゴリ',
    'repeating-costs': '定期支出',
    rates: '為替レート',
    preferences: '設定',
  },
};
