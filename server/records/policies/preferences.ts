import type { Policy } from './policy';

/** The app files a user's preferences under the user's id, which their partner knows too. */
export const preferences: Policy<'preferences'> = {
  refuse: ({ id }, { userId, isAccount }) =>
    id !== userId && isAccount(id) ? 'forbidden' : null,
};
