import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton/IconButton';
import { Overlay } from '../Overlay';
import { Scroller } from '../Scroller';
import { Stack } from '../Stack/Stack';
import { Text } from '../Text/Text';
import { styles } from './styles';

type SheetProps = {
  title: string;
  visible: boolean;
  onClose: () => void;
  /** Off when the children bring their own list. */
  scroll?: boolean;
  children: ReactNode;
};

/** A panel at the foot of the screen. Close it before asking with `confirm`. */
export const Sheet = ({
  title,
  visible,
  onClose,
  scroll = true,
  children,
}: SheetProps): ReactNode => {
  const { t } = useTranslation();
  if (!visible) {
    return null;
  }
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={styles.panel}>
          <Stack row justify="space-between" style={styles.head}>
            <Text variant="heading" role="heading" numberOfLines={2}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </Stack>
          {scroll ? (
            <Scroller contentContainerStyle={styles.content}>
              {children}
            </Scroller>
          ) : (
            children
          )}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
};
