import type { ReactNode } from 'react';
import { FlatList, ScrollView, useWindowDimensions, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Card, Screen, Text } from '@components';
import { WISH_PHASES } from '@domain/entities/wish';
import { allRecords } from '@domain/ledger/table';
import { useLedger } from '@hooks/useLedger';
import type { ScreenProps } from '@routes/types';

import { NothingYet } from '../../NothingYet';
import { Decision } from '../Decision';
import { WishRow } from '../WishRow';
import { styles } from './styles';

export const WishesScreen = ({
  navigation,
}: ScreenProps<'Wishes'>): ReactNode => {
  const { t } = useTranslation();
  const wishes = allRecords(useLedger().wishes);
  const width = Math.min(useWindowDimensions().width - 64, 280);
  const columns = WISH_PHASES.map(phase => ({
    phase,
    wishes: wishes
      .filter(wish => wish.phase === phase)
      .sort((a, b) => (a.id < b.id ? 1 : -1)),
  }));

  return (
    <Screen
      title={t('wishes.title')}
      scroll={wishes.length === 0}
      add={{
        label: t('wishes.add'),
        onPress: () => navigation.navigate('WishEditor'),
      }}>
      {wishes.length === 0 ? (
        <NothingYet
          icon="star-outline"
          title={t('wishes.empty')}
          hint={t('wishes.emptyHint')}
        />
      ) : (
        <ScrollView horizontal contentContainerStyle={styles.board}>
          {columns.map(column => (
            <View
              key={column.phase}
              role="group"
              aria-label={t(`wishes.phases.${column.phase}`)}
              style={styles.column(
                column.wishes.length > 0 ? width : undefined,
              )}>
              <Text variant="strong" role="heading" style={styles.heading}>
                {t(`wishes.phases.${column.phase}`)} · {column.wishes.length}
              </Text>
              <FlatList
                data={column.wishes}
                keyExtractor={wish => wish.id}
                contentContainerStyle={styles.cards}
                renderItem={({ item }) => (
                  <Card style={styles.card}>
                    <WishRow flat wish={item} />
                    <Decision wish={item} />
                  </Card>
                )}
              />
            </View>
          ))}
        </ScrollView>
      )}
    </Screen>
  );
};
