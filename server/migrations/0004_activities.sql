CREATE TABLE activities (
  institution_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  organizer_id uuid NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  category text NOT NULL CHECK (category IN ('seminar', 'event', 'meeting')),
  place text NOT NULL,
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL CHECK (end_at > start_at),
  capacity integer CHECK (capacity > 0),
  -- The number of rows in activity_registrations, updated in the statement that changes them.
  registration_count integer NOT NULL DEFAULT 0 CHECK (registration_count BETWEEN 0 AND capacity),
  -- An 'open' activity is reported as closed from start_at.
  status text NOT NULL CHECK (status IN ('draft', 'open', 'closed', 'cancelled')),
  published_at timestamptz(3),
  poster_file_id uuid,
  certificates_enabled boolean NOT NULL DEFAULT false,
  -- The start_at that the latest reminder announced.
  reminded_start_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(title || ' ' || place)) STORED,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, organizer_id) REFERENCES members,
  FOREIGN KEY (institution_id, poster_file_id) REFERENCES files
);
CREATE INDEX activities_by_start ON activities (institution_id, start_at, id);
CREATE INDEX activities_by_time_range ON activities USING gist (tstzrange(start_at, end_at));
CREATE INDEX activities_by_organizer ON activities (institution_id, organizer_id);
CREATE INDEX activities_by_poster ON activities (poster_file_id) WHERE poster_file_id IS NOT NULL;

CREATE TABLE activity_co_organizers (
  institution_id uuid NOT NULL,
  activity_id uuid NOT NULL,
  member_id uuid NOT NULL,
  PRIMARY KEY (institution_id, activity_id, member_id),
  FOREIGN KEY (institution_id, activity_id) REFERENCES activities,
  FOREIGN KEY (institution_id, member_id) REFERENCES members
);
CREATE INDEX activity_co_organizers_by_member ON activity_co_organizers (institution_id, member_id, activity_id);

CREATE TABLE activity_registrations (
  institution_id uuid NOT NULL,
  activity_id uuid NOT NULL,
  member_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  checked_in_at timestamptz(3),
  PRIMARY KEY (institution_id, activity_id, member_id),
  FOREIGN KEY (institution_id, activity_id) REFERENCES activities,
  FOREIGN KEY (institution_id, member_id) REFERENCES members
);
CREATE INDEX activity_registrations_by_member ON activity_registrations (institution_id, member_id, activity_id);

CREATE TABLE activity_waitlist_entries (
  institution_id uuid NOT NULL,
  activity_id uuid NOT NULL,
  member_id uuid NOT NULL,
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (institution_id, activity_id, member_id),
  UNIQUE (institution_id, activity_id, sequence_number),
  FOREIGN KEY (institution_id, activity_id) REFERENCES activities,
  FOREIGN KEY (institution_id, member_id) REFERENCES members
);
CREATE INDEX activity_waitlist_entries_by_member ON activity_waitlist_entries (institution_id, member_id, activity_id);
