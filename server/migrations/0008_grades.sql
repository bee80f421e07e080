CREATE TABLE grade_components (
  institution_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  section_id uuid NOT NULL,
  name text NOT NULL,
  weight_pct numeric(5, 2) NOT NULL CHECK (weight_pct BETWEEN 0 AND 100),
  sort_index integer NOT NULL,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, section_id) REFERENCES sections ON DELETE CASCADE
);
CREATE INDEX grade_components_by_section ON grade_components (institution_id, section_id, sort_index);

-- A blank score has no row. There is no cascade: a score blocks deleting its component and section.
CREATE TABLE grade_entries (
  institution_id uuid NOT NULL,
  component_id uuid NOT NULL,
  student_id uuid NOT NULL,
  score numeric(5, 2) NOT NULL CHECK (score BETWEEN 0 AND 100),
  PRIMARY KEY (institution_id, component_id, student_id),
  FOREIGN KEY (institution_id, component_id) REFERENCES grade_components,
  FOREIGN KEY (institution_id, student_id) REFERENCES members
);
-- Keeps one student's scores together, so that a transcript reads one or two index pages.
CREATE INDEX grade_entries_by_student
  ON grade_entries (institution_id, student_id, component_id) INCLUDE (score);
