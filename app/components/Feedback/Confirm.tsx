import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Button } from '../Button/Button';
import { Overlay } from '../Overlay';
import { Stack } from '../Stack/Stack';
import { Text } from '../Text/Text';
import { styles } from './styles';

export type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};

type ConfirmProps = { question: Question; onAnswer: (yes: boolean) => void };

/** An Overlay rather than Paper's Dialog, which does not hold the keyboard's focus. */
export const Confirm = ({ question, onAnswer }: ConfirmProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <Overlay label={question.title} onClose={() => onAnswer(false)}>
      <View style={styles.scrim}>
        <Stack gap={12} style={styles.dialog}>
          <Text variant="heading" role="heading">
            {question.title}
          </Text>
          {!!question.message && (
            <ScrollView>
              <Text tone="muted">{question.message}</Text>
            </ScrollView>
          )}
          <Stack row wrap gap={16} justify="flex-end">
            <Button
              kind="plain"
              label={question.cancelLabel ?? t('common.cancel')}
              onPress={() => onAnswer(false)}
            />
            <Button
              kind={question.danger ? 'danger' : 'accent'}
              label={question.confirmLabel}
              onPress={() => onAnswer(true)}
            />
          </Stack>
        </Stack>
      </View>
    </Overlay>
  );
};
