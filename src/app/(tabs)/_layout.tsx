import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/icon';
import { useUnreadAlertCount } from '@/features/alerts/use-alerts';
import { colors } from '@/theme/colors';
import { fontFamilies } from '@/theme/font-families';

const TAB_BAR_HEIGHT = 58;
const MAX_BADGE_COUNT = 99;

function getTabOptions(title: string, icon: IconName) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon name={icon} size={26} color={focused ? 'accent' : 'textMuted'} />
    ),
  };
}

function getBadgeOptions(unreadCount: number) {
  if (unreadCount === 0) return {};
  return {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: `Alerts, ${unreadCount} unread`,
  };
}

export default function TabsLayout() {
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadAlertCount();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.background },
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: fontFamilies.semibold,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 14,
        },
        tabBarItemStyle: { paddingTop: 2 },
        tabBarBadgeStyle: {
          backgroundColor: colors.danger,
          color: colors.textPrimary,
          fontFamily: fontFamilies.bold,
          fontSize: 11,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
      }}
    >
      <Tabs.Screen name="index" options={getTabOptions('Home', 'home')} />
      <Tabs.Screen name="search" options={getTabOptions('Search', 'search')} />
      <Tabs.Screen name="watchlist" options={getTabOptions('Watchlist', 'star')} />
      <Tabs.Screen
        name="alerts"
        options={{ ...getTabOptions('Alerts', 'bell'), ...getBadgeOptions(unreadCount) }}
      />
      <Tabs.Screen name="settings" options={getTabOptions('Settings', 'settings')} />
    </Tabs>
  );
}
