import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner/Banner';
import { Button } from '../Button/Button';
import { useFeedback } from '../Feedback/Feedback';
import { RevealContext } from '../form/reveal';
import { IconButton } from '../IconButton/IconButton';
import { Scroller } from '../Scroller';
import { Stack } from '../Stack/Stack';
import { Shell } from './Shell';
import { styles } from './styles';

type FormScreenProps = {
  title: string;
  /** What `useEditor` returns. */
  editor: {
    submit: () => void;
    remove?: () => void;
    attempts: number;
    error?: string;
  };
  saveLabel?: string;
  /** A lesser way to save, beside the main one. */
  otherSave?: { label: string; onPress: () => void };
  actions?: ReactNode;
  children: ReactNode;
};

/** A form with Save at its foot. It scrolls to the first field that was refused. */
export const FormScreen = ({
  title,
  editor,
  saveLabel,
  otherSave,
  actions,
  children,
}: FormScreenProps): ReactNode => {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const { hush } = useFeedback();
  useEffect(hush, [hush]);
  const { attempts } = editor;
  const reveal = useMemo(() => {
    let isRevealed = attempts === 0;
    return (field: View | null): void => {
      if (!isRevealed && field && content.current) {
        isRevealed = true;
        field.measureLayout(content.current, (_, y) =>
          scroller.current?.scrollTo({ y: Math.max(0, y - 24) }),
        );
      }
    };
  }, [attempts]);

  return (
    <Shell
      title={title}
      actions={
        <>
          {actions}
          {editor.remove && (
            <IconButton
              icon="trash-outline"
              label={t('common.delete')}
              onPress={editor.remove}
            />
          )}
        </>
      }
      footer={
        <>
          {!!editor.error && <Banner isError text={editor.error} />}
          <Stack row gap={12}>
            {otherSave && (
              <View style={styles.otherSave}>
                <Button kind="plain" {...otherSave} />
              </View>
            )}
            <Stack grow>
              <Button
                kind="main"
                label={saveLabel ?? t('common.save')}
                onPress={editor.submit}
              />
            </Stack>
          </Stack>
        </>
      }>
      <Scroller ref={scroller}>
        <View ref={content} testID="editor" style={styles.content(false)}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </Scroller>
    </Shell>
  );
};
