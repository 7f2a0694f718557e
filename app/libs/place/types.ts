import type {
  InitialState,
  NavigationContainerRef,
  ParamListBase,
} from '@react-navigation/native';

export type Navigation = Pick<
  NavigationContainerRef<ParamListBase>,
  'addListener' | 'getRootState' | 'goBack'
>;

/** Where in the app the user is, kept across a reload or a new sign-in. */
export type Place = {
  /**
   * What a shortcut asks to add, or the screens that were last open. It answers
   * once, so that a screen which fails is not opened again by Restart.
   */
  take(userId: string): { shortcut?: string; state?: InitialState };
  /** Notes the open screens, and ties a browser's Back to them, until the result is called. */
  keep(userId: string, navigation: Navigation): () => void;
  forget(userId: string): void;
  /** Marks a screen as open in this browser tab, until the result is called or the tab closes. */
  hold(key: string): () => void;
  /** The screens that any tab holds. */
  held(): Promise<(string | undefined)[]>;
};
