CREATE TABLE audit_entries (
  institution_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- NULL for the operator's command line.
  actor_id uuid,
  entity_type text NOT NULL,
  entity_id uuid NOT NULL,
  entity_label text NOT NULL,
  action text NOT NULL CHECK (action IN ('created', 'updated', 'deleted')),
  changes jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (institution_id, created_at, id),
  FOREIGN KEY (institution_id, actor_id) REFERENCES members
);
CREATE INDEX audit_entries_by_entity_type ON audit_entries (institution_id, entity_type, created_at, id);
CREATE INDEX audit_entries_by_entity ON audit_entries (institution_id, entity_id);
