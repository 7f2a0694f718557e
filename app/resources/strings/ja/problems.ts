import { MIN_PASSWORD_LENGTH } from '@domain/accounts/credentials';
import { LIMITS } from '@domain/limits';

import type { Japanese } from './types';

export const problems: Japanese['problems'] = {
  required: '入力してください',
  invalid: 'この値は使えません',
  tooLong: '{{limit}}文字以内で入力してください',
  tooMany: '{{limit}}件までです',
  tooSmall: '{{limit}}以上で入力してください',
  tooLarge: '{{limit}}以下で入力してください',
  badId: 'UUIDを指定してください',
  badDate: '2027-01-31 のように、実在する日付を入力してください',
  badDateTime: '日付と時刻を正しく入力してください',
  badTime: '08:30 のように時刻を入力してください',
  dateOutOfRange: `日付は${LIMITS.firstYear}年から${LIMITS.lastYear}年までです`,
  badCurrency: '3文字の通貨コード（ISO 4217）を指定してください',
  amountNotWhole: '金額は最小単位の整数で指定してください',
  amountNotPositive: '金額は0より大きくしてください',
  amountTooLarge: '金額は最小単位で99,999,999までです',
  rateNotPositive: 'レートは0より大きい値にしてください',
  sameCurrency: '異なる2つの通貨を選んでください',
  percentInvalid: '割合は0〜100、小数点以下2桁までで入力してください',
  splitsNot100: '割合の合計を100%にしてください',
  splitsNotAmount: '負担額の合計を支出の金額と同じにしてください',
  splitsMixed: '均等・割合・金額のどれか1つの方法で分けてください',
  personTwice: '同じ人が2回含まれています',
  userOrGuest: 'ユーザーか友人のどちらか一方を指定してください',
  periodIncomplete: '期間の開始日と終了日を選んでください',
  periodTooLong: `期間は${LIMITS.periodYears}年までです`,
  severalPeriods: '按分できる期間は1つだけです',
  endBeforeStart: '終了は開始より前にできません',
  weekdaysRequired: '曜日を1つ以上選んでください',
  monthDayRequired: '1〜31の日を選んでください',
  badEmail: 'you@example.com のようにメールアドレスを入力してください',
  passwordTooShort: `${MIN_PASSWORD_LENGTH}文字以上で入力してください`,
  badCheckDigit:
    'チェックデジットが正しくありません。パッケージのコードを確認してください。',
  codeLength:
    '桁数が種類と合いません。EAN-13は13桁、EAN-8は8桁、UPCは12桁か8桁です。',
  forbidden: '変更できるのは作成した人だけです',
  settled: 'イベントが精算済みのため、イベントと支出はロックされています',
  balancesChanged: '確認した後に残高が変わりました',
  recordsFull:
    '記録がサーバーの容量の上限に達しました。不要な記録を削除するか、管理者に上限の引き上げを依頼してください',
  notPartner: '指定できるのは自分とパートナーだけです',
  unlinked: '連携を解除する前のイベントは、もう一度共有することはできません',
  household: '家計は、連携している間は共有されたままです',
  estimateChanged:
    '承認が届く前に見積もりが変わりました。もう一度確認してください',
  partnerApproves: '提案を承認・却下できるのはパートナーだけです',
};
