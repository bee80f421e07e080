CREATE TABLE announcements (
  institution_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  scope text NOT NULL CHECK (scope IN ('campus', 'section', 'group')),
  scope_id uuid CHECK ((scope_id IS NULL) = (scope = 'campus')),
  -- These two give scope_id a foreign key for each scope.
  section_id uuid GENERATED ALWAYS AS (CASE scope WHEN 'section' THEN scope_id END) STORED,
  group_id uuid GENERATED ALWAYS AS (CASE scope WHEN 'group' THEN scope_id END) STORED,
  author_id uuid NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  emailed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, section_id) REFERENCES sections ON DELETE CASCADE,
  FOREIGN KEY (institution_id, group_id) REFERENCES groups ON DELETE CASCADE,
  FOREIGN KEY (institution_id, author_id) REFERENCES members
);

CREATE TABLE read_receipts (
  institution_id uuid NOT NULL,
  announcement_id uuid NOT NULL,
  member_id uuid NOT NULL,
  read_at timestamptz(3) NOT NULL,
  PRIMARY KEY (institution_id, announcement_id, member_id),
  FOREIGN KEY (institution_id, announcement_id) REFERENCES announcements ON DELETE CASCADE,
  FOREIGN KEY (institution_id, member_id) REFERENCES members
);
