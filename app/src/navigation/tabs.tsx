import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDraftRecovery } from '../features/activities/activity-draft';
import { CampaignsScreen } from '../features/loans/campaigns-screen';
import { useUnreadCount } from '../features/notifications/inbox-queries';
import { NotificationsScreen } from '../features/notifications/notifications-screen';
import { usePushTaps } from '../features/notifications/use-push-taps';
import { FieldListScreen } from '../features/overview/field-list-screen';
import { ProfileScreen } from '../features/profile/profile-screen';
import { ScoreScreen } from '../features/score/score-screen';
import { Icon, type IconName } from '../ui/icon';
import { BOTTOM_TABS_HEIGHT, typography, useColors } from '../ui/theme';
import type { TabParams } from './routes';

const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  useDraftRecovery();
  usePushTaps();

  const unreadOptions: BottomTabNavigationOptions = {
    tabBarAccessibilityLabel: t('notifications.unreadTabLabel', { count: unreadCount }),
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarBadgeStyle: [styles.badge, { backgroundColor: colors.signal, color: colors.onSignal }],
  };

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.signal,
        tabBarInactiveTintColor: colors.onFrame,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarItemStyle: styles.item,
        tabBarStyle: {
          height: BOTTOM_TABS_HEIGHT + insets.bottom,
          backgroundColor: colors.frame,
          borderTopWidth: 0,
        },
      }}
    >
      <Tab.Screen
        name="FieldList"
        component={FieldListScreen}
        options={createTabOptions(t('ui.tabs.fields'), 'view-dashboard', 'view-dashboard-outline')}
      />
      <Tab.Screen
        name="Campaigns"
        component={CampaignsScreen}
        options={createTabOptions(t('ui.tabs.campaigns'), 'bank', 'bank-outline')}
      />
      <Tab.Screen
        name="Score"
        component={ScoreScreen}
        options={createTabOptions(t('ui.tabs.score'), 'medal', 'medal-outline')}
      />
      <Tab.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={{
          ...createTabOptions(t('ui.tabs.notifications'), 'bell', 'bell-outline'),
          ...(unreadCount > 0 && unreadOptions),
        }}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(t('ui.tabs.profile'), 'account', 'account-outline')}
      />
    </Tab.Navigator>
  );
}

function createTabOptions(
  title: string,
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    // The default on iOS appends "tab, 1 of 2" in English.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : inactiveIcon}
        color={focused ? 'signal' : 'onFrame'}
        size={26}
      />
    ),
  };
}

const styles = StyleSheet.create({
  // Five Turkish labels fit in 360 dp only condensed, unscaled and without the item's 5 dp padding.
  label: { ...typography.caption, fontFamily: typography.panelTitle.fontFamily, fontSize: 13 },
  item: { marginHorizontal: -5 },
  // Clear of the active icon, which has the same color.
  badge: { fontFamily: typography.label.fontFamily, end: -12 },
});
