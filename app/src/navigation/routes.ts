import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { AttentionKind } from '@farm/core/overview/attention';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  FieldList: undefined;
  Campaigns: undefined;
  Score: undefined;
  /** Without `tab` it opens on the inbox. */
  Notifications: { tab: 'inbox' | 'settings' } | undefined;
  Profile: undefined;
};

export const FIELD_TABS = ['satellite', 'analysis', 'weather', 'activities', 'price'] as const;

export type FieldTab = (typeof FIELD_TABS)[number];

export type SubmissionSource =
  | { kind: 'preview'; input: { campaignId: string | null; fieldIds: string[] } }
  | { kind: 'frozen'; applicationId: string };

export type StackParams = {
  SignIn: undefined;
  PasswordSignIn: { contact: string };
  VerifyCode: { contact: string; isPasswordReset: boolean };
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  EditProfile: { displayName: string; region: string; isBankCustomer: boolean };
  ChangeContact: { currentContact: string };
  VerifyContact: { contact: string };
  ChangePassword: undefined;
  DownloadData: undefined;
  DeleteAccount: undefined;
  /** Without `fieldId` the editor adds a field. */
  FieldEditor: { fieldId: string } | undefined;
  BoundaryImport: undefined;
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
  SeasonRecord: { fieldId: string; seasonStart: CalendarDate };
  NewSeason: { fieldId: string };
  UnsentWork: undefined;
  AlertGroup: { entryKey: string };
  TodayGroup: { kind: AttentionKind };
  CampaignDetail: { campaignId: string };
  /** `campaignId` is null for no campaign. With `draftId` the form continues that draft. */
  LoanApplication: { campaignId: string | null; draftId?: string };
  MyApplications: undefined;
  ApplicationDetail: { applicationId: string };
  Submission: { source: SubmissionSource };
  SubmissionSeason: { source: SubmissionSource; fieldId: string; seasonStart: CalendarDate };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParams {}
  }
}
