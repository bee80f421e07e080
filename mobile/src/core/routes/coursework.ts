export type CourseworkRoutes = {
  AssignmentDetail: { sectionId: string; assignmentId: string };
};
