import { type ReactNode, useMemo } from 'react';

import { OptionSheet } from '@components';
import { resolveCategory } from '@domain/costs/categories';
import { offeredCategories } from '@domain/costs/suggest';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';

type CategorySheetProps = {
  title: string;
  value?: string;
  /** One that is not offered. */
  except?: string;
  onChange: (name: string) => void;
  onClose: () => void;
};

/** A choice among the categories that are not hidden, most used first. */
export const CategorySheet = ({
  value,
  except,
  ...sheet
}: CategorySheetProps): ReactNode => {
  const ledger = useLedger();
  const categories = useCategories();
  const options = useMemo(
    () =>
      offeredCategories(ledger)
        .filter(name => name !== except)
        .map(categories.option),
    [ledger, categories, except],
  );
  const key = value === undefined ? null : resolveCategory(ledger, value);
  const chosen = options.find(
    option => resolveCategory(ledger, option.value) === key,
  );
  return <OptionSheet {...sheet} options={options} value={chosen?.value} />;
};
