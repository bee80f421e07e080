import type { Term, TermInput } from '@sivitas/contract';
import { activateTerm, getTerm, listTerms, saveTerm } from '@data/api/terms';
import type { SaveRequest } from '@data/http/saveRecord';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';

/** Every term, latest first. */
export function useTermsQuery(): ApiQuery<Term[]> {
  return useApiQuery({ queryKey: ['terms'], retention: 'essential', fetchData: listTerms });
}

export function useTermQuery(termId: string): ApiQuery<Term> {
  return useApiQuery({ queryKey: ['term', termId], fetchData: http => getTerm(http, termId) });
}

export function useSaveTermMutation(): ApiMutation<Term, SaveRequest<TermInput>> {
  return useApiMutation(saveTerm);
}

export function useActivateTermMutation(): ApiMutation<Term, string> {
  return useApiMutation(activateTerm);
}
