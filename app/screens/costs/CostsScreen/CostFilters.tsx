import { type ReactNode, useMemo } from 'react';

import { useTranslation } from 'react-i18next';

import { SelectChip, Stack } from '@components';
import { format } from '@config/format';
import type { CostFilter } from '@domain/costs/list';
import { rankCategories } from '@domain/costs/suggest';
import { monthsWithRecords } from '@domain/ledger/table';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';

import { linkFromKey, linkKey, linkOptions } from '../../links/links';

const monthOption = (value: string) => ({ value, label: format.month(value) });

type CostFiltersProps = {
  value: CostFilter;
  onChange: (filter: CostFilter) => void;
};

export const CostFilters = ({
  value,
  onChange,
}: CostFiltersProps): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const categories = useCategories();

  const options = useMemo(() => {
    const all = { value: null, label: t('common.all') };
    // The chosen month stays, though its last cost is deleted.
    const months = monthsWithRecords(ledger.costs).concat(value.month ?? []);
    const newestFirst = [...new Set(months)].sort().reverse();
    return {
      months: [all, ...newestFirst.map(monthOption)],
      categories: [all, ...rankCategories(ledger).map(categories.option)],
      links: [all, ...linkOptions(ledger, { archivedToo: true })],
    };
  }, [t, ledger, categories, value.month]);

  return (
    <Stack row wrap>
      <SelectChip
        isFilter
        label={t('costs.month')}
        options={options.months}
        value={value.month}
        onChange={month => onChange({ ...value, month })}
      />
      <SelectChip
        isFilter
        label={t('costs.category')}
        options={options.categories}
        value={value.category}
        onChange={category => onChange({ ...value, category })}
      />
      <SelectChip
        isFilter
        label={t('costs.link')}
        options={options.links}
        value={linkKey(ledger, value)}
        onChange={key => onChange({ ...value, ...linkFromKey(key) })}
      />
    </Stack>
  );
};
