import type { Japanese } from './types';

export const partner: Japanese['partner'] = {
  former: '以前のパートナー',
  intro:
    'パートナーとは、やりたいことと、共有を選んだイベントを見せ合えます。それ以外は非公開です。',
  invite: 'パートナーを招待',
  makeCode: 'コードを作成',
  newCode: '別のコードを作成',
  validUntil:
    'パートナーの設定画面でこのコードを入力してください。{{day}} {{time}}まで、1回だけ使えます。',
  join: 'コードを受け取ったら',
  code: 'パートナーのコード',
  link: '連携する',
  linkedWith: '{{name}}と連携中',
  unlink: '連携を解除',
  unlinkFrom: '{{name}}との連携を解除しますか？',
  bothKeep:
    '共有したイベントは、すべての支出の金額とともに、それぞれの非公開の記録として残ります。合計・目標・残高は変わりません。',
  bothLose:
    '相手のメモ・写真・やりたいことは残りません。これらのイベントは、もう一度共有することはできません。',
  theyKeep:
    '{{name}}との連携は解除されます。共有したイベントと支出の金額は、相手の非公開の記録として残ります。あなたは「以前のパートナー」とだけ表示され、メモ・写真・やりたいことは残りません。',
  unsettled: '未精算のイベント：',
  unsettledEvent: '「{{title}}」：{{debts}}',
  noDebt: '貸し借りはありません。',
  wasShared: '以前のパートナーと共有していました',
  debt: {
    unshareTitle: '「{{title}}」の共有をやめますか？',
    unshare: '共有をやめる',
    deleteTitle: '「{{title}}」を削除しますか？',
    delete: 'このまま削除',
    open: 'まだ精算されていません。{{debts}}この貸し借りは表示されなくなります。',
    told: '{{name}}にも通知されます。',
  },
  notices: {
    unlinked: '{{name}}との連携が解除されました。',
    kept: '共有していたイベントは残り、合計も変わりません。',
    withdrawn: '{{name}}が「{{title}}」の共有をやめたか、削除しました。',
    wasOpen: '未精算でした：{{debts}}',
    ownCosts: 'あなたが追加した支出は、記録に残ります。',
    dismiss: '確認しました',
  },
  errors: {
    ownCode: 'これは自分のコードです。パートナーの端末で入力してください。',
    wrongCode: 'このコードの招待はありません。6文字を確認してください。',
    usedCode:
      'このコードは使用済みです。新しいコードを作ってもらってください。',
    expiredCode:
      'このコードは期限切れです。新しいコードを作ってもらってください。',
    alreadyLinked: 'すでにパートナーと連携しています。先に解除してください。',
    inviterLinked: 'このコードを作った人は、すでに別の人と連携しています。',
  },
  household: {
    title: 'ふたりの家計',
    ofMonth: '{{month}}の家計',
    empty: 'ふたりの支出はまだありません',
    emptyHint:
      '食費や家賃など、{{name}}と分け合う支出を＋から記録しましょう。ふたりとも確認でき、月ごとに精算できます。',
    needsPartner:
      '日々の支出を共有するには、設定でパートナーと連携してください。',
  },
  text: {
    share: 'テキストで共有',
    total: '合計：{{amount}}',
    person: '{{name}}：支払い {{paid}}、負担 {{owed}}',
    copied: 'コピーしました。メッセージに貼り付けてください。',
    failed: 'ここからは共有できませんでした。',
  },
  settlement: '精算',
  settle: '精算済みにする',
  unsettle: '精算を取り消す',
  settleHint: '精算済みにすると、これらの支出はロックされます。',
  settledHint: '精算済みです。取り消すまで支出はロックされます。',
  even: '{{currency}}の貸し借りはありません。',
  paidAndOwed: '支払い {{paid}} · 負担 {{owed}}',
  toPay: {
    youPay: '{{to}}に{{amount}}を支払います。',
    paysYou: '{{from}}から{{amount}}を受け取ります。',
    pays: '{{from}}が{{to}}に{{amount}}を支払います。',
  },
  paid: {
    youPay: '{{to}}に{{amount}}を支払いました。',
    paysYou: '{{from}}から{{amount}}を受け取りました。',
    pays: '{{from}}が{{to}}に{{amount}}を支払いました。',
  },
};
