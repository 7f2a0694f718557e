import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Fade, Icon, Row, Stack, Text } from '@components';
import type { Pattern } from '@domain/patterns/pattern';
import { useCategories } from '@hooks/useCategories';
import { useViewer } from '@hooks/useViewer';

import { chargeAmount, patternWords } from './patternWords';

type PatternCardProps = { pattern: Pattern; isLead?: boolean };

/** A sentence with its evidence, which opens the records behind it. A charge is a row. */
export const PatternCard = ({
  pattern,
  isLead = false,
}: PatternCardProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categories = useCategories();
  const { icon, name, sentence, evidence } = patternWords(
    pattern,
    useViewer(),
    categories,
  );

  const handleOpen = (): void =>
    navigation.navigate('Records', { title: name, query: pattern.query });

  if (pattern.kind === 'charge') {
    const { charge } = pattern;
    return (
      <Row
        icon={icon}
        iconColor={categories.color(charge.latest.category)}
        title={name}
        subtitle={evidence}
        value={chargeAmount(charge, charge.yearly)}
        valueNote={t('review.patterns.aYear')}
        accessibilityLabel={`${sentence} ${evidence}`}
        onPress={handleOpen}
      />
    );
  }
  return (
    <Fade>
      <Card tone={isLead ? 'feature' : 'surface'} onPress={handleOpen}>
        <Stack row gap={12}>
          {!isLead && <Badge icon={icon} />}
          <Stack grow>
            <Text variant={isLead ? 'heading' : 'strong'}>{sentence}</Text>
          </Stack>
          <Icon
            name="chevron-forward"
            size={18}
            tone={isLead ? 'text' : 'muted'}
          />
        </Stack>
        <Text tone={isLead ? 'text' : 'muted'}>{evidence}</Text>
      </Card>
    </Fade>
  );
};
