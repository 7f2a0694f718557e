import {
  createContext,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from 'react';

import { monthOf } from '@domain/dates/days';
import type { Ledger } from '@domain/ledger/table';
import type { Viewer } from '@domain/ledger/viewer';
import type { Period } from '@domain/reports/period';
import type { Basis, Counting } from '@domain/reports/query';
import { leadingCurrency } from '@domain/reports/spending';

import { useLedger } from './useLedger';
import { useViewer } from './useViewer';

/** What the user has chosen for the reports. Whatever is missing has its default. */
type Choices = Counting & { period?: Period };

type ScopeProviderProps = { children: ReactNode };

export const ScopeContext = createContext<{
  choices: Choices;
  choose: (patch: Choices) => void;
}>({
  choices: {},
  choose: () => {},
});

/** Keeps one range, basis and currency for every report. */
export const ScopeProvider = ({ children }: ScopeProviderProps): ReactNode => {
  const [choices, setChoices] = useState<Choices>({});
  const value = useMemo(
    () => ({
      choices,
      choose: (patch: Choices) =>
        setChoices(before => ({ ...before, ...patch })),
    }),
    [choices],
  );
  return <ScopeContext value={value}>{children}</ScopeContext>;
};

export type Report = {
  ledger: Ledger;
  viewer: Viewer;
  period: Period;
  counting: Required<Counting>;
  choose: (patch: Choices) => void;
};

export const useBasis = (): Basis =>
  useContext(ScopeContext).choices.basis ?? 'mine';

/** What every report is made from. It starts at this month, in the user's currency if any cost is. */
export const useReport = (): Report => {
  const ledger = useLedger();
  const viewer = useViewer();
  const { choices, choose } = useContext(ScopeContext);
  const basis = useBasis();
  return {
    ledger,
    viewer,
    period: choices.period ?? { unit: 'month', anchor: monthOf(viewer.today) },
    counting: {
      basis,
      currency: choices.currency ?? leadingCurrency(ledger, viewer),
    },
    choose,
  };
};
