import type { ReactNode } from 'react';

import { Scroller } from '../Scroller';
import { Shell, type ShellProps } from './Shell';
import { styles } from './styles';

type ScreenProps = ShellProps & { scroll?: boolean; children: ReactNode };

/** A page that scrolls, with a gap between its children. */
export const Screen = ({
  scroll = true,
  children,
  ...shell
}: ScreenProps): ReactNode => (
  <Shell {...shell}>
    {scroll ? (
      <Scroller contentContainerStyle={styles.content(Boolean(shell.add))}>
        {children}
      </Scroller>
    ) : (
      children
    )}
  </Shell>
);
