export type CheckInRoutes = {
  Registrants: { activityId: string };
  ActivityHistory: undefined;
};
