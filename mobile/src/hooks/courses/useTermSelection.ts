import type { Term } from '@sivitas/contract';
import { useState } from 'react';
import type { ApiQuery } from '../api/useApiQuery';
import { useTermsQuery } from '../terms/termQueries';

export interface TermSelection {
  termsQuery: ApiQuery<Term[]>;
  /** Undefined until the terms have loaded, and in an institution that has none. */
  term: Term | undefined;
  selectTerm(termId: string): void;
}

/** Follows the active term until the member selects one. */
export function useTermSelection(): TermSelection {
  const termsQuery = useTermsQuery();
  const [selectedId, setSelectedId] = useState<string>();
  const term = termsQuery.data?.find(({ id, isActive }) =>
    selectedId ? id === selectedId : isActive,
  );
  return { termsQuery, term, selectTerm: setSelectedId };
}
