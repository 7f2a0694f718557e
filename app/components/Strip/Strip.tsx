import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { styles } from './styles';

type StripProps = { children: ReactNode };

/** A row that scrolls sideways, out to the edges of the page. */
export const Strip = ({ children }: StripProps): ReactNode => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.strip}
    contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);
