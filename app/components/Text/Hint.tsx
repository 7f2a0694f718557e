import type { ComponentProps, ReactNode } from 'react';

import { Text } from './Text';

/** Small, quiet words. With none, it takes no room. */
export const Hint = (props: ComponentProps<typeof Text>): ReactNode =>
  !!props.children && <Text variant="caption" tone="muted" {...props} />;
