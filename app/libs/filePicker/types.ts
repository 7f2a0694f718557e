export type PickedFile = {
  name: string;
  /** In bytes, and known before the file is read. */
  size: number;
  read(): Promise<Uint8Array>;
};

/** Lets the user choose files of any type, since banks label their exports loosely. None when they cancel. */
export type PickFiles = () => Promise<PickedFile[]>;
