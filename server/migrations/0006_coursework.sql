CREATE TABLE materials (
  institution_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  section_id uuid NOT NULL,
  title text NOT NULL,
  file_id uuid NOT NULL UNIQUE,
  uploaded_by uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, section_id) REFERENCES sections ON DELETE CASCADE,
  FOREIGN KEY (institution_id, file_id) REFERENCES files,
  FOREIGN KEY (institution_id, uploaded_by) REFERENCES members
);

CREATE TRIGGER materials_skip_used_id BEFORE INSERT ON materials
  FOR EACH ROW EXECUTE FUNCTION skip_used_id();
CREATE INDEX materials_by_section ON materials (institution_id, section_id, created_at, id);

CREATE TABLE assignments (
  institution_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  section_id uuid NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  due_at timestamptz(3) NOT NULL,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, section_id) REFERENCES sections ON DELETE CASCADE
);

CREATE TRIGGER assignments_skip_used_id BEFORE INSERT ON assignments
  FOR EACH ROW EXECUTE FUNCTION skip_used_id();
CREATE INDEX assignments_by_section ON assignments (institution_id, section_id, due_at, id);

-- `late` is not stored: it is submitted_at > due_at, so it follows a moved deadline.
CREATE TABLE submissions (
  institution_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  assignment_id uuid NOT NULL,
  student_id uuid NOT NULL,
  file_id uuid NOT NULL UNIQUE,
  submitted_at timestamptz(3) NOT NULL,
  score numeric(5, 2) CHECK (score BETWEEN 0 AND 100),
  -- The ids of this student's earlier uploads, so that replaying one cannot replace a newer file.
  replaced_ids uuid[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (institution_id, id),
  UNIQUE (institution_id, assignment_id, student_id),
  FOREIGN KEY (institution_id, assignment_id) REFERENCES assignments ON DELETE CASCADE,
  FOREIGN KEY (institution_id, student_id) REFERENCES members,
  FOREIGN KEY (institution_id, file_id) REFERENCES files
);
