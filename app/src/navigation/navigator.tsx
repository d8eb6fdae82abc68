import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Ref } from 'react';
import { useTheme } from 'react-native-paper';

import { ActivityFormScreen } from '../features/activities/activity-form-screen';
import { PasswordSignInScreen } from '../features/auth/password-sign-in-screen';
import { useSession } from '../features/auth/session-provider';
import { SignInScreen } from '../features/auth/sign-in-screen';
import { VerifyCodeScreen } from '../features/auth/verify-code-screen';
import { FieldEditorScreen } from '../features/fields/field-editor-screen';
import { AlertGroupScreen } from '../features/notifications/alert-group-screen';
import { FieldDetailScreen } from '../features/overview/field-detail-screen';
import { TodayGroupScreen } from '../features/overview/today/today-group-screen';
import { UnsentWorkScreen } from '../features/overview/unsent/unsent-work-screen';
import { EditNameScreen, WelcomeScreen } from '../features/profile/name-screens';
import { useLanguageSync } from '../features/profile/use-language-sync';
import { useProfile } from '../features/profile/use-profile';
import { NewSeasonScreen } from '../features/record/new-season-screen';
import { ProductionHistoryScreen } from '../features/record/production-history-screen';
import { ZoneDetailScreen } from '../features/zones/zone-detail-screen';
import { ZoneRouteScreen } from '../features/zones/zone-route-screen';
import type { StackParams } from './routes';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<StackParams>();

// Every screen draws its own header, through `Screen`.
const screenOptions = { headerShown: false };

export function Navigator({ ref }: { ref?: Ref<NavigationContainerRef<StackParams>> }) {
  const { session } = useSession();
  const { dark } = useTheme();
  return (
    <NavigationContainer ref={ref} theme={dark ? DarkTheme : DefaultTheme}>
      {session ? <SignedInStack /> : <SignedOutStack />}
    </NavigationContainer>
  );
}

function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="PasswordSignIn" component={PasswordSignInScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    </Stack.Navigator>
  );
}

function SignedInStack() {
  const needsName = useProfile().data?.displayName === '';
  useLanguageSync();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {needsName ? (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="EditName" component={EditNameScreen} />
          <Stack.Screen name="FieldDetail" component={FieldDetailScreen} />
          <Stack.Screen name="FieldEditor" component={FieldEditorScreen} />
          <Stack.Screen name="ZoneDetail" component={ZoneDetailScreen} />
          <Stack.Screen name="ZoneRoute" component={ZoneRouteScreen} />
          <Stack.Screen name="ActivityForm" component={ActivityFormScreen} />
          <Stack.Screen name="ProductionHistory" component={ProductionHistoryScreen} />
          <Stack.Screen name="NewSeason" component={NewSeasonScreen} />
          <Stack.Screen name="UnsentWork" component={UnsentWorkScreen} />
          <Stack.Screen name="AlertGroup" component={AlertGroupScreen} />
          <Stack.Screen name="TodayGroup" component={TodayGroupScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
