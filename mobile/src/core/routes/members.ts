export type MemberRoutes = {
  MemberProfile: { memberId: string };
};
