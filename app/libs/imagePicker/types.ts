export type PhotoSource = 'camera' | 'library';

export type PickProblem = 'cameraDenied' | 'noCamera' | 'notAnImage';

/** A photo is a data URI, until it is kept as a file. */
export type Picked = { photo: string } | { problem: PickProblem };

export type ImagePicker = {
  /** With one source, there is nothing to ask the user. */
  sources: readonly PhotoSource[];
  /** Null when the user cancels. */
  pick(source: PhotoSource): Promise<Picked | null>;
};

/** Enough for a long receipt's print, at well under a megabyte. */
export const PHOTO = { longestSide: 2400, quality: 0.8 } as const;
