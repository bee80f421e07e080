import type { ImportKind, ImportReport } from '@sivitas/contract';
import { createAdminSession } from './adminSession';
import { createUploadBody, type TestFile } from './apiClient';

/** An admin session that can run an import to its end. */
export async function createImportSession() {
  const session = await createAdminSession();
  const { api } = session.admin;

  async function importFile(
    kind: ImportKind,
    file: TestFile,
    fields: Record<string, string> = {},
  ): Promise<ImportReport> {
    const job = await api.post(
      `/imports/${kind}`,
      createUploadBody(file, { dryRun: 'false', ...fields }),
    );
    await session.runDueJobs();
    return (await api.get(`/import-jobs/${job.body.id}`)).body.report;
  }

  return {
    ...session,
    importFile,
    listItems: async (path: string) => (await api.get(path)).body.items,
  };
}
