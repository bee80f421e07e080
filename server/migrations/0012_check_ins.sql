-- Starts at six digits, so that certificate numbers need no padding.
CREATE SEQUENCE certificate_serials START 100001;

ALTER TABLE activity_registrations
  -- The time of the latest check-in or undo. A change with an earlier time is ignored.
  ADD COLUMN check_in_marked_at timestamptz(3),
  -- These two are assigned once, so a check-in that is undone and repeated keeps its certificate.
  -- certificate_id is random, because it is the address of the public verification page.
  ADD COLUMN certificate_id uuid,
  ADD COLUMN certificate_number text;
CREATE UNIQUE INDEX activity_registrations_by_certificate ON activity_registrations (certificate_id)
  WHERE certificate_id IS NOT NULL;
CREATE INDEX activity_registrations_by_time
  ON activity_registrations (institution_id, activity_id, created_at, member_id);

CREATE TABLE activity_messages (
  institution_id uuid NOT NULL,
  id uuid NOT NULL,
  activity_id uuid NOT NULL,
  sender_id uuid NOT NULL,
  body text NOT NULL,
  recipient_count integer NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, activity_id) REFERENCES activities ON DELETE CASCADE,
  FOREIGN KEY (institution_id, sender_id) REFERENCES members
);
CREATE INDEX activity_messages_by_activity
  ON activity_messages (institution_id, activity_id, created_at, id);

-- rate-limiter-flexible defines these columns. There is at most one row per member.
CREATE TABLE check_in_attempts (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
