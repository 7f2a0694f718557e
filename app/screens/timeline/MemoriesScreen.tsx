import { type ReactNode, useMemo } from 'react';

import { useTranslation } from 'react-i18next';

import { ListScreen } from '@components';
import { onThisDay } from '@domain/timeline/onThisDay';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { NothingYet } from '../NothingYet';
import { rowsOf } from './TimelineRow/rows';
import { TimelineRow } from './TimelineRow/TimelineRow';

/** Today's date in every earlier year. */
export const MemoriesScreen = (): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  const rows = useMemo(
    () => rowsOf(onThisDay(ledger, viewer)),
    [ledger, viewer],
  );

  return (
    <ListScreen
      title={t('timeline.onThisDay')}
      items={rows}
      keyOf={row => `${row.day} ${row.key}`}
      typeOf={row => row.type}
      renderItem={row => <TimelineRow row={row} />}
      empty={
        <NothingYet icon="time-outline" title={t('timeline.noMemories')} />
      }
    />
  );
};
