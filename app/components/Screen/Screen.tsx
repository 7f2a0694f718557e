import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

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
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content(Boolean(shell.add))}>
        {children}
      </ScrollView>
    ) : (
      children
    )}
  </Shell>
);
