import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner } from '@components';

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
