import type { Schemas } from '../../api';
import type { FeatureRoutes } from '../../navigation/types';
import { requirePermission } from '../auth/components/requirePermission';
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
    { name: 'Members', component: requirePermission('admin_members', MembersScreen), path: 'members' },
    { name: 'Member', component: requirePermission('admin_members', MemberScreen) },
    { name: 'InviteMember', component: requirePermission('admin_members', InviteMemberScreen) },
    { name: 'Teams', component: requirePermission('admin_members', TeamsScreen) },
    { name: 'TeamEditor', component: requirePermission('admin_members', TeamEditorScreen) },
    { name: 'SignInSettings', component: requirePermission('admin_members', SignInSettingsScreen) },
    { name: 'AuditLog', component: requirePermission('admin_members', AuditLogScreen) },
  ],
};
