CREATE TABLE my_groups (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES members,
  name text NOT NULL,
  member_ids uuid[] NOT NULL
);
CREATE INDEX ON my_groups (owner_id);

-- A row starts as a request. The mail job generates the code, so only its hash is ever stored.
CREATE TABLE password_codes (
  member_id uuid PRIMARY KEY REFERENCES members,
  requested_at timestamptz(3) NOT NULL,
  mail_state text NOT NULL DEFAULT 'queued' CHECK (mail_state IN ('queued', 'sent', 'failed')),
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz(3) NOT NULL,
  code_hash text,
  expires_at timestamptz(3)
);
CREATE INDEX ON password_codes (next_attempt_at) WHERE mail_state = 'queued';

-- Rate limits that must hold across server processes.
CREATE TABLE hourly_quotas (
  key_hash text PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON hourly_quotas (expires_at);
