import type { Japanese } from './types';

export const photos: Japanese['photos'] = {
  sources: { camera: '写真を撮る', library: '写真を選ぶ' },
  add: '写真を追加',
  numbered: '写真{{number}}',
  most: '写真は{{limit}}枚までです。追加するには1枚外してください。',
  open: '写真を拡大',
  remove: '写真を外す',
  loading: '写真を読み込み中',
  offline: '写真の表示には接続が必要です。',
  missing: '撮影した端末から写真がまだ届いていません。',
  notAnImage: '画像として読み込めません。JPEGかPNGの写真を選んでください。',
  tooLarge: '画像が10 MBを超えています。小さい画像を選んでください。',
  notStored:
    '写真を端末に保存できませんでした。空き容量を増やしてお試しください。',
  cameraDenied:
    'カメラが許可されていません。設定で許可するか、写真を選んでください。',
  noCamera: 'この端末ではカメラを使えません。写真を選んでください。',
};
