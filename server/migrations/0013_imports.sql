-- The progress and report of an upload, which any server instance can read.
CREATE TABLE import_jobs (
  institution_id uuid NOT NULL REFERENCES institutions,
  id uuid NOT NULL,
  status text NOT NULL DEFAULT 'running' CHECK (status IN ('running', 'finished', 'failed')),
  processed_row_count integer NOT NULL DEFAULT 0,
  total_row_count integer NOT NULL DEFAULT 0,
  -- Not jsonb, which rejects the NUL that a quoted cell value can hold.
  report json,
  PRIMARY KEY (institution_id, id)
);
