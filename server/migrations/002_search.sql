CREATE TABLE search_items (
  item_id uuid PRIMARY KEY,
  scope_id uuid NOT NULL,
  module text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- One element, so that GIN can index it without an extension.
  month_numbers integer[] NOT NULL,
  -- The readers' member ids, or the scope id of a group scope.
  audience uuid[] NOT NULL,
  signature bit(2048) NOT NULL,
  grams integer[] NOT NULL
);
ALTER TABLE search_items ALTER signature SET STORAGE PLAIN;
ALTER TABLE search_items ALTER grams SET STORAGE EXTERNAL;
CREATE INDEX search_items_lookup ON search_items USING gin (grams, audience, month_numbers)
  WITH (fastupdate = off);
CREATE INDEX ON search_items (scope_id);

CREATE TABLE search_texts (
  item_id uuid PRIMARY KEY REFERENCES search_items ON DELETE CASCADE,
  source_id uuid NOT NULL,
  link jsonb NOT NULL,
  title text NOT NULL,
  text text NOT NULL,
  normalized_text text NOT NULL
);
