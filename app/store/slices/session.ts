export type SessionState = {
  /** The server and e-mail last used, which the sign-in screen offers again. */
  server: string | null;
  email: string;
  /** Null while signed out. */
  userId: string | null;
  /** The server ended the session, not the user. */
  hasExpired: boolean;
};

export const NO_SESSION: SessionState = {
  server: null,
  email: '',
  userId: null,
  hasExpired: false,
};
