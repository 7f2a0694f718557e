import type { ReactNode } from 'react';

import { Card, Fade, Figure, Stack, Text } from '@components';

type HeadlineProps = {
  /** What the figure is of. */
  caption?: string;
  figure?: string;
  /** Follows the figure in smaller type, such as "and €340". */
  aside?: string;
  /** The first one answers the screen's question. Blank ones are left out. */
  lines?: (string | false | null | undefined)[];
  children?: ReactNode;
};

/** The apricot card with which a report begins. */
export const Headline = ({
  caption,
  figure,
  aside,
  lines = [],
  children,
}: HeadlineProps): ReactNode => (
  <Fade>
    <Card tone="feature">
      <Stack gap={2}>
        {!!caption && <Text variant="label">{caption}</Text>}
        {!!figure && (
          <Stack row wrap gap={6} align="baseline">
            <Figure>{figure}</Figure>
            {!!aside && <Text variant="strong">{aside}</Text>}
          </Stack>
        )}
        {lines.map(
          (line, index) =>
            !!line && (
              <Text key={index} variant={index === 0 ? 'strong' : 'body'}>
                {line}
              </Text>
            ),
        )}
      </Stack>
      {children}
    </Card>
  </Fade>
);
