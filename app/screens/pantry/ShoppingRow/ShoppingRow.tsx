import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Icon,
  IconButton,
  Stack,
  Text,
  Touch,
  useFeedback,
} from '@components';
import { localDateTime } from '@domain/dates/days';
import type { ShoppingItem } from '@domain/entities/pantry';
import { itemLabel, toggleBought } from '@domain/pantry/shopping';
import { useRecordActions } from '@hooks/useRecordActions';
import { useRecordWriter } from '@hooks/useRecordWriter';
import { tap } from '@libs/haptics';

import { styles } from './styles';

type ShoppingRowProps = { item: ShoppingItem };

/** The whole row is the checkbox, for a thumb in a shop. */
export const ShoppingRow = ({ item }: ShoppingRowProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notify } = useFeedback();
  const { now } = useRecordWriter();
  const { save } = useRecordActions();
  const { id, name } = item;
  const isBought = item.status === 'bought';
  const label = itemLabel(item);

  const handleToggle = async (): Promise<void> => {
    const toggled = toggleBought(item, localDateTime(now()));
    if (!(await save('shopping-items', toggled))) {
      return;
    }
    tap();
    notify(t(`pantry.shopping.${isBought ? 'unbought' : 'bought'}`, { name }));
  };

  return (
    <Stack row gap={0} style={styles.row}>
      <Touch
        role="checkbox"
        aria-label={label}
        aria-checked={isBought}
        onPress={handleToggle}
        style={styles.check}>
        <Icon
          name={isBought ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          tone={isBought ? 'good' : 'muted'}
        />
        <Stack grow>
          <Text
            variant="strong"
            tone={isBought ? 'muted' : 'text'}
            style={isBought && styles.bought}>
            {label}
          </Text>
        </Stack>
      </Touch>
      {isBought && (
        <Button
          kind="plain"
          label={t('pantry.shopping.addCost')}
          accessibilityLabel={t('pantry.shopping.addCostFor', { name })}
          onPress={() =>
            navigation.navigate('CostEditor', { draft: { note: label } })
          }
        />
      )}
      <IconButton
        icon="create-outline"
        tone="muted"
        label={t('pantry.shopping.edit', { name })}
        onPress={() => navigation.navigate('ShoppingEditor', { id })}
      />
    </Stack>
  );
};
