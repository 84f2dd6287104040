CREATE TABLE shared_addresses (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  address text NOT NULL UNIQUE,
  -- Active members only: a deactivation removes the member.
  member_ids uuid[] NOT NULL
);
CREATE INDEX ON shared_addresses (company_id, address);

-- The messages that a member has recently received, so that the gateway can safely send one again.
CREATE TABLE incoming_mail_receipts (
  fingerprint bytea NOT NULL,
  member_id uuid NOT NULL,
  received_at timestamptz(3) NOT NULL,
  PRIMARY KEY (fingerprint, member_id)
);
CREATE INDEX ON incoming_mail_receipts (received_at);
