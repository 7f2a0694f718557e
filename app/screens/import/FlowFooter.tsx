import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@components';

import { Progress } from './Progress/Progress';
import type { ImportFlow } from './useImportFlow';

type FlowFooterProps = { flow: ImportFlow; children: ReactNode };

/** The main button, under any error. A progress bar takes its place while something is under way. */
export const FlowFooter = ({
  flow: { busy, error, cancel },
  children,
}: FlowFooterProps): ReactNode => {
  const { t } = useTranslation();
  return busy ? (
    <Progress
      label={t(`dataImport.${busy.step}`)}
      share={busy.share}
      onCancel={cancel}
    />
  ) : (
    <>
      {!!error && <Banner isError text={error} />}
      {children}
    </>
  );
};

type PreviewFooterProps = {
  flow: ImportFlow;
  /** Of reading the files. Null once they are read. */
  progress: number | null;
  /** Without it, the button chooses other files. */
  action: false | { label: string; disabled?: boolean; onPress: () => void };
};

export const PreviewFooter = ({
  flow,
  progress,
  action,
}: PreviewFooterProps): ReactNode => {
  const { t } = useTranslation();
  const choose = { label: t('dataImport.chooseOther'), onPress: flow.choose };

  return progress === null ? (
    <FlowFooter flow={flow}>
      <Button kind="main" {...(action || choose)} />
    </FlowFooter>
  ) : (
    <Progress
      label={t('dataImport.reading')}
      share={progress}
      onCancel={flow.close}
    />
  );
};
