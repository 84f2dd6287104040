CREATE TABLE search_items (
  item_id uuid PRIMARY KEY,
  scope_id uuid NOT NULL,
  module text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  year integer NOT NULL,
  -- The readers' member ids, or the scope id of a group scope.
  audience uuid[] NOT NULL,
  signature bit(2048) NOT NULL,
  keys integer[] NOT NULL
);
ALTER TABLE search_items ALTER signature SET STORAGE PLAIN;
ALTER TABLE search_items ALTER keys SET STORAGE EXTERNAL;
-- The pending list batches insertions, but every search scans it, so it holds only 256 kB.
CREATE INDEX search_items_lookup ON search_items USING gin (keys, audience)
  WITH (gin_pending_list_limit = 256);
CREATE INDEX ON search_items (year);
CREATE INDEX ON search_items (scope_id);

CREATE TABLE search_texts (
  item_id uuid PRIMARY KEY REFERENCES search_items ON DELETE CASCADE,
  source_id uuid NOT NULL,
  link jsonb NOT NULL,
  title text NOT NULL,
  text text NOT NULL,
  normalized_text text NOT NULL
);
