CREATE TABLE terms (
  institution_id uuid NOT NULL REFERENCES institutions,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  is_active boolean NOT NULL DEFAULT false,
  PRIMARY KEY (institution_id, id)
);
CREATE UNIQUE INDEX terms_name_unique ON terms (institution_id, lower(name));
CREATE UNIQUE INDEX terms_is_active_unique ON terms (institution_id) WHERE is_active;

CREATE TABLE courses (
  institution_id uuid NOT NULL REFERENCES institutions,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  code text NOT NULL,
  title text NOT NULL,
  credits integer NOT NULL CHECK (credits BETWEEN 1 AND 6),
  unit text NOT NULL,
  search_text text NOT NULL GENERATED ALWAYS AS (
    normalize_search_text(title || ' ' || code || ' ' || unit)
  ) STORED,
  PRIMARY KEY (institution_id, id)
);
CREATE UNIQUE INDEX courses_code_unique ON courses (institution_id, lower(code));
CREATE INDEX courses_by_title ON courses (institution_id, title, id);
CREATE INDEX courses_by_search_text ON courses USING gin (search_text gin_trgm_ops);

CREATE TABLE sections (
  institution_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  course_id uuid NOT NULL,
  term_id uuid NOT NULL,
  lecturer_id uuid NOT NULL,
  name text NOT NULL,
  capacity integer NOT NULL CHECK (capacity > 0),
  -- The number of active enrollments, updated in the transaction that changes them.
  enrollment_count integer NOT NULL DEFAULT 0 CHECK (enrollment_count BETWEEN 0 AND capacity),
  meetings jsonb NOT NULL,
  grades_published_at timestamptz(3),
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  PRIMARY KEY (institution_id, id),
  UNIQUE (institution_id, term_id, id),
  FOREIGN KEY (institution_id, course_id) REFERENCES courses,
  FOREIGN KEY (institution_id, term_id) REFERENCES terms,
  FOREIGN KEY (institution_id, lecturer_id) REFERENCES members
);
CREATE UNIQUE INDEX sections_name_unique ON sections (institution_id, course_id, term_id, lower(name));
CREATE INDEX sections_by_lecturer ON sections (institution_id, lecturer_id, term_id);

CREATE TABLE enrollments (
  institution_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  section_id uuid NOT NULL,
  -- A copy of the section's term_id, so that reading one term skips a student's earlier terms.
  term_id uuid NOT NULL,
  student_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('active', 'dropped')),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (institution_id, id),
  UNIQUE (institution_id, section_id, student_id),
  FOREIGN KEY (institution_id, term_id, section_id) REFERENCES sections (institution_id, term_id, id)
    ON UPDATE CASCADE ON DELETE CASCADE,
  FOREIGN KEY (institution_id, student_id) REFERENCES members
);
CREATE INDEX enrollments_by_student ON enrollments (institution_id, student_id, term_id, section_id)
  WHERE status = 'active';

CREATE FUNCTION copy_section_term_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT term_id INTO NEW.term_id FROM sections
  WHERE institution_id = NEW.institution_id AND id = NEW.section_id;
  RETURN NEW;
END $$;
CREATE TRIGGER enrollments_default_term_id BEFORE INSERT ON enrollments
  FOR EACH ROW WHEN (NEW.term_id IS NULL) EXECUTE FUNCTION copy_section_term_id();
