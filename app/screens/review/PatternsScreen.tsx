import { type ReactNode, useDeferredValue } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, Section, Stack, Text } from '@components';

import { PatternCard } from './PatternCard';
import { RepeatOffer } from './RepeatOffer';
import { usePatterns } from './usePatterns';

export const PatternsScreen = (): ReactNode => {
  const { t } = useTranslation();
  // Deferred, so that drawing many charts never holds up a tap.
  const findings = useDeferredValue(usePatterns());
  const patterns = findings?.patterns ?? [];
  const charges = patterns.flatMap(each =>
    each.kind === 'charge' ? [each] : [],
  );
  const others = patterns.filter(({ kind }) => kind !== 'charge');
  const why = findings?.hasEnoughData ? 'none' : 'tooLittle';

  return (
    <Screen title={t('review.patterns.title')}>
      {!findings && (
        <Text role="status" tone="muted">
          {t('review.patterns.looking')}
        </Text>
      )}
      {findings && others.length === 0 && (
        <EmptyState
          icon="bulb-outline"
          title={t(`review.patterns.${why}`)}
          hint={t(`review.patterns.${why}Hint`)}
        />
      )}
      {others.length > 0 && (
        <Stack gap={10}>
          {others.map((pattern, index) => (
            <PatternCard key={index} pattern={pattern} />
          ))}
        </Stack>
      )}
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
      {patterns.length > 0 && (
        <Text variant="caption" tone="muted">
          {t('review.patterns.footnote')}
        </Text>
      )}
    </Screen>
  );
};
