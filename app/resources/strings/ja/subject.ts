import type { subject as english } from '../en/subject';

export const subject: typeof english = {
  ask: 'お店、タグ、場所などを調べる',
  quoted: '「{{text}}」',
  regular: 'サブスクと定期の支払い',
  types: {
    regular: '繰り返す支出',
    category: 'カテゴリ',
    tag: 'タグ',
    kind: 'イベントの種類',
    project: 'プロジェクト',
    detail: '項目',
    shop: 'お店・メモ',
    place: '場所',
    value: '項目',
    search: 'この言葉を含む支出とイベントすべて',
  },
  open: 'これまでの推移',
  pastYear: '直近12か月',
  yearBefore: '前の1年',
  aYearEarlier: '1年前',
  until: '{{day}}まで',
  aMonth: '／月',
  overDays: '計{{days}}',
  noAverage:
    '{{period}}にレート未設定の支出があるため、月平均は出していません。',
  onAverage: '月平均{{amount}}',
  overTime: '推移',
  trend: {
    line: '傾向',
    rising: '▲ 増えています',
    falling: '▼ 減っています',
    steady: 'この期間はほぼ横ばいです',
    unclear: 'はっきりした傾向はありません',
  },
  halves:
    '最初の{{number}}か月は月{{earlier}}、最近の{{number}}か月は月{{later}}',
  facts: {
    often: '回数',
    last: '前回',
    gap: 'いつもの間隔',
    rating: '平均評価',
  },
  times_one: '{{number}}回',
  times_other: '{{number}}回',
  ago: '{{days}}前',
  gap: {
    usual: 'いつもの間隔は{{days}}',
    overdue: 'いつもの間隔（{{days}}）を過ぎています',
    none: 'あと数件記録すると、いつもの間隔がわかります',
    longest: '最も長い間隔は{{days}}',
  },
  often: {
    month: '月に約{{number}}回',
    year: '年に約{{number}}回',
    rising: '最近は増えています',
    falling: '最近は減っています',
  },
  liking: {
    title: '評価の推移',
    rising: '以前より評価が上がっています',
    falling: '以前より評価が下がっています',
    steady: '評価は以前とほぼ同じです',
    halves:
      '評価した最初の{{number}}件は{{earlier}}、最近の{{number}}件は{{later}}',
  },
  unrated: '評価なし',
  dots: {
    title: 'これまでの足あと',
    size: '点が大きいほど高額',
  },
  measure: {
    unit: '単位：{{unit}}',
    each: '{{events}}、平均{{average}}',
  },
  rankBy: '順位の基準',
  groups: {
    rating: 'また行きたい順',
    count: '回数の多い順',
    days: '日数の多い順',
    total: '支出の多い順',
    typical: '1回が高い順',
    since: '最後はいつ？',
    hints: {
      rating: '評価と回数で並べています。何度も良かったものが上にきます。',
      since: 'いつもの間隔に近づくほどバーが伸びます。',
    },
    empty: {
      kind: 'デートや旅行を記録すると比較できます。',
      tag: 'イベントに「ハイキング」などのタグを付けると比較できます。',
      place: 'イベントに場所を入れると、行き先ごとに比較できます。',
      dimension: 'イベントに「天気：晴れ」などの項目を加えると比較できます。',
    },
  },
  noNote: 'メモなし',
  unlinked: {
    event: '支出をイベントに関連付けると、それぞれの合計がわかります。',
    project: '支出をプロジェクトに関連付けると、それぞれの合計がわかります。',
  },
  rest_one: '残り（{{count}}件）',
  rest_other: '残り（{{count}}件）',
  theirCosts: 'かかった金額の推移',
  allCosts: '支出を一覧で見る',
  allEvents: 'イベントを一覧で見る',
  empty: {
    title: 'まだ描ける記録がありません',
    costs:
      '当てはまる支出がありません。別の言葉で探すか、支出を記録してください。',
    events: 'デートや旅行を記録すると、頻度や満足度がわかります。',
    regular:
      '支出を繰り返しに設定するか、同じ支払いを3か月続けて記録すると、ここに表示されます。',
  },
};
