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
CREATE INDEX notifications_unread ON notifications (institution_id, member_id) WHERE read_at IS NULL;

CREATE TABLE announcement_mailings (
  institution_id uuid NOT NULL,
  announcement_id uuid NOT NULL,
  -- Whether the recipients have been added to email_outbox.
  is_expanded boolean NOT NULL DEFAULT false,
  sent_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (institution_id, announcement_id),
  FOREIGN KEY (institution_id, announcement_id) REFERENCES announcements
);

-- One row per unsent message. A row is deleted once the mail server has accepted it.
CREATE TABLE email_outbox (
  institution_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  member_id uuid NOT NULL,
  announcement_id uuid,
  notice jsonb CHECK ((notice IS NULL) <> (announcement_id IS NULL)),
  is_bulk boolean NOT NULL GENERATED ALWAYS AS (announcement_id IS NOT NULL) STORED,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'deferred', 'rejected', 'failed')),
  deferral_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz(3)
    CHECK ((next_attempt_at IS NULL) = (status IN ('rejected', 'failed'))),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, member_id) REFERENCES members,
  FOREIGN KEY (institution_id, announcement_id) REFERENCES announcement_mailings
);
CREATE INDEX email_outbox_by_priority ON email_outbox (is_bulk, next_attempt_at)
  WHERE next_attempt_at IS NOT NULL;
CREATE INDEX email_outbox_by_announcement ON email_outbox (announcement_id, status);

-- A single row: every institution and server instance shares one mail server.
CREATE TABLE email_throttle (
  id boolean PRIMARY KEY DEFAULT true CHECK (id),
  -- In microseconds, because the interval between messages can be under a millisecond.
  next_send_at timestamptz NOT NULL,
  outage_started_at timestamptz(3)
);
