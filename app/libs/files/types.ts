/** Photos kept on the device, outside the store: files on a phone, blobs in a browser. */
export type Files = {
  write(name: string, dataUri: string): Promise<void>;
  /** The value for a FormData field. */
  read(name: string): Promise<Blob | undefined>;
  /** The source for an Image. */
  uriOf(name: string): Promise<string | undefined>;
  /** Removes every file whose name starts so. */
  remove(prefix: string): Promise<void>;
};
