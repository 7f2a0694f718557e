import { format } from '@config/format';
import type { Cost } from '@domain/entities/cost';
import { eventOf } from '@domain/ledger/links';
import { lineOf } from '@domain/reports/lines';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

/** `≈ ¥1,944`: a whole foreign cost in the user's currency, if it has a rate. */
export const useConvertedText = (cost: Cost): string | undefined => {
  const ledger = useLedger();
  const { total, currency, approximate } = lineOf(
    ledger,
    cost,
    eventOf(ledger, cost),
    useViewer(),
  );
  return approximate ? `≈ ${format.money(total, currency)}` : undefined;
};
