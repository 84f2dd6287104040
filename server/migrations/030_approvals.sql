CREATE TABLE approval_templates (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  fields jsonb NOT NULL,
  default_line uuid[] NOT NULL,
  line_editable boolean NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON approval_templates (company_id, created_at, id);

-- A document has its own copy of the template, which may be edited or deleted later.
CREATE TABLE approvals (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES members,
  template_id uuid NOT NULL,
  template_name text NOT NULL,
  fields jsonb NOT NULL,
  line_editable boolean NOT NULL,
  field_values jsonb NOT NULL,
  line jsonb NOT NULL,
  earlier_decisions jsonb NOT NULL,
  state text NOT NULL CHECK (state IN ('draft', 'pending', 'approved', 'rejected', 'returned')),
  version integer NOT NULL,
  -- Identifies the request that last submitted the document, so that its retry changes nothing.
  submission_hash text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL
);

-- The list filter under which each participant finds a document.
CREATE TABLE approval_entries (
  approval_id uuid NOT NULL REFERENCES approvals ON DELETE CASCADE,
  member_id uuid NOT NULL REFERENCES members,
  list_filter text NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (approval_id, member_id)
);
CREATE INDEX ON approval_entries (member_id, list_filter, updated_at DESC, approval_id DESC);
