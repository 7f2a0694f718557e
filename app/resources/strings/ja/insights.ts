import type { insights as english } from '../en/insights';

export const insights: typeof english = {
  chart: {
    records: '記録を見る',
    previous: '前の項目',
    next: '次の項目',
    unavailable:
      'グラフを読み込めませんでした。接続してから再読み込みしてください。',
  },
  range: {
    label: '期間',
    month: '月',
    year: '年',
    all: '全期間',
    named: '{{year}}年',
    back: { month: '前の月', year: '前の年' },
    forward: { month: '次の月', year: '次の年' },
  },
};
