import { type ReactNode, useMemo } from 'react';

import { useTranslation } from 'react-i18next';

import { Hint, Below, Screen, Section, Stack } from '@components';
import { findPatterns } from '@domain/patterns/find';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { NothingYet } from '../NothingYet';
import { PatternCard } from './PatternCard';
import { RepeatOffer } from './RepeatOffer';

/** So many cards fill a phone's screen. */
const IN_SIGHT = 3;

export const PatternsScreen = (): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  const { patterns, hasEnoughData } = useMemo(
    () => findPatterns(ledger, viewer),
    [ledger, viewer],
  );
  const charges = patterns.flatMap(each =>
    each.kind === 'charge' ? [each] : [],
  );
  const others = patterns
    .filter(({ kind }) => kind !== 'charge')
    .map((pattern, index) => <PatternCard key={index} pattern={pattern} />);
  const why = hasEnoughData ? 'none' : 'tooLittle';

  return (
    <Screen title={t('review.patterns.title')}>
      {others.length === 0 && (
        <NothingYet
          icon="bulb-outline"
          title={t(`review.patterns.${why}`)}
          hint={t(`review.patterns.${why}Hint`)}
        />
      )}
      {others.length > 0 && (
        <Stack gap={10}>
          {others.slice(0, IN_SIGHT)}
          <Below>{others.slice(IN_SIGHT)}</Below>
        </Stack>
      )}
      <Below>
        {charges.length > 0 && (
          <Section title={t('review.patterns.charges')}>
            {charges.map(pattern => (
              <Stack key={pattern.charge.key} gap={0}>
                <PatternCard pattern={pattern} />
                <RepeatOffer charge={pattern.charge} />
              </Stack>
            ))}
          </Section>
        )}
        {patterns.length > 0 && <Hint>{t('review.patterns.footnote')}</Hint>}
      </Below>
    </Screen>
  );
};
