export type ImportRoutes = {
  Import: undefined;
  GradeExport: undefined;
  GradebookSpreadsheet: { sectionId: string };
};
