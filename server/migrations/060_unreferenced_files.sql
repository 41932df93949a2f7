-- Stored files that no committed row names: uploads in progress, and files whose
-- row was deleted. An entry outlives its file, so a crash leaves no unknown file.
CREATE TABLE unreferenced_files (
  path text PRIMARY KEY,
  created_at timestamptz(3) NOT NULL
);
