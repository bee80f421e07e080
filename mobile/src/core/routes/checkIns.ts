export type CheckInRoutes = {
  Registrants: { activityId: string };
  UnitAttendance: { activityId: string };
  RegistrantMessage: { activityId: string };
  CheckInCode: { activityId: string };
  /** `code` comes from a scanned QR code. */
  SelfCheckIn: { activityId: string; code?: string };
  Certificate: { activityId: string };
  ActivityHistory: undefined;
};
