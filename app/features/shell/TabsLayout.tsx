import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/app/components/Icon';
import { useTheme } from '@/app/theme/ThemeProvider';
import { fonts } from '@/app/theme/tokens';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { route: 'index', labelKey: 'tabs.home', icon: 'home' },
  { route: 'archive', labelKey: 'tabs.archive', icon: 'albums' },
  { route: 'rooms', labelKey: 'tabs.rooms', icon: 'people' },
  { route: 'ask', labelKey: 'tabs.ask', icon: 'sparkles' },
  { route: 'settings', labelKey: 'tabs.settings', icon: 'settings' },
] as const;

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
        sceneStyle: { backgroundColor: colors.background },
      }}
    >
      {TABS.map(({ route, labelKey, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'primary' : 'textMuted'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
