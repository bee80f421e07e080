export type HomeRoutes = {
  PendingTasks: undefined;
};
