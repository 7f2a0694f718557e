import { type ReactNode, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Banner, Button, Screen, Stack, TextField } from '@components';
import type { ScreenProps } from '@routes/types';

import { Viewfinder } from '../Viewfinder/Viewfinder';
import { type Scanning, useScan } from './useScan';

type ScanStatusProps = { scanning: Scanning };

/** What became of the last code. A typed code's refusal shows at its field instead. */
const ScanStatus = ({
  scanning: { state, lookUp, enterProduct },
}: ScanStatusProps): ReactNode => {
  const { t } = useTranslation();

  if (state.step === 'ready') {
    return null;
  }
  if (state.step === 'refused') {
    return (
      !state.isTyped && (
        <Banner isError text={t(`pantry.scan.refusals.${state.reason}`)} />
      )
    );
  }

  const { step, code } = state;
  const isLooking = step === 'looking';

  return (
    <Stack>
      {isLooking ? (
        <Banner
          icon="search-outline"
          text={t('pantry.scan.looking', { code })}
        />
      ) : (
        <Banner
          isError
          text={t(
            step === 'offline'
              ? 'common.needsConnection'
              : 'pantry.scan.failed',
          )}
          action={{
            label: t('common.tryAgain'),
            onPress: () => lookUp(code),
          }}
        />
      )}
      <Button
        icon="add"
        label={t('pantry.scan.enterProduct')}
        onPress={() => enterProduct(code)}
      />
    </Stack>
  );
};

/** Codes are mostly digits. Android's keyboard with a row of them is the one for passwords. */
const KEYPAD =
  Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

export const ScanScreen = (props: ScreenProps<'Scan'>): ReactNode => {
  const { t } = useTranslation();
  const scanning = useScan(props);
  const [text, setText] = useState('');
  const { state, read, reset } = scanning;

  const handleChange = (typed: string): void => {
    setText(typed);
    reset();
  };

  const handleSubmit = (): void => {
    Keyboard.dismiss();
    read({ source: 'typed', text });
  };

  return (
    <Screen
      title={t('pantry.scan.title')}
      footer={
        <>
          <TextField
            label={t('pantry.scan.typeCode')}
            value={text}
            onChange={handleChange}
            error={
              state.step === 'refused' && state.isTyped
                ? t(`pantry.scan.refusals.${state.reason}`)
                : undefined
            }
            keyboardType={KEYPAD}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            onSubmitEditing={handleSubmit}
          />
          <Button
            kind="main"
            label={t('pantry.scan.lookUp')}
            busy={state.step === 'looking'}
            onPress={handleSubmit}
          />
        </>
      }>
      <Viewfinder onScan={read} />
      <ScanStatus scanning={scanning} />
    </Screen>
  );
};
