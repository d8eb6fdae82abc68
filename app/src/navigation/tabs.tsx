import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDraftRecovery } from '../features/activities/activity-draft';
import { FieldListScreen } from '../features/overview/field-list-screen';
import { ProfileScreen } from '../features/profile/profile-screen';
import { Icon, type IconName } from '../ui/icon';
import { typography, useColors } from '../ui/theme';
import type { TabParams } from './routes';

const TAB_BAR_HEIGHT = 64;

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useDraftRecovery();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.signal,
        tabBarInactiveTintColor: colors.onFrame,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.caption,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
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
