import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { Fade, Icon, type IconName, Text, Touch } from '@components';

import type { TabParams } from '../types';
import { styles } from './styles';

const ICONS: Record<keyof TabParams, IconName> = {
  Log: 'reader-outline',
  Events: 'calendar-outline',
  Lists: 'list-outline',
  Insights: 'stats-chart-outline',
  Settings: 'settings-outline',
};

/** The active tab grows into an orange pill with its label. */
export const TabBar = ({ state, navigation }: BottomTabBarProps): ReactNode => {
  const { t } = useTranslation();

  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isActive = index === state.index;
          return (
            <Touch
              key={route.key}
              role="tab"
              aria-selected={isActive}
              aria-label={t(`common.tabs.${name}`)}
              onPress={() => navigation.navigate(name, route.params)}
              style={styles.tab(isActive)}>
              <Icon
                name={ICONS[name]}
                size={24}
                tone={isActive ? 'onAccent' : 'text'}
              />
              {isActive && (
                <Fade>
                  <Text
                    variant="label"
                    tone="onAccent"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}>
                    {t(`common.tabs.${name}`)}
                  </Text>
                </Fade>
              )}
            </Touch>
          );
        })}
      </View>
    </View>
  );
};
