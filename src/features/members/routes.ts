import type { Schemas } from '../../api';
import type { FeatureRoutes } from '../../navigation/types';
import { requireMemberAdmin } from './components/requireMemberAdmin';
import { AuditLogScreen } from './screens/AuditLogScreen';
import { InviteMemberScreen } from './screens/InviteMemberScreen';
import { MemberScreen } from './screens/MemberScreen';
import { MembersScreen } from './screens/MembersScreen';
import { SignInSettingsScreen } from './screens/SignInSettingsScreen';
import { TeamEditorScreen } from './screens/TeamEditorScreen';
import { TeamsScreen } from './screens/TeamsScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Members: undefined;
    Member: { memberId: string };
    InviteMember: undefined;
    Teams: undefined;
    TeamEditor: { team?: Schemas['Team'] };
    SignInSettings: undefined;
    AuditLog: undefined;
  }
}

export const membersRoutes: FeatureRoutes = {
  screens: [
    { name: 'Members', component: requireMemberAdmin(MembersScreen), path: 'members' },
    { name: 'Member', component: requireMemberAdmin(MemberScreen) },
    { name: 'InviteMember', component: requireMemberAdmin(InviteMemberScreen) },
    { name: 'Teams', component: requireMemberAdmin(TeamsScreen) },
    { name: 'TeamEditor', component: requireMemberAdmin(TeamEditorScreen) },
    { name: 'SignInSettings', component: requireMemberAdmin(SignInSettingsScreen) },
    { name: 'AuditLog', component: requireMemberAdmin(AuditLogScreen) },
  ],
};
