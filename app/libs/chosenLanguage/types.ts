/** The language that the user chose on this device. It is read before anything is drawn, so it cannot wait for storage. */
export type ChosenLanguage = {
  get(): string | undefined;
  /** An empty text follows the device again. */
  set(language: string): void;
};
