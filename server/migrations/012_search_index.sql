-- Gives each catalog tag its posting list and its bit in tag_mask. The server
-- adds new tags when it starts; a number never changes.
CREATE TABLE search_tags (
  tag text PRIMARY KEY,
  tag_number smallint NOT NULL UNIQUE,
  CONSTRAINT tag_fits_in_mask CHECK (tag_number BETWEEN 1 AND 191)
);

CREATE FUNCTION build_tag_mask(tag_numbers smallint[]) RETURNS bit(192)
LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  tag_mask bit(192) := 0::bit(192);
  tag_number smallint;
BEGIN
  FOREACH tag_number IN ARRAY tag_numbers LOOP
    tag_mask := set_bit(tag_mask, tag_number, 1);
  END LOOP;
  RETURN tag_mask;
END $$;

-- Numbers each combination of purpose, prefecture and gender.
CREATE TABLE search_groups AS
SELECT row_number() OVER (ORDER BY purpose, prefecture, gender)::smallint AS group_number, *
FROM unnest(enum_range(NULL::purpose)) AS purpose,
     unnest(enum_range(NULL::prefecture)) AS prefecture,
     unnest(enum_range(NULL::gender)) AS gender;

ALTER TABLE search_groups ADD PRIMARY KEY (purpose, prefecture, gender);

-- A bucket is one group's part of one list. It is a single column because the planner
-- applies "= ANY" to an index's first column always, and to later ones only by estimate.
CREATE FUNCTION get_bucket_number(list_number smallint, group_number smallint) RETURNS integer
LANGUAGE sql IMMUTABLE
RETURN list_number * 65536 + group_number;

-- One row per searchable member and tag, and one in list 0, which holds everyone.
CREATE TABLE search_postings (
  member_number integer NOT NULL,
  list_number smallint NOT NULL,
  -- How many of the member's tags are numbered below list_number.
  lower_tag_count smallint NOT NULL,
  bucket_number integer NOT NULL,
  birth_date date NOT NULL,
  is_verified boolean NOT NULL,
  tag_mask bit(192) NOT NULL,
  PRIMARY KEY (member_number, list_number)
) WITH (
  -- Index-only scans visit the heap for every page that changed since the last vacuum.
  -- With fewer members on a page, an edit affects fewer postings.
  fillfactor = 25,
  autovacuum_vacuum_scale_factor = 0.005,
  autovacuum_vacuum_insert_scale_factor = 0.005,
  autovacuum_vacuum_cost_limit = 2000
);

-- The default storage shortens the value's header, and each bit operation then copies the value.
ALTER TABLE search_postings ALTER tag_mask SET STORAGE PLAIN;

CREATE INDEX search_postings_buckets ON search_postings (bucket_number, birth_date, lower_tag_count, member_number)
  INCLUDE (is_verified, tag_mask);

-- What search_postings must hold. A bulk import can insert from it directly, and must then
-- fill search_members too, through which a search finds the numbers of blocked members.
CREATE VIEW expected_search_postings AS
SELECT
  users.member_number,
  list_number,
  bit_count(substring(member_tags.tag_mask FOR list_number))::smallint AS lower_tag_count,
  get_bucket_number(list_number, group_number) AS bucket_number,
  users.birth_date,
  users.verification = 'approved' AS is_verified,
  member_tags.tag_mask
FROM users
JOIN search_groups USING (purpose, prefecture, gender)
JOIN profiles ON profiles.user_id = users.id
JOIN avatars ON avatars.user_id = users.id
JOIN preferences ON preferences.user_id = users.id
CROSS JOIN LATERAL (
  SELECT array_agg(tag_number) AS tag_numbers, build_tag_mask(coalesce(array_agg(tag_number), '{}')) AS tag_mask
  FROM search_tags
  WHERE tag = ANY (profiles.tags)
) AS member_tags
CROSS JOIN unnest(0::smallint || member_tags.tag_numbers) AS list_number
WHERE users.status = 'active' AND NOT preferences.is_paused;

CREATE MATERIALIZED VIEW search_tag_counts AS
SELECT list_number AS tag_number, count(*) AS member_count FROM search_postings GROUP BY list_number;

CREATE UNIQUE INDEX search_tag_counts_tag ON search_tag_counts (tag_number);

-- The row that reindex_member locks. It also keeps the number of a member whose account was erased.
CREATE TABLE search_members (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  member_number integer NOT NULL
);

-- The trigger argument names the column that holds the user id.
CREATE FUNCTION reindex_member() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  changed_id uuid := to_jsonb(coalesce(NEW, OLD)) ->> TG_ARGV[0];
  changed_number integer;
BEGIN
  INSERT INTO search_members
  SELECT id, member_number FROM users WHERE id = changed_id AND member_number IS NOT NULL
  ON CONFLICT DO NOTHING;
  -- Of two transactions that change one member, the second waits here and then sees both changes.
  SELECT member_number INTO changed_number FROM search_members WHERE user_id = changed_id FOR UPDATE;
  DELETE FROM search_postings WHERE member_number = changed_number;
  INSERT INTO search_postings SELECT * FROM expected_search_postings WHERE member_number = changed_number;
  RETURN NULL;
END $$;

-- The triggers run at commit, so their lock is a transaction's last and adds no lock-order rule for services.
CREATE CONSTRAINT TRIGGER reindex_member
AFTER UPDATE OF status, verification, purpose, gender, birth_date, prefecture ON users
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION reindex_member('id');

CREATE CONSTRAINT TRIGGER reindex_member
AFTER INSERT OR DELETE OR UPDATE OF tags ON profiles
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION reindex_member('user_id');

CREATE CONSTRAINT TRIGGER reindex_member
AFTER INSERT OR DELETE ON avatars
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION reindex_member('user_id');

CREATE CONSTRAINT TRIGGER reindex_member
AFTER INSERT OR DELETE OR UPDATE OF is_paused ON preferences
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION reindex_member('user_id');
