import { useEffect, useEffectEvent } from 'react';

import type { Entity, RecordOf } from '@domain/entities';
import type { Ledger } from '@domain/ledger/table';

import { usePhone } from './usePhone';

type Copy<E extends Entity> = RecordOf<E> | null;

/** Hears of each record that sync changes after the first download. Null stands for absent. */
export const usePulled = <E extends Entity>(
  entity: E,
  listener: (before: Copy<E>, after: Copy<E>, earlier: Ledger) => void,
): void => {
  const { onPulled } = usePhone();
  const hear = useEffectEvent(listener);

  useEffect(
    () =>
      onPulled(({ entity: changed, before, after, earlier }) => {
        if (changed === entity) {
          hear(before as Copy<E>, after as Copy<E>, earlier);
        }
      }),
    [entity, onPulled],
  );
};
