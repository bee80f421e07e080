export type ActivityRoutes = {
  ActivityDetail: { activityId: string };
};
