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

/** Follows the active term, or else the latest, until the member selects one. */
export function useTermSelection(): TermSelection {
  const termsQuery = useTermsQuery();
  const [selectedId, setSelectedId] = useState<string>();
  const terms = termsQuery.data ?? [];
  const term =
    terms.find(({ id }) => id === selectedId) ?? terms.find(({ isActive }) => isActive) ?? terms[0];
  return { termsQuery, term, selectTerm: setSelectedId };
}
