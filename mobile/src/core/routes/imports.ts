import type { ImportReport } from '@sivitas/contract';
import type { LocalFile } from '../deviceServices';
import type { ImportUpload } from '../imports';

export type ImportRoutes = {
  Import: undefined;
  ImportReview: { importId: string; upload: ImportUpload };
  GradeExport: undefined;
  GradebookSpreadsheet: { sectionId: string };
  GradebookReview: { sectionId: string; file: LocalFile; report: ImportReport };
};
