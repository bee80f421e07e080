export type GradeRoutes = {
  GradeEditor: { sectionId: string };
  Transcript: undefined;
};
