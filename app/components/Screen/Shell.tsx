import { letterCount } from '../Text/letterCount';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton/IconButton';
import { Stack } from '../Stack/Stack';
import { Text } from '../Text/Text';
import { Touch } from '../Touch/Touch';
import { styles } from './styles';

export type ShellProps = {
  /** Left out by a part of a tab that brings its own. */
  title?: string;
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
  /** The floating "+". */
  add?: { label: string; onPress: () => void };
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
};

/** About how wide a letter of a title is at full size. */
const LETTER = 17;

/** What every screen sits in: safe areas, the title with its way back, "+" and the keyboard. */
export const Shell = ({
  title,
  actions,
  add,
  footer,
  isList = false,
  children,
}: ShellProps & { isList?: boolean; children: ReactNode }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const canLeave = navigation !== undefined && !isTab;
  const room = useWindowDimensions().width - (actions ? 160 : 80);
  const foot = footer && <Stack style={styles.footer}>{footer}</Stack>;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={styles.column(isTab)}>
        {title !== undefined && (
          <Stack row gap={4} style={styles.head(canLeave)}>
            {canLeave && (
              <IconButton
                icon="arrow-back"
                label={t('common.back')}
                onPress={() => navigation.goBack()}
              />
            )}
            <Stack grow>
              <Text
                variant="title"
                role="heading"
                numberOfLines={2}
                style={letterCount(title) * LETTER > room && styles.longTitle}>
                {title}
              </Text>
            </Stack>
            {actions}
          </Stack>
        )}
        {/* "+" and a list's footer come first, since Tab and screen readers may never reach its end. */}
        <View style={styles.main(isList)}>
          {isList && foot}
          <View style={styles.body}>
            {add && (
              <Touch
                aria-label={add.label}
                onPress={add.onPress}
                style={styles.add}>
                <Icon name="add" size={34} tone="onAccent" />
              </Touch>
            )}
            {children}
          </View>
          {!isList && foot}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
};
