import type { log as english } from '../en/log';

export const log: typeof english = {
  empty: 'まだ記録がありません',
  emptyHint: '今日の支出やできごと、やることから始めましょう。',
  coming: '記録がまもなく届きます',
  comingHint: '待っている間も、新しく記録できます。',
  latestCosts: '最近の支出',
  allCosts: '支出をすべて見る',
  underWay: '今日のイベント',
  savedFor: '保存しました · {{day}}',
  choose: '何を記録しますか？',
  shortcuts: {
    cost: '支出を記録',
    event: 'イベントを追加',
    task: 'タスクを追加',
  },
  types: {
    cost: '支出',
    event: 'イベント',
    task: 'タスク',
    goal: '目標',
    wish: 'やりたいこと',
    expiryItem: '賞味期限',
    shoppingItem: '買うもの',
  },
  lists: {
    Costs: '支出',
    Tasks: 'タスク',
    Household: 'ふたりの家計',
    RepeatingCosts: '定期支出',
    Projects: 'プロジェクト',
    Wishes: 'やりたいことリスト',
    Shopping: '買い物リスト',
    Expiry: '賞味期限',
    Products: '商品マスタ',
  },
};
