CREATE TABLE groups (
  institution_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  owner_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  sort_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, owner_id) REFERENCES members
);

CREATE TRIGGER groups_skip_used_id BEFORE INSERT ON groups
  FOR EACH ROW EXECUTE FUNCTION skip_used_id();
CREATE INDEX groups_by_name ON groups (institution_id, sort_name, id);

-- The owner has a row too.
CREATE TABLE group_members (
  institution_id uuid NOT NULL,
  group_id uuid NOT NULL,
  member_id uuid NOT NULL,
  PRIMARY KEY (institution_id, group_id, member_id),
  FOREIGN KEY (institution_id, group_id) REFERENCES groups ON DELETE CASCADE,
  FOREIGN KEY (institution_id, member_id) REFERENCES members
);
CREATE INDEX group_members_by_member ON group_members (institution_id, member_id, group_id);

CREATE TABLE group_invitations (
  institution_id uuid NOT NULL,
  group_id uuid NOT NULL,
  member_id uuid NOT NULL,
  invited_by uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (institution_id, group_id, member_id),
  FOREIGN KEY (institution_id, group_id) REFERENCES groups ON DELETE CASCADE,
  FOREIGN KEY (institution_id, member_id) REFERENCES members,
  FOREIGN KEY (institution_id, invited_by) REFERENCES members
);
CREATE INDEX group_invitations_by_member ON group_invitations (institution_id, member_id);

CREATE TABLE group_files (
  institution_id uuid NOT NULL,
  id uuid NOT NULL,
  group_id uuid NOT NULL,
  file_id uuid NOT NULL UNIQUE,
  uploaded_by uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, group_id) REFERENCES groups,
  FOREIGN KEY (institution_id, file_id) REFERENCES files ON DELETE CASCADE,
  FOREIGN KEY (institution_id, uploaded_by) REFERENCES members
);

CREATE TRIGGER group_files_skip_used_id BEFORE INSERT ON group_files
  FOR EACH ROW EXECUTE FUNCTION skip_used_id();
CREATE INDEX group_files_by_group ON group_files (institution_id, group_id, created_at, id);
