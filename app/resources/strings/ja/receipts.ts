import type { receipts as english } from '../en/receipts';

export const receipts: typeof english = {
  fromPhoto: '写真から入力',
  reading: 'レシートを読み取り中…',
  tryAgain: '再試行',
  openSettings: '設定を開く',
  sources: { camera: '写真を撮る', library: '写真を選ぶ' },
  photo: {
    name: 'レシートの写真',
    open: '写真を拡大',
    remove: '写真を外す',
    loading: '写真を読み込み中',
    offline: '写真の表示には接続が必要です。',
    missing: '撮影した端末から写真がまだ届いていません。',
  },
  status: {
    read: '写真から入力しました。確認して保存してください。',
    noAmount: '合計を読み取れませんでした。金額を入力して保存してください。',
    noDate: '日付を読み取れませんでした。日付を選んで保存してください。',
    nothing:
      '合計と日付を読み取れませんでした。入力するか、鮮明な写真でお試しください。',
    offline:
      '読み取りには接続が必要です。手入力で保存すれば、写真はあとで送信されます。',
    timeout:
      '読み取りが時間内に終わりませんでした。写真を添付したまま手入力できます。',
    failed:
      'レシートを読み取れませんでした。写真を添付したまま手入力できます。',
    limit: '本日のAIの利用上限に達しました。写真を添付したまま手入力できます。',
    full: 'サーバーの写真の保存容量がいっぱいです。管理者にご相談ください。この写真は端末に残り、添付したまま手入力できます。',
    notAnImage: '画像として読み込めません。JPEGかPNGの写真を選んでください。',
    tooLarge: '画像が10 MBを超えています。小さい画像を選んでください。',
    notStored:
      '写真を端末に保存できませんでした。空き容量を増やしてお試しください。',
    cameraDenied:
      'カメラが許可されていません。設定で許可するか、写真を選んでください。',
    noCamera: 'この端末ではカメラを使えません。写真を選んでください。',
  },
  paywall: {
    title: 'プラン',
    plan: 'レシートの写真から支出を入力',
    days: '{{days}}日間',
    noPayment: 'お支払いは発生せず、自動更新もされません。',
    points: {
      reads: {
        title: 'レシートを撮るだけ',
        hint: '合計と日付が自動で入ります',
      },
      confirms: {
        title: '確認してから保存',
        hint: '確認するまで何も保存されません',
      },
      keeps: {
        title: '写真も残ります',
        hint: 'プラン終了後も支出と一緒に見られます',
      },
    },
    rest: 'ほかの機能はすべて、プランなしで使えます。',
    subscribe: '登録する',
    restore: '復元する',
    subscribed: 'プランが有効になりました',
    activeUntil: '{{date}}まで有効',
    endedOn: 'プランは{{date}}に終了しました。支出の記録はそのままです。',
    nothingToRestore: 'このアカウントに復元できるプランはありません。',
    closed:
      'このサーバーでは運営者がプランを付与します。依頼してから「復元する」を押してください。',
    offline: '接続が必要です',
    failed: '完了できませんでした。もう一度お試しください。',
  },
};
