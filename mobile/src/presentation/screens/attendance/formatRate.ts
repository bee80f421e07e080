/** A student without marks has no rate. */
export function formatRate(ratePct: number | null): string {
  return ratePct === null ? '–' : `${ratePct}%`;
}
