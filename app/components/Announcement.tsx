import {
  Children,
  isValidElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { AccessibilityInfo, Platform, type ViewProps } from 'react-native';

import { NavigationContext } from '@react-navigation/native';

type Region = Pick<ViewProps, 'role' | 'aria-live'>;

type AnnouncementProps = {
  /** Said on appearing too, and not only on changing. */
  atOnce: boolean;
  children: ReactNode;
};

/** Phones say nothing for the roles `alert` and `status`, and iOS nothing for `aria-live`. */
export const needsAnnouncing = ({
  role,
  'aria-live': live,
}: Region): boolean =>
  live
    ? Platform.OS === 'ios'
    : Platform.OS !== 'web' && (role === 'alert' || role === 'status');

const wordsIn = (node: ReactNode): string[] =>
  Children.toArray(node).flatMap(child =>
    isValidElement<{ children?: ReactNode }>(child)
      ? wordsIn(child.props.children)
      : String(child),
  );

/** Has the screen reader say its children's text when that changes. It draws nothing. */
export const Announcement = ({
  atOnce,
  children,
}: AnnouncementProps): ReactNode => {
  const navigation = useContext(NavigationContext);
  const text = wordsIn(children).join(' ');
  const said = useRef(atOnce ? '' : text);

  useEffect(() => {
    if (text && text !== said.current && navigation?.isFocused() !== false) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    }
    said.current = text;
  }, [text, navigation]);

  return null;
};
