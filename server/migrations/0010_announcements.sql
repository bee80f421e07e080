CREATE TABLE announcements (
  institution_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  scope text NOT NULL CHECK (scope IN ('campus', 'section', 'group')),
  scope_id uuid CHECK ((scope_id IS NULL) = (scope = 'campus')),
  -- These two give scope_id a foreign key for each scope.
  section_id uuid GENERATED ALWAYS AS (CASE scope WHEN 'section' THEN scope_id END) STORED,
  group_id uuid GENERATED ALWAYS AS (CASE scope WHEN 'group' THEN scope_id END) STORED,
  -- Never NULL, so that one index condition serves all three scopes.
  audience_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(scope_id, institution_id)) STORED,
  author_id uuid NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  send_email boolean NOT NULL DEFAULT false,
  emailed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  -- A withdrawn row is kept, so that a late replay of its id cannot post it again.
  withdrawn_at timestamptz(3),
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, section_id) REFERENCES sections ON DELETE CASCADE,
  FOREIGN KEY (institution_id, group_id) REFERENCES groups ON DELETE CASCADE,
  FOREIGN KEY (institution_id, author_id) REFERENCES members
);
CREATE INDEX announcements_by_audience
  ON announcements (institution_id, audience_id, scope, created_at, id) WHERE withdrawn_at IS NULL;
CREATE INDEX announcements_by_section ON announcements (section_id) WHERE section_id IS NOT NULL;
CREATE INDEX announcements_by_group ON announcements (group_id) WHERE group_id IS NOT NULL;

CREATE TABLE read_receipts (
  institution_id uuid NOT NULL,
  announcement_id uuid NOT NULL,
  member_id uuid NOT NULL,
  read_at timestamptz(3) NOT NULL,
  PRIMARY KEY (institution_id, announcement_id, member_id),
  FOREIGN KEY (institution_id, announcement_id) REFERENCES announcements ON DELETE CASCADE,
  FOREIGN KEY (institution_id, member_id) REFERENCES members
);
