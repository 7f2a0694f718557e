import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Snackbar } from 'react-native-paper';

import { Announcement, needsAnnouncing } from '../Announcement';
import { Text } from '../Text/Text';
import { Touch } from '../Touch/Touch';
import { styles } from './styles';

export type Notice = {
  key: number;
  text: string;
  action?: {
    label: string;
    onPress: () => void;
    /** Words for several of these in a row, which then share one snackbar and one tap. */
    textForAll?: (count: number) => string;
  };
  count: number;
};

type ToastProps = { notice: Notice; onDismiss: () => void };

const SHAPE = { borderRadius: 20 };

/** Floats above the tab bar and a form's main button, and leaves "+" free. */
export const Toast = ({
  notice: { text, action },
  onDismiss,
}: ToastProps): ReactNode => (
  <View pointerEvents="box-none" style={styles.toastArea}>
    <Snackbar
      visible
      duration={action ? 7000 : 4000}
      onDismiss={onDismiss}
      style={SHAPE}>
      <View style={styles.toast}>
        <Text variant="label" tone="onToast">
          {text}
        </Text>
        {action && (
          <Touch
            testID="toast-action"
            style={styles.toastAction}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}>
            <Text variant="strong" tone="toastAction">
              {action.label}
            </Text>
          </Touch>
        )}
      </View>
    </Snackbar>
    {/* Paper makes a snackbar a live region. */}
    {needsAnnouncing({ 'aria-live': 'polite' }) && (
      <Announcement atOnce>{text}</Announcement>
    )}
  </View>
);
