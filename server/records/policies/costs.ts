import type { Cost } from '@domain/entities/cost';
import type { LifeEvent } from '@domain/entities/event';
import { isShared, seesEvent } from '@domain/sharing/events';

import type { Policy, Scene, Write } from './policy';

/** A link to an event that is deleted, or that the cost's owner cannot see, is no link. */
const linkedEvent = (cost: Cost | null, scene: Scene): LifeEvent | null => {
  const event = cost && scene.event(cost.eventId)?.record;
  return event && seesEvent(cost.ownerId, event) ? event : null;
};

const peopleOf = (
  cost: Partial<Cost> | null,
): (string | null | undefined)[] => [
  cost?.payerId,
  ...(cost?.splits ?? []).map(row => row.userId),
];

/** A cost may go on naming a former partner. */
const namesStranger = (
  { after, past }: Write<'costs'>,
  scene: Scene,
): boolean => {
  const known = [scene.userId, scene.partnerId, ...peopleOf(past)];
  return peopleOf(after).some(person => person && !known.includes(person));
};

const isLocked = (write: Write<'costs'>, scene: Scene): boolean =>
  [write.before, write.after].some(cost => {
    const event = linkedEvent(cost, scene);
    if (!event?.settled) {
      return false;
    }
    // A cost that a restore lost is part of a settlement made after it.
    const settledAt = scene.event(event.id)?.history.stamps?.settled ?? 0;
    return !(write.isResent && write.stamp <= settledAt);
  });

export const costs: Policy<'costs'> = {
  complete: cost =>
    'payerId' in cost ? cost : { ...cost, payerId: cost.ownerId },
  isShared: (cost, scene) => {
    const event = linkedEvent(cost, scene);
    return event !== null && isShared(event);
  },
  refuse: (write, scene) => {
    if (isLocked(write, scene)) {
      return 'settled';
    }
    return !write.isResent && namesStranger(write, scene) ? 'notPartner' : null;
  },
  follow: (cost, scene) => {
    const locked = linkedEvent(cost, scene)?.settled ?? false;
    return locked === cost.locked ? cost : { ...cost, locked };
  },
  remains: ['payerId', 'splits'],
};
