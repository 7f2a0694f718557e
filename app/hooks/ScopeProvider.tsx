import { createContext, type ReactNode, useMemo, useState } from 'react';

import type { Period } from '@domain/reports/period';
import type { Counting } from '@domain/reports/query';

/** What the user has chosen for the reports. Whatever is missing has its default. */
export type Choices = Counting & { period?: Period };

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
