import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Hint,
  Badge,
  Card,
  Fade,
  Icon,
  Row,
  Stack,
  Text,
  Touch,
} from '@components';
import type { Pattern } from '@domain/patterns/pattern';
import { useCategories } from '@hooks/useCategories';
import { useViewer } from '@hooks/useViewer';

import { PatternChart } from './PatternChart';
import { PaymentBeats } from './PaymentBeats';
import { chargeAmount, patternWords } from './patternWords';

type PatternCardProps = { pattern: Pattern };

/** A sentence, which opens the records behind it, over a drawing of its evidence. */
export const PatternCard = ({ pattern }: PatternCardProps): ReactNode => {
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
    const color = categories.color(charge.latest.category);
    return (
      <Card>
        <Row
          flat
          icon={icon}
          iconColor={color}
          title={name}
          subtitle={evidence}
          value={chargeAmount(charge, charge.yearly)}
          valueNote={t('review.patterns.aYear')}
          accessibilityLabel={`${sentence} ${evidence}`}
          onPress={handleOpen}
        />
        <PaymentBeats charge={charge} color={color} />
      </Card>
    );
  }
  return (
    <Fade>
      <Card>
        <Touch aria-label={`${sentence} ${evidence}`} onPress={handleOpen}>
          <Stack>
            <Stack row gap={12}>
              <Badge icon={icon} />
              <Stack grow>
                <Text variant="heading">{sentence}</Text>
              </Stack>
              <Icon name="chevron-forward" size={18} tone="muted" />
            </Stack>
            <Hint>{evidence}</Hint>
          </Stack>
        </Touch>
        <PatternChart pattern={pattern} name={name} />
      </Card>
    </Fade>
  );
};
