/** What stands between the browser version and an installed, up-to-date app. */
export type Install =
  /** A newer release has been fetched, or the browser offers to install this one. */
  | { step: 'update' | 'offered'; take: () => void }
  /** It is added from the browser's menu, or from Safari's Share. */
  | { step: 'menu' | 'share'; take?: undefined }
  /** A page on plain HTTP can neither be installed nor kept for offline use. */
  | { step: 'insecure'; take?: undefined };

export type UseInstall = () => Install | null;
