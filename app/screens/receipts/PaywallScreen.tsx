import { type ReactNode, useEffect, useState } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  Figure,
  Hint,
  Row,
  Screen,
  Stack,
  Text,
  useFeedback,
} from '@components';
import { format } from '@config/format';
import { localDay } from '@domain/dates/days';
import { useAccount } from '@hooks/useAccount';
import { useBilling } from '@hooks/useBilling';
import type { ScreenProps } from '@routes/types';
import { type ApiError, needsConnection } from '@services/api/errors';
import type { Plan } from '@services/billing';

const POINTS = [
  ['reads', 'camera-outline'],
  ['confirms', 'checkmark-circle-outline'],
  ['keeps', 'image-outline'],
] as const;

type Action = 'purchase' | 'restore';
type Problem = 'offline' | 'closed' | 'failed' | 'nothingToRestore';

const problemOf = (error: ApiError): Problem => {
  if (needsConnection(error)) {
    return 'offline';
  }
  return error.code === 'purchaseClosed' ? 'closed' : 'failed';
};

export const PaywallScreen = ({
  navigation,
}: ScreenProps<'Paywall'>): ReactNode => {
  const { t } = useTranslation();
  const { notify } = useFeedback();
  const billing = useBilling();
  const { subscriptionExpiresAt } = useAccount();
  const [plan, setPlan] = useState<Plan>();
  const [busy, setBusy] = useState<Action>();
  const [problem, setProblem] = useState<Problem>();
  const isActive = billing.isActive();

  useEffect(() => {
    billing.getPlan().then(setPlan, error => setProblem(problemOf(error)));
  }, [billing]);

  const handle = (action: Action) => async (): Promise<void> => {
    setBusy(action);
    setProblem(undefined);
    try {
      await billing[action]();
      if (!billing.isActive()) {
        setProblem(action === 'restore' ? 'nothingToRestore' : 'failed');
      } else if (navigation.isFocused()) {
        notify(t('receipts.paywall.subscribed'));
        navigation.goBack();
      }
    } catch (error) {
      setProblem(problemOf(error as ApiError));
    }
    setBusy(undefined);
  };

  return (
    <Screen
      title={t('receipts.paywall.title')}
      footer={
        !isActive && (
          <>
            {problem && (
              <Banner isError text={t(`receipts.paywall.${problem}`)} />
            )}
            {(['purchase', 'restore'] as const).map(action => (
              <Button
                key={action}
                kind={action === 'purchase' ? 'main' : 'plain'}
                label={t(`receipts.paywall.${action}`)}
                busy={busy === action}
                disabled={Boolean(busy)}
                onPress={handle(action)}
              />
            ))}
          </>
        )
      }>
      <Card tone="feature">
        <Stack gap={4}>
          <Text variant="strong">{t('receipts.paywall.plan')}</Text>
          {plan && (
            <>
              <Figure>{t('receipts.paywall.days', { days: plan.days })}</Figure>
              <Text>{plan.price ?? t('receipts.paywall.noPayment')}</Text>
            </>
          )}
        </Stack>
      </Card>
      {!!subscriptionExpiresAt && (
        <Banner
          icon={isActive ? 'checkmark-circle-outline' : 'time-outline'}
          text={t(`receipts.paywall.${isActive ? 'activeUntil' : 'endedOn'}`, {
            date: format.date(localDay(Date.parse(subscriptionExpiresAt))),
          })}
        />
      )}
      <Stack>
        {POINTS.map(([point, icon]) => (
          <Row
            key={point}
            icon={icon}
            title={t(`receipts.paywall.points.${point}.title`)}
            subtitle={t(`receipts.paywall.points.${point}.hint`)}
          />
        ))}
      </Stack>
      <Hint>{t('receipts.paywall.rest')}</Hint>
    </Screen>
  );
};
