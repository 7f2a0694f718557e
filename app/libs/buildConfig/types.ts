export type BuildConfig = {
  /** The server offered at sign-in, or '' when the build names none. */
  defaultServer: string;
  /** Google sign-in is offered only where these are set. */
  googleWebClientId: string;
  googleIosClientId: string;
  appleSignIn: boolean;
};
