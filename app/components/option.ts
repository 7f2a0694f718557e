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
