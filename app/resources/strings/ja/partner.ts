import type { partner as english } from '../en/partner';

export const partner: typeof english = {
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
  youLose: '{{name}}の{{records}}が見えなくなります。',
  theyLose: '{{name}}には、あなたの{{records}}が見えなくなります。',
  unsettled: '未精算のイベント：{{titles}}',
  bothKeep: '自分の記録はそれぞれに残ります。',
  comma: '、',
  lost: {
    events_one: 'イベント{{count}}件',
    events_other: 'イベント{{count}}件',
    costs_one: '支出{{count}}件',
    costs_other: '支出{{count}}件',
    wishes_one: 'やりたいこと{{count}}件',
    wishes_other: 'やりたいこと{{count}}件',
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
  settlement: '精算',
  settle: '精算済みにする',
  unsettle: '精算を取り消す',
  settleHint: '精算済みにすると、このイベントの支出はロックされます。',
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
