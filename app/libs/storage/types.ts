export type StorageWrite = {
  /** Null removes a key. */
  entries: ReadonlyMap<string, string | null>;
  /** Keys with these prefixes are removed first. */
  clear?: readonly string[];
  /** Writes only while this key still holds this value. */
  fence?: { key: string; value: string | undefined };
};

/** Text by key, kept on the device. */
export type Storage = {
  get(key: string): Promise<string | undefined>;
  list(prefix: string): Promise<Map<string, string>>;
  /** Stores all of a batch or none of it. False when its fence did not hold. */
  write(batch: StorageWrite): Promise<boolean>;
  /** A browser can clear everything while the app is open. The listener hears of it before any call answers. */
  onCleared?(listener: () => void): void;
};
