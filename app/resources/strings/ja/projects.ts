import type { Japanese } from './types';

export const projects: Japanese['projects'] = {
  title: 'プロジェクト',
  add: 'プロジェクトを追加',
  new: '新しいプロジェクト',
  edit: 'プロジェクトを編集',
  empty: 'プロジェクトはまだありません',
  emptyHint:
    '引っ越しや結婚式など、イベント・支出・タスクをひとつにまとめられます。',
  taken: '「{{name}}」というプロジェクトはすでにあります',
  takenArchived: '「{{name}}」というプロジェクトがアーカイブにあります',
  color: '色',
  archived: 'アーカイブ済み',
  archivedHint: '記録は残り、リンク先の候補には表示されなくなります。',
  total: '合計',
  totalWithShare: '合計 · 自分の負担 {{share}}',
  nothingLinked: 'リンクされた記録はまだありません。',
  showAll: '{{count}}件すべて表示',
  contents: {
    events: 'イベント',
    costs: '支出',
    tasks: 'タスク',
    wishes: 'やりたいこと',
    expiryItems: '賞味期限',
  },
  colors: {
    orange: 'オレンジ',
    red: '赤',
    pink: 'ピンク',
    purple: '紫',
    blue: '青',
    teal: '青緑',
    green: '緑',
    brown: '茶',
  },
};
