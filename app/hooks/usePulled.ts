import { useEffect, useEffectEvent } from 'react';

import type { Entity, RecordOf } from '@domain/entities';

import { usePhone } from './usePhone';

type Copy<E extends Entity> = RecordOf<E> | null;

/** Hears of each record that sync changes after the first download. Null stands for absent. */
export const usePulled = <E extends Entity>(
  entity: E,
  listener: (before: Copy<E>, after: Copy<E>) => void,
): void => {
  const { onPulled } = usePhone();
  const hear = useEffectEvent(listener);

  useEffect(
    () =>
      onPulled(({ entity: changed, before, after }) => {
        if (changed === entity) {
          hear(before as Copy<E>, after as Copy<E>);
        }
      }),
    [entity, onPulled],
  );
};
