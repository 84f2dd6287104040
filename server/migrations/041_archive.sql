CREATE TABLE archive_folders (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES members,
  name text NOT NULL
);
CREATE UNIQUE INDEX archive_folders_name_key ON archive_folders (owner_id, lower(name));

CREATE TABLE archive_items (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES members,
  folder_id uuid REFERENCES archive_folders ON DELETE SET NULL,
  -- No foreign key, because a snapshot outlives its source. All three are null for an upload.
  source_module text,
  source_id uuid,
  snapshot_text text,
  file_id uuid NOT NULL REFERENCES files,
  title text NOT NULL,
  shared_with uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON archive_items (owner_id, created_at DESC, id DESC);
CREATE INDEX ON archive_items (folder_id, created_at DESC, id DESC);
CREATE INDEX ON archive_items (file_id);
CREATE INDEX ON archive_items USING gin (shared_with);
