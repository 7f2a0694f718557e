import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner, Button, Stack } from '@components';

import type { Scanning } from './useScan';

type ScanStatusProps = { scanning: Scanning };

/** What became of the last code. A typed code's refusal shows at its field instead. */
export const ScanStatus = ({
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
            label: t('pantry.scan.retry'),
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
