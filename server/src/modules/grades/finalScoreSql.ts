/**
 * A SQL expression that yields the final score of the `enrollments` row named `tableAlias`, for
 * queries that span many sections. It equals `calculateFinalScore`, because `numeric` is exact and
 * its `round` takes halves up.
 */
export function buildFinalScoreSql(tableAlias: string): string {
  return `(
    SELECT round(coalesce(sum(entry.score * component.weight_pct), 0) * 0.01, 2)
    FROM grade_components AS component
    JOIN grade_entries AS entry
      ON entry.institution_id = component.institution_id AND entry.component_id = component.id
    WHERE component.institution_id = ${tableAlias}.institution_id
      AND component.section_id = ${tableAlias}.section_id
      AND entry.student_id = ${tableAlias}.student_id)`;
}
