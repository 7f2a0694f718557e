import type { install as english } from '../en/install';

export const install: typeof english = {
  title: 'アプリをインストール',
  steps: {
    offered: '専用のアイコンから、接続がなくても開けるようになります。',
    menu: 'ブラウザのメニューで「アプリをインストール」または「ホーム画面に追加」を選びます。専用のアイコンから、接続がなくても開けるようになります。',
    share:
      '「共有」から「ホーム画面に追加」（Macでは「Dockに追加」）を選び、そちらでログインします。追加しないまま1週間開かないと、Safariが未同期の編集を消すことがあります。',
    insecure:
      'このアドレスはhttpsではないため、インストールも、接続なしで開くこともできません。サーバーの管理者にhttpsのアドレスを確認してください。',
    update: '再起動すると使えます。同期待ちの編集は残ります。',
  },
  action: 'インストール',
  updateTitle: '新しいバージョンがあります',
  fetching: 'アプリを準備しています…',
  notFetched:
    'アプリの一部がまだ届いていません。接続してから再起動してください。',
};
