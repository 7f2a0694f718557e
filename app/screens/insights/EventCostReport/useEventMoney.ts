import type { LifeEvent } from '@domain/entities/event';
import type { Ledger } from '@domain/ledger/table';
import type { Viewer } from '@domain/ledger/viewer';
import { inPaidCurrency, type Total } from '@domain/money/total';
import type { Counting } from '@domain/reports/query';
import { eventTotal } from '@domain/reports/spending';
import { useLedger } from '@hooks/useLedger';
import { useBasis } from '@hooks/useReport';
import { useViewer } from '@hooks/useViewer';

/** What every part of an event's report is made from. */
export type EventMoney = {
  ledger: Ledger;
  viewer: Viewer;
  event: LifeEvent;
  total: Total;
  counting: Required<Counting>;
};

export const useEventMoney = (event: LifeEvent): EventMoney => {
  const ledger = useLedger();
  const viewer = useViewer();
  const basis = useBasis();
  const total = inPaidCurrency(eventTotal(ledger, viewer, event, { basis }));
  const counting = { basis, currency: total.currency };
  return { ledger, viewer, event, total, counting };
};
