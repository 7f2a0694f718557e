import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { IconButton, Input, Stack, Text } from '@components';
import type { ShareMode } from '@domain/entities/split';
import { usePeople } from '@hooks/usePeople';

import type { ShareRow } from './shareRows';
import { styles } from './styles';

type PersonRowProps = {
  number: number;
  mode: ShareMode | null;
  row: ShareRow;
  /** What the row comes to, where that is not typed. */
  share: string | undefined;
  invalid: boolean;
  onChange: (row: ShareRow) => void;
  onRemove: () => void;
};

/** One person of a split. A friend's name is typed in place. */
export const PersonRow = ({
  number,
  mode,
  row,
  share,
  invalid,
  onChange,
  onRemove,
}: PersonRowProps): ReactNode => {
  const { t } = useTranslation();
  const { nameOf } = usePeople();
  const person = t('costs.person', { number });

  return (
    <Stack row gap={6}>
      <Stack grow>
        {row.userId ? (
          <Text numberOfLines={1} style={styles.name}>
            {nameOf(row.userId)}
          </Text>
        ) : (
          <Input
            aria-label={person}
            placeholder={t('costs.friendName')}
            autoCapitalize="words"
            autoFocus={row.name === ''}
            value={row.name ?? ''}
            onChangeText={name => onChange({ ...row, name })}
          />
        )}
      </Stack>
      {!!share && (
        <Text variant="label" style={styles.sign}>
          {share}
        </Text>
      )}
      {(mode === 'percent' || mode === 'exact') && (
        <Input
          aria-label={t(`costs.${mode}`, { number })}
          inputMode="decimal"
          selectTextOnFocus
          invalid={invalid}
          value={row.typed}
          onChangeText={typed => onChange({ ...row, typed })}
          style={styles[mode]}
        />
      )}
      {mode === 'percent' && (
        <Text aria-hidden style={styles.sign}>
          %
        </Text>
      )}
      <IconButton
        icon="remove-circle-outline"
        tone="muted"
        label={t('common.removeNamed', { name: person })}
        onPress={onRemove}
      />
    </Stack>
  );
};
