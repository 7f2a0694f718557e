import { useSelector } from 'react-redux';

import type { State } from '@store/core';
import type { Sessions } from '@store/sessions';
import type { SessionState } from '@store/slices/session';

import { usePhone } from './usePhone';

type Status = 'loading' | 'failed' | 'signedOut' | 'signedIn';

type Session = SessionState &
  Pick<Sessions, 'signIn' | 'signOut' | 'deleteAccount' | 'reload'> & {
    status: Status;
  };

const selectStatus = ({ activity, session }: State): Status => {
  if (activity.load !== 'ready') {
    return activity.load;
  }
  return session.userId ? 'signedIn' : 'signedOut';
};

export const useSession = (): Session => {
  const { signIn, signOut, deleteAccount, reload } = usePhone();
  const status = useSelector(selectStatus);
  const session = useSelector((state: State) => state.session);

  return { ...session, status, signIn, signOut, deleteAccount, reload };
};
