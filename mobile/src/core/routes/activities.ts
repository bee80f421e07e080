export type ActivityRoutes = {
  ActivityDetail: { activityId: string };
  /** Edits `activityId`, duplicates `sourceActivityId`, or else creates an activity. */
  ActivityForm: { activityId?: string; sourceActivityId?: string };
  ActivityOrganizers: { activityId: string };
};
