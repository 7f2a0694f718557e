import type { LifeEvent } from '../entities/event';
import { foldLabel } from '../fold';

/** What is wrong with each detail's name, if anything. An empty row is dropped, so it is not wrong. */
export const detailProblems = (
  details: LifeEvent['dimensions'],
): ('unnamed' | 'repeated' | null)[] => {
  const names = details.map(({ key }) => foldLabel(key));
  return names.map((name, index) => {
    if (!name) {
      return details[index].value.trim() ? 'unnamed' : null;
    }
    return names.indexOf(name) < index ? 'repeated' : null;
  });
};
