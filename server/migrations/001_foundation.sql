-- A value sealed with SECRET_KEY, so that a start with another key is detected.
CREATE TABLE key_check (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  sealed_value bytea NOT NULL
);

CREATE TABLE companies (
  id uuid PRIMARY KEY,
  code text NOT NULL,
  name text NOT NULL,
  time_zone text NOT NULL,
  working_days integer[] NOT NULL DEFAULT '{1,2,3,4,5}' CHECK (cardinality(working_days) > 0),
  holidays date[] NOT NULL DEFAULT '{}',
  external_mail_allowed boolean NOT NULL DEFAULT true,
  external_mail_approver_ids uuid[] NOT NULL DEFAULT '{}'
);
CREATE UNIQUE INDEX companies_code_key ON companies (lower(code));

CREATE TABLE company_domains (
  domain text PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies
);
CREATE INDEX ON company_domains (company_id);

CREATE TABLE units (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  parent_id uuid,
  sort_order integer NOT NULL DEFAULT 0,
  head_id uuid,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, parent_id) REFERENCES units (company_id, id)
);

CREATE TABLE members (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  user_id text NOT NULL,
  name text NOT NULL,
  unit_id uuid,
  unit_changed_at timestamptz(3),
  title text NOT NULL DEFAULT '',
  phone text NOT NULL DEFAULT '',
  email text NOT NULL UNIQUE DEFERRABLE,
  recovery_email text,
  role text NOT NULL DEFAULT 'employee' CHECK (role IN ('employee', 'admin')),
  active boolean NOT NULL DEFAULT true,
  password_hash text,
  must_change_password boolean NOT NULL DEFAULT false,
  muted_modules text[] NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, unit_id) REFERENCES units (company_id, id)
);
CREATE UNIQUE INDEX members_user_id_key ON members (company_id, lower(user_id));
CREATE INDEX ON members (unit_id);
ALTER TABLE units ADD FOREIGN KEY (company_id, head_id) REFERENCES members (company_id, id);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  member_id uuid NOT NULL REFERENCES members,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (member_id);

CREATE TABLE lockouts (
  key_hash text PRIMARY KEY,
  failure_times timestamptz(3)[] NOT NULL DEFAULT '{}',
  locked_until timestamptz(3),
  updated_at timestamptz(3) NOT NULL
);

-- Every id that a device may choose is claimed here first. That makes creation idempotent, and
-- stops a member from reusing the id of another record to become a reader of its scope.
CREATE TABLE record_ids (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  kind text NOT NULL,
  creator_id uuid
);

-- The one access table. A group scope (a room or a project) covers many items.
CREATE TABLE scope_readers (
  company_id uuid NOT NULL,
  scope_id uuid NOT NULL,
  member_id uuid NOT NULL,
  is_group_scope boolean NOT NULL,
  can_read_locked boolean NOT NULL,
  PRIMARY KEY (scope_id, member_id),
  FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id)
);
CREATE INDEX ON scope_readers (member_id, scope_id) WHERE is_group_scope;

CREATE TABLE unlock_grants (
  token_hash text PRIMARY KEY,
  scope_id uuid NOT NULL,
  holder_id uuid NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON unlock_grants (scope_id);

CREATE TABLE files (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  uploaded_by uuid,
  sealed_name bytea NOT NULL,
  mime text NOT NULL,
  storage_key text NOT NULL,
  -- Both are null until the content has been written.
  size_bytes integer,
  cipher_parameters bytea,
  -- When the file was uploaded or last detached; null once it is known to be attached.
  unattached_since timestamptz(3)
);
CREATE INDEX ON files (unattached_since) WHERE unattached_since IS NOT NULL;

CREATE TABLE attachments (
  item_id uuid NOT NULL,
  file_id uuid NOT NULL REFERENCES files,
  scope_id uuid NOT NULL,
  position integer NOT NULL,
  is_locked boolean NOT NULL,
  PRIMARY KEY (item_id, file_id)
);
CREATE INDEX ON attachments (file_id);
CREATE INDEX ON attachments (scope_id);

-- The recipients of one event share its id.
CREATE TABLE notifications (
  id uuid NOT NULL,
  recipient_id uuid NOT NULL REFERENCES members,
  module text NOT NULL,
  source_id uuid NOT NULL,
  link jsonb NOT NULL,
  text text NOT NULL,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (id, recipient_id)
);
CREATE INDEX ON notifications (recipient_id, created_at, sequence);
CREATE INDEX ON notifications (recipient_id, module, created_at, sequence);
CREATE INDEX ON notifications (recipient_id, source_id) WHERE NOT read;
CREATE INDEX ON notifications (source_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  scope_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES members,
  text text NOT NULL,
  mention_ids uuid[] NOT NULL,
  created_at timestamptz(3) NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON comments (scope_id, sequence);

CREATE TABLE audit_entries (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  actor_id uuid NOT NULL REFERENCES members,
  action text NOT NULL,
  subject_id uuid,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON audit_entries (company_id, sequence DESC);
CREATE INDEX ON audit_entries (subject_id);
