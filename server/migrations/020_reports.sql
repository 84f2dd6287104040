CREATE TABLE report_forms (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  type text NOT NULL CHECK (type IN ('daily', 'occasional')),
  version integer NOT NULL,
  is_retired boolean NOT NULL DEFAULT false
);
CREATE INDEX ON report_forms (company_id);

-- A version never changes, so a report keeps the fields that it was written with.
CREATE TABLE report_form_versions (
  form_id uuid NOT NULL REFERENCES report_forms,
  version integer NOT NULL,
  name text NOT NULL,
  fields jsonb NOT NULL,
  PRIMARY KEY (form_id, version)
);

-- One row per span of dates, so that a change of duty does not rewrite who owed a report before.
CREATE TABLE report_duties (
  form_id uuid NOT NULL REFERENCES report_forms,
  starts_on date NOT NULL,
  ends_before date,
  unit_ids uuid[] NOT NULL,
  weekdays integer[] NOT NULL,
  due_time text NOT NULL,
  includes_heads boolean NOT NULL,
  PRIMARY KEY (form_id, starts_on)
);

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  author_id uuid NOT NULL,
  submission_hash text NOT NULL,
  type text NOT NULL CHECK (type IN ('daily', 'occasional')),
  report_date date NOT NULL,
  form_id uuid,
  form_version integer,
  version integer NOT NULL DEFAULT 1,
  needs_answer boolean NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  -- When the report got its report_date. It decides whether the report is late.
  filed_at timestamptz(3) NOT NULL,
  withdrawn_at timestamptz(3),
  withdrawn_from_ids uuid[],
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  form_values jsonb NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  -- The outside addresses of all versions together.
  external_emails text[] NOT NULL DEFAULT '{}',
  FOREIGN KEY (company_id, author_id) REFERENCES members (company_id, id),
  FOREIGN KEY (form_id, form_version) REFERENCES report_form_versions
);
CREATE UNIQUE INDEX reports_daily_key ON reports (company_id, report_date, author_id, form_id)
  NULLS NOT DISTINCT WHERE type = 'daily' AND withdrawn_at IS NULL;
CREATE INDEX ON reports (form_id, report_date);

-- A report in the list of one member, its author included. It repeats the columns that lists sort
-- and filter by, so that a page is one index scan.
CREATE TABLE report_entries (
  report_id uuid NOT NULL REFERENCES reports,
  member_id uuid NOT NULL REFERENCES members,
  author_id uuid NOT NULL,
  type text NOT NULL,
  form_id uuid,
  report_date date NOT NULL,
  sequence bigint NOT NULL,
  is_pinned boolean NOT NULL,
  is_added_later boolean NOT NULL,
  read_at timestamptz(3),
  confirmed_at timestamptz(3),
  PRIMARY KEY (report_id, member_id)
);
CREATE INDEX ON report_entries (member_id, report_date);
CREATE INDEX ON report_entries (member_id, is_pinned, report_date, sequence);
CREATE INDEX ON report_entries (member_id, type, is_pinned, report_date, sequence);
CREATE INDEX ON report_entries (member_id, author_id, is_pinned, report_date, sequence);
CREATE INDEX ON report_entries (member_id, form_id, is_pinned, report_date, sequence);
CREATE INDEX report_entries_unread ON report_entries (member_id, type, is_pinned, report_date, sequence)
  WHERE read_at IS NULL;

-- The earlier versions of a report. draft_id and submission_hash identify the edit that replaced one.
CREATE TABLE report_revisions (
  id uuid PRIMARY KEY,
  report_id uuid NOT NULL REFERENCES reports,
  version integer NOT NULL,
  draft_id uuid NOT NULL,
  submission_hash text NOT NULL,
  report_date date NOT NULL,
  form_version integer,
  form_values jsonb NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (report_id, version)
);

CREATE TABLE report_outside_copies (
  report_id uuid NOT NULL REFERENCES reports,
  version integer NOT NULL,
  mail_id uuid NOT NULL UNIQUE REFERENCES mails,
  external_emails text[] NOT NULL,
  PRIMARY KEY (report_id, version)
);

CREATE TABLE report_drafts (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES members,
  version integer NOT NULL,
  editor jsonb,
  content jsonb NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX ON report_drafts (author_id, updated_at, id);

-- source_id is the form, for the reminder before its deadline, or else the head who reminded.
CREATE TABLE report_reminders (
  source_id uuid NOT NULL,
  report_date date NOT NULL,
  sent_on date NOT NULL,
  member_id uuid NOT NULL REFERENCES members,
  PRIMARY KEY (sent_on, source_id, report_date, member_id)
);

CREATE TABLE away_periods (
  id uuid PRIMARY KEY,
  member_id uuid NOT NULL REFERENCES members,
  first_date date NOT NULL,
  last_date date NOT NULL CHECK (last_date >= first_date)
);
CREATE INDEX ON away_periods (member_id, last_date, id);
