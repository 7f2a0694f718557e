import type { Japanese } from './types';

export const dataImport: Japanese['dataImport'] = {
  title: '取り込む',
  offer: '過去の支出を取り込む',
  intro: 'これまでの支出を取り込む',
  introHint:
    '銀行、カード、以前のアプリからCSVファイルを書き出して、ここで選んでください。ファイルはこの端末で読み取り、追加する前に内容を確認できます。',
  choose: 'ファイルを選ぶ',
  chooseOther: '別のファイルを選ぶ',
  close: 'プレビューを閉じる',
  reading: '読み取り中…',
  storing: '取り込み中…',
  import: '取り込む',
  importCosts_other: '{{number}}件を取り込む',
  costs_other: '支出{{number}}件',
  records_other: '記録{{number}}件',
  nothing: 'すべての行が対象外です。理由は下で確認できます。',
  stored: '記録に追加しました。',
  seeInsights: '分析を見る',
  byMonth: '月別',
  byYear: '年別',
  onlyIn: '{{currency}}の支出のみ',
  rows: '明細',
  line: '{{line}}行目',
  duplicateOf: '{{day}}の「{{name}}」と同額',
  myShare: '自分の分 {{share}}',
  takeIn: '{{title}}を取り込む',
  leaveOut: '{{title}}を除く',
  asRefunds: 'すべて返金として取り込む',
  groups: {
    cost: '支出',
    duplicate: '記録済み',
    imported: '取り込み済み',
    moneyIn: '入金',
    transfer: '振替',
    pending: '未確定',
    excluded: '集計対象外',
    notACost: '合計・空欄',
    unreadable: '読めない行',
  },
  reasons: {
    cost: 'チェックを外した行は取り込みません。',
    duplicate:
      '同じころに同じ金額の記録や、別のファイルの行があるため、取り込みません。別の支出ならチェックしてください。',
    imported: '二重にならないよう、取り込みません。',
    moneyIn: '取り込みません。チェックした行は返金として取り込みます。',
    transfer: '口座間の移動や精算と書かれているため、取り込みません。',
    pending:
      '確定していないため、取り込みません。確定した分は次のファイルで取り込めます。',
    excluded: '元のアプリで集計の対象外のため、取り込みません。',
    notACost: '合計、残高、日付や金額のない行は取り込みません。',
    unreadable:
      '日付、金額、通貨のいずれかが読めません。列の割り当てを確かめるか、ファイルの該当行を直してください。',
  },
  questions: {
    order: '{{example}} は日と月のどちらが先ですか？',
    dmy: '日が先',
    mdy: '月が先',
    year: 'いちばん新しい行は何年ですか？',
    currency: '金額の通貨は何ですか？',
    me: 'あなたはどの人ですか？',
    spelling: '{{name}}の文字は、どちらが正しいですか？',
    neither:
      'どちらも違うときは、表計算ソフトで「CSV UTF-8」として保存し、もう一度選んでください。',
    choose: '選ぶ',
    why: 'ファイルからは分かりません。答えると支出が表示されます。',
  },
  columns: {
    show: '列を変更',
    hide: '列を隠す',
    nth: '{{number}}列目',
    date: '日付',
    amount: '金額',
    out: '出金',
    in: '入金',
    currency: '通貨',
    payee: 'お店',
    memo: 'メモ',
    category: 'カテゴリ',
    sign: '支出の書き方',
    negative: 'マイナス',
    positive: 'プラス',
  },
  problems: {
    tooLarge:
      '{{name}}：一度に取り込めるのは{{megabytes}} MBまでです。期間を短くして書き出してください。',
    tooManyRows:
      '{{name}}：一度に取り込めるのは{{rows}}行までです。期間を短くして書き出してください。',
    notCsv:
      '{{name}}はCSVファイルではありません。CSVで書き出し直すか、表計算ソフトでCSVとして保存してください。',
    noCosts: '{{name}}には、日付と金額のある行がありません。',
  },
  guessedDirection:
    '{{name}}には、どの金額が支出かの記載がありません。プラスの金額が多いため、それを支出としました。',
  reverseDirection: 'マイナスの金額が支出',
  garbled:
    '{{name}}には読めない文字があり、「�」として取り込まれます。表計算ソフトで「CSV UTF-8」として保存し直すと読めます。',
  unopened: 'ファイルを開けませんでした。もう一度選んでください。',
  history: 'この端末での取り込み',
  undo: {
    title: 'この取り込みを取り消しますか？',
    message: '追加した{{added}}を、あとで編集したものも含めて削除します。',
    confirm: '取り消す',
    done: '取り込みを取り消しました。',
    locked_other:
      '取り消しました。精算済みイベントの支出{{number}}件は残ります。',
  },
};
