import type { StudentGrades, TranscriptGrade, TranscriptTerm } from '@sivitas/contract';
import type { MemberContext } from '../../context';
import { buildFinalScoreSql } from './finalScoreSql';

interface GradedTermRow extends Pick<TranscriptTerm, 'termId' | 'termName'> {
  grades: Omit<TranscriptGrade, 'letterGrade' | 'isSuperseded'>[];
}

/** The actor's scores. They are null while the section's grades are unpublished. */
export function findOwnScores(
  { database, institutionId, actor }: MemberContext,
  sectionId: string,
): Promise<Pick<StudentGrades, 'publishedAt' | 'components'> | undefined> {
  return database.queryFirstRow(
    `SELECT grades_published_at AS "publishedAt",
       to_json(ARRAY(
         SELECT json_build_object(
           'id', id, 'sectionId', section_id, 'name', name, 'weightPct', weight_pct, 'score', score)
         FROM grade_components AS component
         LEFT JOIN grade_entries AS entry
           ON entry.institution_id = $1 AND entry.component_id = component.id
             AND entry.student_id = $3 AND sections.grades_published_at IS NOT NULL
         WHERE component.institution_id = $1 AND section_id = $2
         ORDER BY sort_index
       )) AS components
     FROM sections
     WHERE institution_id = $1 AND id = $2`,
    [institutionId, sectionId, actor.id],
  );
}

/** The actor's published final scores, grouped by term, earliest first. */
export function selectOwnGradedTerms({
  database,
  institutionId,
  actor,
}: MemberContext): Promise<GradedTermRow[]> {
  return database.queryRows(
    `SELECT terms.id AS "termId", terms.name AS "termName",
       json_agg(json_build_object(
         'sectionId', sections.id, 'courseId', courses.id, 'courseCode', courses.code,
         'courseTitle', courses.title, 'credits', courses.credits,
         'finalScore', ${buildFinalScoreSql('enrollments')}
       ) ORDER BY courses.code, sections.id) AS grades
     FROM enrollments
     JOIN sections ON sections.institution_id = $1 AND sections.id = enrollments.section_id
     JOIN courses ON courses.institution_id = $1 AND courses.id = sections.course_id
     JOIN terms ON terms.institution_id = $1 AND terms.id = sections.term_id
     WHERE enrollments.institution_id = $1 AND enrollments.student_id = $2
       AND enrollments.status = 'active' AND sections.grades_published_at IS NOT NULL
     GROUP BY terms.institution_id, terms.id
     ORDER BY terms.start_date, terms.id`,
    [institutionId, actor.id],
  );
}
