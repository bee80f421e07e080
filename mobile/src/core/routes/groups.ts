export type GroupRoutes = {
  GroupDetail: { groupId: string };
  PendingWrites: undefined;
};
