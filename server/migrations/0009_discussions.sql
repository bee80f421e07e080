CREATE TABLE threads (
  institution_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  scope text NOT NULL CHECK (scope IN ('section', 'group')),
  scope_id uuid NOT NULL,
  -- These two give scope_id a foreign key for each scope.
  section_id uuid GENERATED ALWAYS AS (CASE scope WHEN 'section' THEN scope_id END) STORED,
  group_id uuid GENERATED ALWAYS AS (CASE scope WHEN 'group' THEN scope_id END) STORED,
  author_id uuid NOT NULL,
  title text NOT NULL,
  locked boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  -- These two are updated by the statement that inserts a post.
  post_count integer NOT NULL DEFAULT 0,
  last_post_at timestamptz(3),
  last_activity_at timestamptz(3) GENERATED ALWAYS AS (COALESCE(last_post_at, created_at)) STORED,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, section_id) REFERENCES sections ON DELETE CASCADE,
  FOREIGN KEY (institution_id, group_id) REFERENCES groups ON DELETE CASCADE,
  FOREIGN KEY (institution_id, author_id) REFERENCES members
);

CREATE TRIGGER threads_skip_used_id BEFORE INSERT ON threads
  FOR EACH ROW EXECUTE FUNCTION skip_used_id();
CREATE INDEX threads_by_section ON threads (institution_id, section_id, last_activity_at, id)
  WHERE section_id IS NOT NULL;
CREATE INDEX threads_by_group ON threads (institution_id, group_id, last_activity_at, id)
  WHERE group_id IS NOT NULL;

CREATE TABLE posts (
  institution_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL,
  author_id uuid NOT NULL,
  -- Removing a post erases its body.
  body text NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, thread_id) REFERENCES threads ON DELETE CASCADE,
  FOREIGN KEY (institution_id, author_id) REFERENCES members
);
CREATE INDEX posts_by_thread ON posts (institution_id, thread_id, created_at, id);
