import { useState, type ReactNode } from 'react';
import type { ApiQuery } from '@hooks/api/useApiQuery';
import { QueryFallbackScreen } from '../layout/FallbackScreens';

interface EditLoaderProps<Data> {
  title: string;
  query: ApiQuery<Data>;
  children(record: Data): ReactNode;
}

/**
 * Shows an edit form once its record has been reloaded. A form reads its default values once, so
 * starting from a cached record would save outdated values over newer ones.
 */
export function EditLoader<Data>({ title, query, children }: EditLoaderProps<Data>): ReactNode {
  const [mountTimeMs] = useState(Date.now);
  // The cache can drop the record while another screen covers the form, which must keep its input.
  const [record, setRecord] = useState<Data>();
  if (query.data !== undefined && query.dataUpdatedAt >= mountTimeMs && query.data !== record) {
    setRecord(query.data);
  }

  if (record !== undefined) return children(record);
  return <QueryFallbackScreen title={title} query={query} skeleton="form" />;
}
