import type { ImportJob, ImportReport, TermGradeSummary } from '@sivitas/contract';
import { useQueryClient } from '@tanstack/react-query';
import type { ImportUpload } from '@core/imports';
import {
  getImportJob,
  getTermGradeSummary,
  importGradebook,
  startImport,
  type GradebookUpload,
} from '@data/api/imports';
import type { TransferControls } from '@data/http/httpClient';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';

const POLLING_INTERVAL_MS = 700;

/** Polls until the job has ended, also across a failed request. */
export function useImportJobQuery(importId: string): ApiQuery<ImportJob> {
  const queryKey = ['importJob', importId];
  const status = useQueryClient().getQueryData<ImportJob>(queryKey)?.status ?? 'running';
  return useApiQuery({
    queryKey,
    retention: 'transient',
    refetchInterval: status === 'running' ? POLLING_INTERVAL_MS : undefined,
    fetchData: http => getImportJob(http, importId),
  });
}

export function useStartImportMutation(): ApiMutation<ImportJob, ImportUpload & TransferControls> {
  return useApiMutation(startImport);
}

export function useImportGradebookMutation(): ApiMutation<ImportReport, GradebookUpload> {
  return useApiMutation(importGradebook);
}

export function useTermGradeSummaryQuery(termId: string): ApiQuery<TermGradeSummary> {
  return useApiQuery({
    queryKey: ['term', termId, 'gradeSummary'],
    fetchData: http => getTermGradeSummary(http, termId),
  });
}
