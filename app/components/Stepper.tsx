import { Hint } from './Text/Hint';
import type { ReactNode } from 'react';

import { IconButton } from './IconButton/IconButton';
import { Stack } from './Stack/Stack';
import { Text } from './Text/Text';

type Step = { label: string; disabled?: boolean };

type StepperProps = {
  title: string;
  note?: string;
  back: Step;
  forward: Step;
  onStep: (step: -1 | 1) => void;
};

/** Names a day, month or year, between the buttons that lead to its neighbours. */
export const Stepper = ({
  title,
  note,
  back,
  forward,
  onStep,
}: StepperProps): ReactNode => (
  <Stack row gap={0} justify="space-between">
    <IconButton icon="chevron-back" {...back} onPress={() => onStep(-1)} />
    <Stack grow gap={0} aria-live="polite">
      <Text variant="strong" align="center">
        {title}
      </Text>
      <Hint align="center">{note}</Hint>
    </Stack>
    <IconButton icon="chevron-forward" {...forward} onPress={() => onStep(1)} />
  </Stack>
);
