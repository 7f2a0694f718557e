import {
  createContext,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from 'react';

import { DoubleTapShield } from '../Touch/DoubleTapShield';
import { Confirm, type Question } from './Confirm';
import { type Notice, Toast } from './Toast';

type Feedback = {
  /** Shows a snackbar, with an action such as Undo. */
  notify: (text: string, action?: Notice['action']) => void;
  /** Takes the snackbar away, unless it offers an action. */
  hush: () => void;
  confirm: (question: Question) => Promise<boolean>;
};

type Asked = Question & { answer: (yes: boolean) => void };

const FeedbackContext = createContext<Feedback | null>(null);

export const useFeedback = (): Feedback =>
  useContext(FeedbackContext) as Feedback;

const joined = (shown: Notice | null, next: Notice): Notice => {
  const { action } = next;
  if (!action?.textForAll || shown?.action?.textForAll !== action.textForAll) {
    return next;
  }
  const count = shown.count + 1;
  const onPress = (): void => {
    action.onPress();
    shown.action?.onPress();
  };
  return {
    ...next,
    count,
    text: action.textForAll(count),
    action: { ...action, onPress },
  };
};

type FeedbackProviderProps = { children: ReactNode };

export const FeedbackProvider = ({
  children,
}: FeedbackProviderProps): ReactNode => {
  const [notice, setNotice] = useState<Notice | null>(null);
  const [asked, setAsked] = useState<Asked | null>(null);
  const feedback = useMemo<Feedback>(() => {
    let key = 0;
    return {
      notify: (text, action) => {
        const next = { text, action, key: (key += 1), count: 1 };
        setNotice(shown => joined(shown, next));
      },
      hush: () => setNotice(shown => (shown?.action ? shown : null)),
      confirm: question =>
        new Promise(answer => setAsked({ ...question, answer })),
    };
  }, []);

  const handleAnswer = (yes: boolean): void => {
    setAsked(null);
    asked?.answer(yes);
  };

  return (
    <FeedbackContext value={feedback}>
      {children}
      {notice && (
        <Toast
          key={notice.key}
          notice={notice}
          onDismiss={() =>
            setNotice(shown => (shown === notice ? null : shown))
          }
        />
      )}
      <DoubleTapShield />
      {asked && <Confirm question={asked} onAnswer={handleAnswer} />}
    </FeedbackContext>
  );
};
