import type { AttentionKind } from '@farm/core/overview/attention';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  FieldList: undefined;
  /** Without `tab` it opens on the inbox. */
  Notifications: { tab: 'inbox' | 'settings' } | undefined;
  Profile: undefined;
};

export const FIELD_TABS = ['satellite', 'analysis', 'weather', 'activities'] as const;

export type FieldTab = (typeof FIELD_TABS)[number];

export type StackParams = {
  SignIn: undefined;
  PasswordSignIn: { contact: string };
  VerifyCode: { contact: string; isPasswordReset: boolean };
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  EditName: { displayName: string };
  /** Without `fieldId` the editor adds a field. */
  FieldEditor: { fieldId: string } | undefined;
  /** Without `tab` it opens on Satellite. */
  FieldDetail: { fieldId: string; tab?: FieldTab };
  ZoneDetail: { fieldId: string; zoneId: string };
  ZoneRoute: { fieldId: string; zoneId: string };
  /** Without `activityId` the form adds an activity. */
  ActivityForm: {
    fieldId: string;
    activityId?: string;
    restoresDraft?: boolean;
    /** Prefills a new activity. */
    irrigation?: { amountMm: number | null };
  };
  ProductionHistory: { fieldId: string };
  NewSeason: { fieldId: string };
  UnsentWork: undefined;
  AlertGroup: { entryKey: string };
  TodayGroup: { kind: AttentionKind };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParams {}
  }
}
