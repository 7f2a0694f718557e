import { Hint } from '../../Text/Hint';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../Icon';
import { IconButton } from '../../IconButton/IconButton';
import { Stack } from '../../Stack/Stack';
import { Text } from '../../Text/Text';
import { Touch } from '../../Touch/Touch';
import type { Mark, Picking } from '../mark';
import { styles } from './styles';

type ReadoutProps<M extends Mark> = Pick<Picking<M>, 'open'> & {
  mark: M | undefined;
  /** Buttons that walk through marks too small for a thumb. */
  steps?: { marks: readonly M[]; pick: (mark: M) => void };
};

/** The picked mark's value, and the way to the records behind it. */
export const Readout = <M extends Mark>({
  mark,
  open,
  steps,
}: ReadoutProps<M>): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!mark) {
    return null;
  }

  const { title, text, detail, query } = mark;
  const action =
    open ??
    (query && {
      label: t('insights.chart.records'),
      onPress: () => navigation.navigate('Records', { title, query }),
    });
  const stepper = (step: -1 | 1): ReactNode => {
    const target = steps?.marks[steps.marks.indexOf(mark) + step];
    return (
      steps && (
        <IconButton
          icon={step < 0 ? 'caret-back' : 'caret-forward'}
          label={t(
            step < 0 ? 'insights.chart.previous' : 'insights.chart.next',
          )}
          tone="muted"
          disabled={!target}
          onPress={() => target && steps.pick(target)}
        />
      )
    );
  };
  const value = (
    <Stack grow gap={0} aria-live="polite">
      <Hint>{title}</Hint>
      <Stack row wrap gap={0}>
        <Text variant="strong" style={styles.figure}>
          {text}
        </Text>
        {action && (
          <Text variant="label" tone="accentText">
            {action.label}
          </Text>
        )}
        {action && !steps && (
          <Icon name="chevron-forward" size={16} tone="accentText" />
        )}
      </Stack>
    </Stack>
  );

  return (
    <View testID={steps && 'steps'} style={styles.readout}>
      <Stack row gap={0}>
        {stepper(-1)}
        {action ? (
          <Touch
            aria-label={`${action.label}: ${title}`}
            onPress={() => action.onPress(mark)}
            style={styles.body(Boolean(steps))}>
            {value}
          </Touch>
        ) : (
          <View style={styles.body(Boolean(steps))}>{value}</View>
        )}
        {stepper(1)}
      </Stack>
      <Hint style={styles.detail(Boolean(steps))}>{detail}</Hint>
    </View>
  );
};
