import {
  XLSX_MIME_TYPE,
  type ImportJob,
  type ImportKind,
  type ImportReport,
  type Language,
  type TermGradeSummary,
} from '@sivitas/contract';
import type { LocalFile } from '@core/deviceServices';
import type { ImportUpload } from '@core/imports';
import type { HttpClient, RemoteFile, TransferControls } from '../http/httpClient';

export interface GradebookUpload extends TransferControls {
  sectionId: string;
  file: LocalFile;
  dryRun: boolean;
}

function getWorkbookFile(fileUrl: string, title: string): RemoteFile {
  return { fileUrl, fileName: `${title.replace(/[/\\]/g, '-')}.xlsx`, mimeType: XLSX_MIME_TYPE };
}

export function getTemplateFile(kind: ImportKind, language: Language, title: string): RemoteFile {
  return getWorkbookFile(`/imports/${kind}/template?language=${language}`, title);
}

export function getGradebookFile(sectionId: string, title: string): RemoteFile {
  return getWorkbookFile(`/sections/${sectionId}/grades/export`, title);
}

export function getTermGradesFile(termId: string, title: string): RemoteFile {
  return getWorkbookFile(`/terms/${termId}/grades/export`, title);
}

export function startImport(
  http: HttpClient,
  { kind, dryRun, overrideConflict, termId, ...upload }: ImportUpload & TransferControls,
): Promise<ImportJob> {
  const flags = { dryRun: String(dryRun), overrideConflict: String(overrideConflict) };
  return http.uploadFile(`/imports/${kind}`, {
    ...upload,
    fields: termId ? { ...flags, termId } : flags,
  });
}

export function getImportJob(http: HttpClient, importId: string): Promise<ImportJob> {
  return http.get(`/import-jobs/${importId}`);
}

export function importGradebook(
  http: HttpClient,
  { sectionId, dryRun, ...upload }: GradebookUpload,
): Promise<ImportReport> {
  return http.uploadFile(`/sections/${sectionId}/grades/import`, {
    ...upload,
    fields: { dryRun: String(dryRun) },
  });
}

export function getTermGradeSummary(http: HttpClient, termId: string): Promise<TermGradeSummary> {
  return http.get(`/terms/${termId}/grades/summary`);
}
