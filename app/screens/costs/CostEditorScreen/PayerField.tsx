import { type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { ChipsField, type ControlProps, TextField } from '@components';
import { distinctPeople, type Person, personKey } from '@domain/costs/people';
import { usePeople } from '@hooks/usePeople';

type PayerFieldProps = ControlProps<Person> & { known: Person[] };

const NEW_GUEST = 'new';

/** Chooses who paid among those who are known, or takes a friend's name. */
export const PayerField = ({
  value: payer,
  onChange,
  known,
  error,
  ...field
}: PayerFieldProps): ReactNode => {
  const { t } = useTranslation();
  const { nameOfPerson } = usePeople();
  const [isTyping, setIsTyping] = useState(!payer.userId && !payer.name);
  const people = distinctPeople(isTyping ? known : [...known, payer]);

  const handleChoice = (key: string): void => {
    const chosen = people.find(person => personKey(person) === key);
    if (chosen || !isTyping) {
      setIsTyping(!chosen);
      onChange(chosen ?? { userId: null, name: '' });
    }
  };

  return (
    <>
      <ChipsField
        {...field}
        error={isTyping ? undefined : error}
        options={[
          ...people.map(person => ({
            value: personKey(person),
            label: nameOfPerson(person),
          })),
          { value: NEW_GUEST, label: t('costs.aFriend') },
        ]}
        value={isTyping ? NEW_GUEST : personKey(payer)}
        onChange={handleChoice}
      />
      {isTyping && (
        <TextField
          autoFocus
          autoCapitalize="words"
          label={t('costs.payerName')}
          error={error}
          value={payer.name ?? ''}
          onChange={name => onChange({ userId: null, name })}
        />
      )}
    </>
  );
};
