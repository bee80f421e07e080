import type { HttpClient } from './httpClient';

export interface SaveRequest<Input> {
  /** Undefined for a new record. */
  id: string | undefined;
  input: Input;
  changes: Partial<Input>;
}

/** Creates a record from `input`, or updates the record `id` with `changes`. */
export function saveRecord<Result>(
  http: HttpClient,
  collectionPath: string,
  { id, input, changes }: SaveRequest<object>,
): Promise<Result> {
  return id ? http.patch(`${collectionPath}/${id}`, changes) : http.post(collectionPath, input);
}
