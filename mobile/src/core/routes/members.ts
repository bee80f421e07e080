export type MemberRoutes = {
  MemberProfile: { memberId: string };
  Members: undefined;
  MemberForm: { memberId?: string };
  ProfileForm: undefined;
  /** With `entityId`, lists the changes to that one record. */
  AuditLog: { entityId?: string };
};
