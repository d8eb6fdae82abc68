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
import { BoundaryImportScreen } from '../features/boundaries/boundary-import-screen';
import { FieldEditorScreen } from '../features/fields/field-editor-screen';
import { ApplicationDetailScreen } from '../features/loans/application-detail-screen';
import { CampaignDetailScreen } from '../features/loans/campaign-detail-screen';
import { LoanApplicationScreen } from '../features/loans/loan-application-screen';
import { MyApplicationsScreen } from '../features/loans/my-applications-screen';
import { SubmissionScreen } from '../features/loans/submission/submission-screen';
import { SubmissionSeasonScreen } from '../features/loans/submission/submission-season-screen';
import { AlertGroupScreen } from '../features/notifications/alert-group-screen';
import { FieldDetailScreen } from '../features/overview/field-detail-screen';
import { TodayGroupScreen } from '../features/overview/today/today-group-screen';
import { UnsentWorkScreen } from '../features/overview/unsent/unsent-work-screen';
import { ChangePasswordScreen } from '../features/profile/change-password-screen';
import { ChangeContactScreen, VerifyContactScreen } from '../features/profile/contact-screens';
import { DeleteAccountScreen } from '../features/profile/delete-account-screen';
import { DownloadDataScreen } from '../features/profile/download-data-screen';
import { EditProfileScreen } from '../features/profile/edit-profile-screen';
import { useLanguageSync } from '../features/profile/use-language-sync';
import { useProfile } from '../features/profile/use-profile';
import { WelcomeScreen } from '../features/profile/welcome-screen';
import { NewSeasonScreen } from '../features/record/new-season-screen';
import { ProductionHistoryScreen } from '../features/record/production-history-screen';
import { SeasonRecordScreen } from '../features/record/season/season-record-screen';
import { ZoneDetailScreen } from '../features/zones/zone-detail-screen';
import { ZoneRouteScreen } from '../features/zones/zone-route-screen';
import type { StackParams } from './routes';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<StackParams>();

const screenOptions = {
  // Every screen draws its own header, through `Screen`.
  headerShown: false,
  // On by default from iOS 26, where a drag on a chart or a map's vertex would close the screen.
  fullScreenGestureEnabled: false,
};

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
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="ChangeContact" component={ChangeContactScreen} />
          <Stack.Screen name="VerifyContact" component={VerifyContactScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="DownloadData" component={DownloadDataScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="FieldDetail" component={FieldDetailScreen} />
          <Stack.Screen name="FieldEditor" component={FieldEditorScreen} />
          <Stack.Screen name="BoundaryImport" component={BoundaryImportScreen} />
          <Stack.Screen name="ZoneDetail" component={ZoneDetailScreen} />
          <Stack.Screen name="ZoneRoute" component={ZoneRouteScreen} />
          <Stack.Screen name="ActivityForm" component={ActivityFormScreen} />
          <Stack.Screen name="ProductionHistory" component={ProductionHistoryScreen} />
          <Stack.Screen name="SeasonRecord" component={SeasonRecordScreen} />
          <Stack.Screen name="NewSeason" component={NewSeasonScreen} />
          <Stack.Screen name="UnsentWork" component={UnsentWorkScreen} />
          <Stack.Screen name="AlertGroup" component={AlertGroupScreen} />
          <Stack.Screen name="TodayGroup" component={TodayGroupScreen} />
          <Stack.Screen name="CampaignDetail" component={CampaignDetailScreen} />
          <Stack.Screen name="LoanApplication" component={LoanApplicationScreen} />
          <Stack.Screen name="MyApplications" component={MyApplicationsScreen} />
          <Stack.Screen name="ApplicationDetail" component={ApplicationDetailScreen} />
          <Stack.Screen name="Submission" component={SubmissionScreen} />
          <Stack.Screen name="SubmissionSeason" component={SubmissionSeasonScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
