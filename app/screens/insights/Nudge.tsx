import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, type IconName, Stack, Text } from '@components';

const KINDS = {
  cost: { route: 'CostEditor', icon: 'wallet-outline' },
  event: { route: 'EventEditor', icon: 'calendar-outline' },
  task: { route: 'TaskEditor', icon: 'checkmark-circle-outline' },
} as const satisfies Record<string, { route: string; icon: IconName }>;

type AddButtonProps = { kind: keyof typeof KINDS };

type NudgeProps = AddButtonProps & {
  /** What to log to make the chart useful. */
  text: string;
  /** With a title it fills a page rather than a card. */
  title?: string;
};

export const AddButton = ({ kind }: AddButtonProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon={KINDS[kind].icon}
      label={t(`insights.add.${kind}`)}
      onPress={() => navigation.navigate(KINDS[kind].route)}
    />
  );
};

export const Nudge = ({ kind, text, title }: NudgeProps): ReactNode =>
  title ? (
    <EmptyState icon={KINDS[kind].icon} title={title} hint={text}>
      <AddButton kind={kind} />
    </EmptyState>
  ) : (
    <Stack align="flex-start">
      <Text tone="muted">{text}</Text>
      <AddButton kind={kind} />
    </Stack>
  );
