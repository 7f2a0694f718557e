import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@components';
import { type GoalReport, lostLinkOf } from '@domain/goals/overview';
import { sumOf } from '@domain/goals/sum';
import { useLedger } from '@hooks/useLedger';

import { RateOffer } from '../../rates/RateOffer';

type GoalNoticesProps = { report: GoalReport };

/** What keeps a goal from counting all that it should, and the way to mend it. */
export const GoalNotices = ({
  report: { goal, state, periods, latest },
}: GoalNoticesProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const loss = state === 'active' && lostLinkOf(ledger, goal);
  const { leftOut } = sumOf(
    latest?.ahead ? [...periods, { ...latest.ahead, value: 0 }] : periods,
  );

  return (
    <>
      {loss && (
        <Banner
          text={t(`goals.lost.${loss}`)}
          action={{
            label: t('goals.lost.choose'),
            onPress: () => navigation.navigate('GoalEditor', { id: goal.id }),
          }}
        />
      )}
      {goal.currency && (
        <RateOffer total={{ currency: goal.currency, leftOut }} />
      )}
    </>
  );
};
