import type { ReactNode } from 'react';

import { Input } from '../form/Input/Input';
import { Icon } from '../Icon';
import { Stack } from '../Stack/Stack';
import { Touch } from '../Touch/Touch';
import { styles } from './styles';

type SearchFieldProps = {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
  /** The square button beside the field. */
  filter?: { label: string; isActive: boolean; onPress: () => void };
};

export const SearchField = ({
  label,
  value,
  onChange,
  onFocus,
  filter,
}: SearchFieldProps): ReactNode => (
  <Stack row gap={12}>
    <Stack grow>
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        clearButtonMode="while-editing"
      />
    </Stack>
    {filter && (
      <Touch
        aria-label={filter.label}
        onPress={filter.onPress}
        style={styles.filter(filter.isActive)}>
        <Icon
          name="options-outline"
          tone={filter.isActive ? 'onAccent' : 'text'}
        />
      </Touch>
    )}
  </Stack>
);
