import { SignedIn } from './SignedIn';

export type SignedInCode = {
  /** Missing until it has loaded. */
  SignedIn?: typeof SignedIn;
  /** Given when it could not be loaded. */
  retry?: () => void;
};

/** Every screen but sign-in. A phone has them in its bundle; a browser fetches them once they are wanted. */
export const useSignedInCode = (_isWanted: boolean): SignedInCode => ({
  SignedIn,
});
