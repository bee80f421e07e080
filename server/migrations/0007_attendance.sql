CREATE TABLE attendance_sessions (
  institution_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  section_id uuid NOT NULL,
  date date NOT NULL,
  opened_by uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, section_id) REFERENCES sections ON DELETE CASCADE,
  FOREIGN KEY (institution_id, opened_by) REFERENCES members
);

CREATE TRIGGER attendance_sessions_skip_used_id BEFORE INSERT ON attendance_sessions
  FOR EACH ROW EXECUTE FUNCTION skip_used_id();
CREATE INDEX attendance_sessions_by_section ON attendance_sessions (institution_id, section_id, date, created_at, id);

CREATE TABLE attendance_marks (
  institution_id uuid NOT NULL,
  session_id uuid NOT NULL,
  student_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('present', 'absent', 'excused', 'late')),
  marked_at timestamptz(3) NOT NULL,
  idempotency_key uuid NOT NULL,
  PRIMARY KEY (institution_id, session_id, student_id),
  FOREIGN KEY (institution_id, session_id) REFERENCES attendance_sessions ON DELETE CASCADE,
  FOREIGN KEY (institution_id, student_id) REFERENCES members
);

-- Every key that was received, including those of overwritten marks. marked_at alone cannot detect
-- a replay, because a time in the future is capped to a later value on each arrival.
CREATE TABLE attendance_mark_keys (
  institution_id uuid NOT NULL,
  session_id uuid NOT NULL,
  idempotency_key uuid NOT NULL,
  PRIMARY KEY (institution_id, session_id, idempotency_key),
  FOREIGN KEY (institution_id, session_id) REFERENCES attendance_sessions ON DELETE CASCADE
);
