import type { Policy } from './policy';

/** A day that one device finished stays done, whatever another made of it meanwhile. */
export const tasks: Policy<'tasks'> = {
  adjust: task =>
    task.doneAt
      ? { ...task, skipped: false, missed: false, ended: false }
      : task,
};
