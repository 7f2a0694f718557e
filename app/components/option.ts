import { type ParseKeys, t } from 'i18next';

import type { IconName } from './Icon';

/** One choice of a Segmented, ChipsField or SelectField. */
export type Option<Value> = {
  value: Value;
  label: string;
  icon?: IconName;
  /** Of its icon. */
  color?: string;
  hint?: string;
};

/** Choices named by a group of strings. The compiler asks for a string for each. */
export const optionsOf = <
  const Value extends string,
  const Group extends string,
>(
  values: readonly Value[],
  group: Group & (`${Group}.${Value}` extends ParseKeys ? unknown : never),
): Option<Value>[] =>
  values.map(value => ({ value, label: t(`${group}.${value}` as ParseKeys) }));
