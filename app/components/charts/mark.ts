import { useState } from 'react';

import type { Query } from '@domain/reports/query';

/** Something in a chart that can be tapped. It is read out as "January 2027, ¥2,200". */
export type Mark = {
  key: string;
  title: string;
  text: string;
  /** Spells out what only colour shows, such as the layers of a bar. */
  detail?: string;
  /** The records behind it. A mark without any has none. */
  query?: Query;
};

/** What a chart does with the mark that is picked. */
export type Picking<M extends Mark> = {
  /** The mark that is picked until the user picks another. */
  initialKey?: string;
  /** Replaces the link to a mark's records. */
  open?: { label: string; onPress: (mark: M) => void };
};

export const labelOf = ({
  title,
  text,
}: Pick<Mark, 'title' | 'text'>): string => `${title}, ${text}`;

/** The picked mark. A new `initialKey` starts afresh. */
export const usePicked = <M extends Mark>(
  marks: readonly M[],
  initialKey: string | undefined,
): [M | undefined, (mark: M) => void] => {
  const [choice, setChoice] = useState<{ key: string; over?: string }>();
  const chosen = choice?.over === initialKey ? choice?.key : undefined;
  return [
    marks.find(({ key }) => key === chosen) ??
      marks.find(({ key }) => key === initialKey),
    ({ key }) => setChoice({ key, over: initialKey }),
  ];
};
