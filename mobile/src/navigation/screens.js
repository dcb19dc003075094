import { AccessRequestScreen } from '../features/accessRequests/screens/AccessRequestScreen';
import { DeleteAccountScreen } from '../features/account/screens/DeleteAccountScreen';
import { PasswordScreen } from '../features/account/screens/PasswordScreen';
import { PrivacyScreen } from '../features/account/screens/PrivacyScreen';
import { ProfilePickerScreen } from '../features/account/screens/ProfilePickerScreen';
import { TeamAnalyticsScreen } from '../features/analytics/screens/TeamAnalyticsScreen';
import { ArmCareScreen } from '../features/armCare/screens/ArmCareScreen';
import { ArmsScreen } from '../features/armCare/screens/ArmsScreen';
import { PasswordSignInScreen } from '../features/auth/screens/PasswordSignInScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { VerifyCodeScreen } from '../features/auth/screens/VerifyCodeScreen';
import { DrillCatalogScreen } from '../features/drills/screens/DrillCatalogScreen';
import { DrillDetailScreen } from '../features/drills/screens/DrillDetailScreen';
import { DrillFormScreen } from '../features/drills/screens/DrillFormScreen';
import { EquipmentScreen } from '../features/equipment/screens/EquipmentScreen';
import { GoalDetailScreen } from '../features/goals/screens/GoalDetailScreen';
import { GoalFormScreen } from '../features/goals/screens/GoalFormScreen';
import { AcceptInviteScreen } from '../features/invites/screens/AcceptInviteScreen';
import { EnterCodeScreen } from '../features/invites/screens/EnterCodeScreen';
import { InviteDetailScreen } from '../features/invites/screens/InviteDetailScreen';
import { InviteFormScreen } from '../features/invites/screens/InviteFormScreen';
import { MediaViewerScreen } from '../features/media/screens/MediaViewerScreen';
import { NotificationSettingsScreen } from '../features/notifications/screens/NotificationSettingsScreen';
import { NotificationsScreen } from '../features/notifications/screens/NotificationsScreen';
import { PairedDevicesScreen } from '../features/pairing/screens/PairedDevicesScreen';
import { PlanDetailScreen } from '../features/plans/screens/PlanDetailScreen';
import { PlanFormScreen } from '../features/plans/screens/PlanFormScreen';
import { PlanListScreen } from '../features/plans/screens/PlanListScreen';
import { MetricHistoryScreen } from '../features/players/screens/MetricHistoryScreen';
import { PlayerProfileScreen } from '../features/players/screens/PlayerProfileScreen';
import { PlayerSessionsScreen } from '../features/players/screens/PlayerSessionsScreen';
import { ReportsScreen } from '../features/reports/screens/ReportsScreen';
import { isCoachRole } from '../features/roster/members';
import { AddPlayerScreen } from '../features/roster/screens/AddPlayerScreen';
import { EditMemberScreen } from '../features/roster/screens/EditMemberScreen';
import { MemberDetailScreen } from '../features/roster/screens/MemberDetailScreen';
import { RemovedMembersScreen } from '../features/roster/screens/RemovedMembersScreen';
import { RosterScreen } from '../features/roster/screens/RosterScreen';
import { RosterImportScreen } from '../features/rosterImport/screens/RosterImportScreen';
import { RosterPreviewScreen } from '../features/rosterImport/screens/RosterPreviewScreen';
import { EditSessionScreen } from '../features/sessions/screens/EditSessionScreen';
import { SessionDetailScreen } from '../features/sessions/screens/SessionDetailScreen';
import { TeamSettingsScreen } from '../features/team/screens/TeamSettingsScreen';
import { TabNavigator } from './TabNavigator';

export const SIGNED_OUT_SCREENS = {
  SignIn: SignInScreen,
  VerifyCode: VerifyCodeScreen,
  PasswordSignIn: PasswordSignInScreen,
  EnterCode: EnterCodeScreen,
  AccessRequest: AccessRequestScreen,
};

const ACCOUNT_SCREENS = {
  EnterCode: EnterCodeScreen,
  AcceptInvite: AcceptInviteScreen,
  DeleteAccount: DeleteAccountScreen,
};

export const PROFILE_PICKER_SCREENS = { ProfilePicker: ProfilePickerScreen, ...ACCOUNT_SCREENS };

const MEMBER_SCREENS = {
  Tabs: TabNavigator,
  ...ACCOUNT_SCREENS,
  ArmCare: ArmCareScreen,
  EditMember: EditMemberScreen,
  Equipment: EquipmentScreen,
  GoalDetail: GoalDetailScreen,
  MediaViewer: MediaViewerScreen,
  MetricHistory: MetricHistoryScreen,
  NotificationSettings: NotificationSettingsScreen,
  Notifications: NotificationsScreen,
  PairedDevices: PairedDevicesScreen,
  Password: PasswordScreen,
  PlanDetail: PlanDetailScreen,
  Plans: PlanListScreen,
  PlayerProfile: PlayerProfileScreen,
  PlayerSessions: PlayerSessionsScreen,
  Privacy: PrivacyScreen,
  SessionDetail: SessionDetailScreen,
};

const LOGGING_SCREENS = {
  DrillCatalog: DrillCatalogScreen,
  DrillDetail: DrillDetailScreen,
  EditSession: EditSessionScreen,
};

const COACH_SCREENS = {
  AddPlayer: AddPlayerScreen,
  Arms: ArmsScreen,
  DrillForm: DrillFormScreen,
  GoalForm: GoalFormScreen,
  InviteDetail: InviteDetailScreen,
  InviteForm: InviteFormScreen,
  MemberDetail: MemberDetailScreen,
  PlanForm: PlanFormScreen,
  RemovedMembers: RemovedMembersScreen,
  Reports: ReportsScreen,
  Roster: RosterScreen,
  RosterImport: RosterImportScreen,
  RosterPreview: RosterPreviewScreen,
  TeamAnalytics: TeamAnalyticsScreen,
};

export function getMemberScreens(role) {
  return {
    ...MEMBER_SCREENS,
    ...(role !== 'parent' && LOGGING_SCREENS),
    ...(isCoachRole(role) && COACH_SCREENS),
    ...(role === 'admin' && { TeamSettings: TeamSettingsScreen }),
  };
}
