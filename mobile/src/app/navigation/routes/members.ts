import type { MemberRoutes } from '@core/routes/members';
import { AuditLogScreen } from '@presentation/screens/audit/AuditLogScreen';
import { MemberFormScreen } from '@presentation/screens/members/MemberFormScreen';
import { MemberProfileScreen } from '@presentation/screens/members/MemberProfileScreen';
import { MembersScreen } from '@presentation/screens/members/MembersScreen';
import { ProfileFormScreen } from '@presentation/screens/profile/ProfileFormScreen';
import type { RouteDefinitions } from './routeDefinition';

export const memberRoutes: RouteDefinitions<MemberRoutes> = {
  MemberProfile: { component: MemberProfileScreen, path: 'members/:memberId' },
  Members: { component: MembersScreen, path: 'admin/members', isAdminOnly: true },
  MemberForm: { component: MemberFormScreen, path: 'admin/members/form', isAdminOnly: true },
  ProfileForm: { component: ProfileFormScreen, path: 'profile/form' },
  AuditLog: { component: AuditLogScreen, path: 'admin/audit-log', isAdminOnly: true },
};
