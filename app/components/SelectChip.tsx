import { type ReactNode, useState } from 'react';

import { Chip } from './Chip/Chip';
import type { Option } from './option';
import { OptionSheet } from './OptionSheet/OptionSheet';

type SelectChipProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** As a filter it shows its label while the value is null, and lights up otherwise. */
  isFilter?: boolean;
};

/** A chip that opens a list of choices. */
export const SelectChip = <Value,>({
  label,
  isFilter = false,
  ...choice
}: SelectChipProps<Value>): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  const chosen =
    choice.options.find(option => option.value === choice.value)?.label ??
    label;
  return (
    <>
      <Chip
        label={isFilter && choice.value === null ? label : chosen}
        accessibilityLabel={`${label}: ${chosen}`}
        selected={isFilter && choice.value !== null}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          onClose={() => setIsOpen(false)}
          {...choice}
        />
      )}
    </>
  );
};
