import type { ImportReport } from '@sivitas/contract';
import type { LocalFile } from '@core/deviceServices';
import type { ImportUpload } from '@core/imports';
import { useImportGradebookMutation, useStartImportMutation } from '@hooks/imports/importQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useTransfer } from '@presentation/components';

/** Returns a function that uploads a file, then opens its review or updates the open one. */
export function useImportUpload(): (upload: ImportUpload) => void {
  const navigation = useAppNavigation();
  const startImport = useStartImportMutation();
  const runTransfer = useTransfer();
  return upload =>
    runTransfer({
      direction: 'upload',
      fileName: upload.file.name,
      transferFile: controls => startImport.mutateAsync({ ...upload, ...controls }),
      onSuccess: ({ id }) => navigation.navigate('ImportReview', { importId: id, upload }),
    });
}

/** Like `useImportUpload`, for the scores of a section. */
export function useGradebookUpload(
  sectionId: string,
): (upload: { file: LocalFile; dryRun: boolean }) => void {
  const navigation = useAppNavigation();
  const importGradebook = useImportGradebookMutation();
  const runTransfer = useTransfer();
  return ({ file, dryRun }) =>
    runTransfer<ImportReport>({
      direction: 'upload',
      fileName: file.name,
      transferFile: controls =>
        importGradebook.mutateAsync({ sectionId, file, dryRun, ...controls }),
      onSuccess: report => navigation.navigate('GradebookReview', { sectionId, file, report }),
    });
}
