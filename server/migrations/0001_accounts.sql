-- Conventions for every migration:
-- * Keys start with institution_id, so a foreign key cannot cross institutions.
-- * Timestamps have millisecond precision and come from the server's clock, never from now().
-- * A violation of a constraint named <table>_<field>_unique is reported on that request field.

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Removes case, accents and punctuation. The leading space lets '% ab%' match the first word.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ' ' || regexp_replace(lower(unaccent('unaccent'::regdictionary, input)), '[[:punct:]]', '', 'g');

CREATE FUNCTION normalize_untitled_name(full_name text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN normalize_search_text(regexp_replace(full_name, '^((prof|dr[asg]?|ir|hj?)[. ]+)+', '', 'i'));

-- One LIKE pattern per word, longest first. A word of one or two characters has no trigram of its
-- own, so it matches only the start of a word, which the trigram index does cover.
-- PL/pgSQL keeps the plan, which a SQL function would rebuild in every statement.
CREATE FUNCTION build_search_patterns(query text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
  RETURN ARRAY(
    SELECT CASE WHEN length(word) < 3 THEN '% ' ELSE '%' END || word || '%'
    FROM regexp_split_to_table(trim(normalize_search_text(query)), '\s+') AS word
    ORDER BY length(word) DESC
  );
END $$;

-- LIKE ALL cannot use an index, so the longest pattern is repeated as a plain LIKE.
CREATE FUNCTION matches_search(search_text text, query text) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN search_text LIKE (build_search_patterns(query))[1]
  AND search_text LIKE ALL (build_search_patterns(query));

-- The API's timestamp format, for values nested in json_build_object.
CREATE FUNCTION format_timestamp(instant timestamptz) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE TABLE institutions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  sso_domain text NOT NULL CONSTRAINT institutions_domain_unique UNIQUE,
  timezone text NOT NULL,
  sso_settings jsonb NOT NULL
);

CREATE TABLE files (
  institution_id uuid NOT NULL REFERENCES institutions,
  id uuid NOT NULL,
  file_name text NOT NULL,
  mime_type text NOT NULL,
  size_bytes integer NOT NULL CHECK (size_bytes > 0),
  PRIMARY KEY (institution_id, id)
);

-- Every id that a table with the trigger below has ever held.
CREATE TABLE client_ids (
  institution_id uuid NOT NULL,
  table_name text NOT NULL,
  id uuid NOT NULL,
  PRIMARY KEY (institution_id, table_name, id)
);

-- For a table whose rows take a client id and can be deleted. It skips the insert of an id that was
-- used before, so that a late replay cannot restore a deleted row.
CREATE FUNCTION skip_used_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO client_ids VALUES (NEW.institution_id, TG_TABLE_NAME, NEW.id) ON CONFLICT DO NOTHING;
  IF FOUND THEN RETURN NEW; END IF;
  RETURN NULL;
END $$;

CREATE TABLE members (
  institution_id uuid NOT NULL REFERENCES institutions,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  member_number text NOT NULL,
  full_name text NOT NULL,
  email text NOT NULL,
  phone text,
  role text NOT NULL CHECK (role IN ('student', 'lecturer', 'admin')),
  unit text NOT NULL,
  photo_file_id uuid,
  bio text NOT NULL DEFAULT '',
  active boolean NOT NULL DEFAULT true,
  can_organize boolean NOT NULL DEFAULT false,
  language text NOT NULL DEFAULT 'id' CHECK (language IN ('en', 'id')),
  sso_subject text,
  created_at timestamptz(3) NOT NULL,
  sort_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search_text(full_name)) STORED,
  -- Omits leading titles, so that the directory lists "Dr. Sri Rahayu" under S.
  untitled_sort_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
    normalize_untitled_name(full_name)
  ) STORED,
  search_text text NOT NULL GENERATED ALWAYS AS (
    normalize_search_text(full_name || ' ' || member_number || ' ' || unit)
  ) STORED,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, photo_file_id) REFERENCES files
);
CREATE UNIQUE INDEX members_member_number_unique ON members (institution_id, lower(member_number));
CREATE UNIQUE INDEX members_email_unique ON members (institution_id, lower(email));
CREATE INDEX members_by_name ON members (institution_id, untitled_sort_name, id);
CREATE INDEX members_by_role ON members (institution_id, role, untitled_sort_name, id);
CREATE INDEX members_by_status ON members (institution_id, active);
CREATE INDEX members_by_photo ON members (photo_file_id) WHERE photo_file_id IS NOT NULL;
CREATE INDEX members_by_search_text ON members USING gin (search_text gin_trgm_ops);

CREATE TABLE sign_in_attempts (
  state text PRIMARY KEY,
  institution_id uuid NOT NULL REFERENCES institutions,
  code_challenge text NOT NULL,
  redirect_uri text NOT NULL,
  language text NOT NULL,
  provider_verifier text NOT NULL,
  prompt_login boolean NOT NULL,
  -- These three are set once the provider has answered.
  code_hash text UNIQUE,
  subject text,
  identifiers text[],
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  institution_id uuid NOT NULL,
  member_id uuid NOT NULL,
  device_name text NOT NULL,
  app_version text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3) NOT NULL,
  FOREIGN KEY (institution_id, member_id) REFERENCES members
);
CREATE INDEX sessions_by_member ON sessions (institution_id, member_id);
