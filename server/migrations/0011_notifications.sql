CREATE TABLE notifications (
  institution_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  member_id uuid NOT NULL,
  content jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, member_id) REFERENCES members
);
CREATE INDEX notifications_by_member ON notifications (institution_id, member_id, created_at, id);
