import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Sheet, Stack, Text, Touch } from '@components';

import { styles } from './styles';

export const MAIN_TYPES = [
  { name: 'cost', icon: 'wallet-outline', route: 'CostEditor' },
  { name: 'event', icon: 'calendar-outline', route: 'EventEditor' },
  { name: 'task', icon: 'checkmark-circle-outline', route: 'TaskEditor' },
] as const;

const OTHER_TYPES = [
  { name: 'goal', icon: 'flag-outline', route: 'GoalEditor' },
  { name: 'wish', icon: 'star-outline', route: 'WishEditor' },
  { name: 'expiryItem', icon: 'hourglass-outline', route: 'ExpiryEditor' },
  { name: 'shoppingItem', icon: 'cart-outline', route: 'ShoppingEditor' },
] as const;

type EditorRoute = (typeof MAIN_TYPES | typeof OTHER_TYPES)[number]['route'];

type TypeChooserProps = { visible: boolean; onClose: () => void };

/** What "+" opens. The daily three come last, under the thumb, with Cost where "+" was. */
export const TypeChooser = ({
  visible,
  onClose,
}: TypeChooserProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const handleChoice = (route: EditorRoute): void => {
    onClose();
    navigation.navigate(route);
  };

  return (
    <Sheet title={t('log.choose')} visible={visible} onClose={onClose}>
      {OTHER_TYPES.map(({ name, icon, route }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`log.types.${name}`)}
          onPress={() => handleChoice(route)}
        />
      ))}
      <Stack row align="stretch" style={styles.tiles}>
        {[...MAIN_TYPES].reverse().map(({ name, icon, route }) => {
          const tone = name === 'cost' ? 'onAccent' : 'text';
          return (
            <Touch
              key={name}
              onPress={() => handleChoice(route)}
              style={styles.tile(name === 'cost')}>
              <Icon name={icon} size={34} tone={tone} />
              <Text variant="strong" tone={tone} align="center">
                {t(`log.types.${name}`)}
              </Text>
            </Touch>
          );
        })}
      </Stack>
    </Sheet>
  );
};
