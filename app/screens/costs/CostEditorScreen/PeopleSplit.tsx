import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Chip,
  type ControlProps,
  Field,
  Hint,
  IconButton,
  Input,
  Segmented,
  Stack,
  Text,
} from '@components';
import { format } from '@config/format';
import { type Person, personKey } from '@domain/costs/people';
import { sharesOf } from '@domain/costs/shares';
import {
  amountLeft,
  percentLeft,
  SHARE_MODES,
  type ShareMode,
} from '@domain/entities/split';
import { LIMITS } from '@domain/limits';
import { usePeople } from '@hooks/usePeople';

import {
  evenSplit,
  type ShareRow,
  splitsFrom,
  type TypedSplit,
} from './shareRows';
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
const PersonRow = ({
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
    <Stack gap={2}>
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
        {mode === 'equal' && (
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
      {mode === 'percent' && (
        <Hint align="right" style={styles.underPercent}>
          {share}
        </Hint>
      )}
    </Stack>
  );
};

type PeopleSplitProps = ControlProps<TypedSplit> & {
  amount: number | undefined;
  currency: string;
  /** Whom a new split starts with. */
  party: Person[];
  /** Who can be added in one tap. */
  known: Person[];
};

/** An empty name, as opposed to none, marks a row that was just added. */
const NEW_GUEST: Person = { userId: null, name: '' };

export const PeopleSplit = ({
  label,
  hint,
  error,
  value: split,
  onChange,
  party,
  known,
  ...paid
}: PeopleSplitProps): ReactNode => {
  const { t } = useTranslation();
  const { me, nameOfPerson } = usePeople();
  const { mode, rows } = split;
  const { amount, currency } = paid;
  const splits = splitsFrom(split, currency);
  const missing = known.filter(
    person => !rows.some(row => personKey(row) === personKey(person)),
  );

  const mismatch = (): string | undefined => {
    if (mode === 'percent' && percentLeft(splits) !== 0) {
      const total = format.number(100 - percentLeft(splits));
      return t('costs.percentTotal', { total });
    }
    const left = mode === 'exact' && amount ? amountLeft(amount, splits) : 0;
    return left === 0
      ? undefined
      : t(left > 0 ? 'costs.amountLeft' : 'costs.amountOver', {
          amount: format.money(Math.abs(left), currency),
        });
  };
  const shares =
    amount && mode !== 'exact' && !mismatch()
      ? sharesOf({ amount, ownerId: me, splits }, undefined)
      : [];

  const handleMode = (chosen: ShareMode | null): void => {
    const first = party.length > 1 ? party : [...party, NEW_GUEST];
    if (chosen !== mode) {
      onChange(evenSplit(chosen, mode ? rows : first, paid));
    }
  };

  // Parts that nobody has typed over stay even as people come and go.
  const handlePeople = (next: ShareRow[]): void => {
    const isEven = evenSplit(mode, rows, paid).rows.every(
      ({ typed }, at) => typed === rows[at].typed,
    );
    onChange(
      isEven || next.length === 0
        ? evenSplit(next.length > 0 ? mode : null, next, paid)
        : { mode, rows: next },
    );
  };

  const add = (person: Person): void =>
    handlePeople([...rows, { ...person, typed: '' }]);

  return (
    <Field
      label={label}
      error={(error && mode === 'exact' && mismatch()) || error}
      hint={mismatch() ?? hint}>
      <Segmented
        label={label}
        options={[null, ...SHARE_MODES].map(value => ({
          value,
          label: t(`costs.splitModes.${value ?? 'none'}`),
        }))}
        value={mode}
        onChange={handleMode}
      />
      {rows.map((row, index) => (
        <PersonRow
          key={index}
          number={index + 1}
          mode={mode}
          row={row}
          share={shares[index] && format.money(shares[index].amount, currency)}
          invalid={Boolean(error)}
          onChange={changed =>
            onChange({
              mode,
              rows: rows.map(other => (other === row ? changed : other)),
            })
          }
          onRemove={() => handlePeople(rows.filter(other => other !== row))}
        />
      ))}
      {mode && rows.length < LIMITS.splitRows - 1 && (
        <Stack row wrap>
          {missing.map(person => (
            <Chip
              key={personKey(person)}
              icon="add"
              label={nameOfPerson(person)}
              accessibilityLabel={t('costs.addNamed', {
                name: nameOfPerson(person),
              })}
              onPress={() => add(person)}
            />
          ))}
          <Chip
            icon="person-add-outline"
            label={t('costs.addFriend')}
            onPress={() => add(NEW_GUEST)}
          />
        </Stack>
      )}
    </Field>
  );
};
