import { memo, type ReactNode, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Fade, Screen, Section, Stack, Text } from '@components';
import { format } from '@config/format';
import { latestCosts } from '@domain/costs/recent';
import { isBlank } from '@domain/ledger/table';
import { useLedger } from '@hooks/useLedger';
import { useIsDownloaded } from '@hooks/useSyncState';
import { useViewer } from '@hooks/useViewer';

import { SyncBanner } from '../../account/SyncBanner';
import { CostMenu } from '../../costs/CostMenu';
import { CostRow } from '../../costs/CostRow';
import { EarlierCopyOffer } from '../../import/EarlierCopyOffer';
import { ImportOffer } from '../../import/ImportOffer';
import { NothingYet } from '../../NothingYet';
import { ExpiringSoon } from '../../pantry/ExpiringSoon';
import { PartnerNotices } from '../../partner/PartnerNotices';
import { ReviewOffers } from '../../review/LogOffers/ReviewOffers';
import { NotificationBanner } from '../../tasks/NotificationBanner';
import { OnThisDay } from '../../timeline/OnThisDay';
import { RatingQuestion } from '../RatingQuestion';
import { SpendingCard } from '../SpendingCard/SpendingCard';
import { MAIN_TYPES, TypeChooser } from '../TypeChooser/TypeChooser';
import { UsualCosts } from '../UsualCosts';
import { WeekCard } from '../WeekCard/WeekCard';
import { styles } from './styles';
import { TodaysEvents } from './TodaysEvents';

const LATEST = 5;

/** Apart from its screen, so that opening and closing the choice of types leaves it alone. */
const Cards = memo((): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const { today } = useViewer();
  const isDownloaded = useIsDownloaded();
  const costs = latestCosts(ledger.costs, LATEST, today);

  return (
    <>
      <SyncBanner />
      <EarlierCopyOffer />
      <PartnerNotices />
      {isBlank(ledger) ? (
        <NothingYet
          icon="pencil-outline"
          title={t('log.empty')}
          hint={t('log.emptyHint')}>
          {MAIN_TYPES.map(({ name, icon, route }) => (
            <Button
              key={name}
              icon={icon}
              label={t(`log.shortcuts.${name}`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
          {isDownloaded && <ImportOffer />}
        </NothingYet>
      ) : (
        <>
          <Stack gap={10} style={styles.first}>
            <SpendingCard />
            <UsualCosts />
            <RatingQuestion />
            <WeekCard />
          </Stack>
          <NotificationBanner />
          <TodaysEvents />
          <Section
            title={t('log.latestCosts')}
            action={{
              label: t('common.seeAll'),
              accessibilityLabel: t('log.allCosts'),
              onPress: () => navigation.navigate('Costs'),
            }}>
            {costs.map(cost => (
              <Fade key={cost.id}>
                <CostRow
                  showDate
                  cost={cost}
                  trailing={<CostMenu cost={cost} />}
                />
              </Fade>
            ))}
            {costs.length === 0 && (
              <Text tone="muted">{t('log.noCostsSoFar')}</Text>
            )}
          </Section>
          <ExpiringSoon />
          <ReviewOffers />
          <OnThisDay />
        </>
      )}
    </>
  );
});

export const LogScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { today } = useViewer();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Screen
      title={t('common.tabs.Log')}
      actions={
        <Text variant="label" tone="muted" style={styles.today}>
          {format.weekdayDate(today)}
        </Text>
      }
      add={{ label: t('common.add'), onPress: () => setIsChoosing(true) }}>
      <Cards />
      <TypeChooser visible={isChoosing} onClose={() => setIsChoosing(false)} />
    </Screen>
  );
};
