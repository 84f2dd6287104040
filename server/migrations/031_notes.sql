CREATE TABLE notes (
  id uuid PRIMARY KEY,
  sender_id uuid NOT NULL REFERENCES members,
  recipient_ids uuid[] NOT NULL,
  sealed_body bytea NOT NULL,
  secure boolean NOT NULL,
  state text NOT NULL CHECK (state IN ('scheduled', 'sent', 'cancelled')),
  scheduled_at timestamptz(3),
  sent_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON notes (sender_id, sent_at DESC, id DESC) WHERE state = 'sent';
CREATE INDEX ON notes (sender_id, scheduled_at DESC, id DESC) WHERE state <> 'sent';
CREATE INDEX ON notes (scheduled_at) WHERE state = 'scheduled';

-- A delivered note in one recipient's inbox.
CREATE TABLE note_entries (
  note_id uuid NOT NULL REFERENCES notes,
  member_id uuid NOT NULL REFERENCES members,
  sent_at timestamptz(3) NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  PRIMARY KEY (note_id, member_id)
);
CREATE INDEX ON note_entries (member_id, sent_at DESC, note_id DESC);
CREATE INDEX ON note_entries (member_id) WHERE NOT is_read;

CREATE TABLE note_pins (
  member_id uuid PRIMARY KEY REFERENCES members,
  pin_hash text NOT NULL
);
