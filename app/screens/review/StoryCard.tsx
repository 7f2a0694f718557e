import type { ReactNode } from 'react';

import {
  Card,
  Fade,
  Figure,
  Icon,
  type IconName,
  Stack,
  Text,
} from '@components';

type StoryCardProps = {
  icon: IconName;
  title: string;
  figure?: string;
  sentence?: string;
  tone?: 'surface' | 'feature' | 'group';
  onPress?: () => void;
  children?: ReactNode;
};

/** One beat of a review: what it is about, a figure or a sentence, then its detail. */
export const StoryCard = ({
  icon,
  title,
  figure,
  sentence,
  tone = 'surface',
  onPress,
  children,
}: StoryCardProps): ReactNode => {
  const ink = tone === 'surface' ? 'accentText' : 'text';
  return (
    <Fade>
      <Card tone={tone} onPress={onPress}>
        <Stack row>
          <Icon name={icon} size={18} tone={ink} />
          <Stack grow>
            <Text variant="label" tone={ink}>
              {title}
            </Text>
          </Stack>
          {onPress && <Icon name="chevron-forward" size={18} tone={ink} />}
        </Stack>
        {!!figure && <Figure>{figure}</Figure>}
        {!!sentence && (
          <Text variant={figure ? 'strong' : 'heading'}>{sentence}</Text>
        )}
        {children}
      </Card>
    </Fade>
  );
};
