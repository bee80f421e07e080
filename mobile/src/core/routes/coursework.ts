export type CourseworkRoutes = {
  AssignmentDetail: { sectionId: string; assignmentId: string };
  AssignmentForm: { sectionId: string; assignmentId?: string };
  Submission: { sectionId: string; assignmentId: string; studentId: string };
  AttendanceSession: { sectionId: string; sessionId: string };
  AttendanceReport: { sectionId: string };
};
