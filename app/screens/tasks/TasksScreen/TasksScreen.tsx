import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Card, Icon, ListHeading, ListScreen, Stack, Text } from '@components';
import type { ScreenProps } from '@routes/types';

import { NothingYet } from '../../NothingYet';
import { NotificationBanner } from '../NotificationBanner';
import { TaskRow } from '../TaskRow/TaskRow';
import { type TaskItem, useTaskItems } from './useTaskItems';

export const TasksScreen = ({
  navigation,
}: ScreenProps<'Tasks'>): ReactNode => {
  const { t } = useTranslation();
  const { items, showMore } = useTaskItems();

  const add = {
    label: t('tasks.add'),
    onPress: () => navigation.navigate('TaskEditor'),
  };

  const renderItem = (item: TaskItem): ReactElement => {
    switch (item.type) {
      case 'task':
        return <TaskRow task={item.task} />;
      case 'heading':
        return (
          <ListHeading
            title={t(`tasks.groups.${item.key}`)}
            value={
              item.key !== 'done' && item.count > 0
                ? t('tasks.left', { count: item.count })
                : undefined
            }
          />
        );
      case 'nothingDue':
        return (
          <Card tone="feature">
            <Stack row gap={12}>
              <Icon name="sunny-outline" size={28} />
              <Text variant="strong">{t('tasks.nothingDue')}</Text>
            </Stack>
          </Card>
        );
    }
  };

  return (
    <ListScreen
      title={t('tasks.title')}
      add={add}
      header={<NotificationBanner />}
      items={items}
      keyOf={item => item.key}
      typeOf={item => item.type}
      renderItem={renderItem}
      onEndReached={showMore}
      empty={
        <NothingYet
          icon="checkmark-done-outline"
          title={t('tasks.empty')}
          hint={t('tasks.emptyHint')}
        />
      }
    />
  );
};
