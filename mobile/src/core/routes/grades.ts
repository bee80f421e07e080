export type GradeRoutes = {
  GradeComponents: { sectionId: string };
  GradeEditor: { sectionId: string; componentId?: string };
  GradePreview: { sectionId: string };
  Transcript: undefined;
};
