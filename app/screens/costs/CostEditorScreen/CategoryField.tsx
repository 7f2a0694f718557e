import { type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Chip, ChipsField, type ControlProps } from '@components';
import { resolveCategory } from '@domain/costs/categories';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';

import { CategorySheet } from '../../categories/CategorySheet';
import { NewCategorySheet } from './NewCategorySheet';

const FOLDED = 4;
/** With more than this, "More" opens a list that can be searched. */
const MOST_CHIPS = 18;

type CategoryFieldProps = ControlProps<string> & {
  /** Those to offer, most used first. */
  ranked: string[];
};

export const CategoryField = ({
  ranked,
  value,
  onChange,
  ...field
}: CategoryFieldProps): ReactNode => {
  const { t } = useTranslation();
  const categories = useCategories();
  const ledger = useLedger();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const isLong = ranked.length > MOST_CHIPS;
  const offered =
    isUnfolded && !isLong
      ? [
          ...ranked,
          ...categories.all.filter(name => !categories.isHidden(name)),
        ]
      : ranked.slice(0, FOLDED);
  // One chip for each category. The chosen one keeps the name that the cost holds.
  const shown = new Map(
    [...offered, value].map(name => [resolveCategory(ledger, name), name]),
  );

  return (
    <ChipsField
      {...field}
      options={[...shown.values()].map(categories.option)}
      value={value}
      onChange={onChange}>
      {(isLong || !isUnfolded) && (
        <Chip
          label={t('costs.more')}
          accessibilityLabel={t('costs.moreCategories')}
          trailingIcon="chevron-down"
          onPress={() => setIsUnfolded(true)}
        />
      )}
      {(isLong || isUnfolded) && (
        <Chip
          icon="add"
          label={t('costs.newCategory')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isLong && isUnfolded && (
        <CategorySheet
          title={t('costs.category')}
          value={value}
          onChange={onChange}
          onClose={() => setIsUnfolded(false)}
        />
      )}
      {isAdding && (
        <NewCategorySheet
          onAdded={onChange}
          onClose={() => setIsAdding(false)}
        />
      )}
    </ChipsField>
  );
};
