-- A room's members are the readers of its scope.
CREATE TABLE rooms (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  last_sequence bigint NOT NULL DEFAULT 0,
  -- The time of the last message, or of creation while there is none.
  last_activity_at timestamptz(3) NOT NULL
);

CREATE TABLE room_read_positions (
  room_id uuid NOT NULL,
  member_id uuid NOT NULL,
  read_sequence bigint NOT NULL,
  PRIMARY KEY (member_id, room_id),
  FOREIGN KEY (room_id, member_id) REFERENCES scope_readers (scope_id, member_id) ON DELETE CASCADE
);

-- sequence counts from 1 in each room. It is assigned under the room's row lock, so it has no
-- gaps and follows commit order.
CREATE TABLE chat_messages (
  id uuid PRIMARY KEY,
  room_id uuid NOT NULL REFERENCES rooms,
  sequence bigint NOT NULL,
  sender_id uuid NOT NULL REFERENCES members,
  text text NOT NULL,
  emoticon_id text,
  mention_ids uuid[] NOT NULL,
  attachment_id uuid,
  sent_at timestamptz(3) NOT NULL,
  UNIQUE (room_id, sequence)
);

CREATE TABLE meetings (
  id uuid PRIMARY KEY,
  room_id uuid NOT NULL REFERENCES rooms,
  session_name text NOT NULL,
  started_by uuid NOT NULL REFERENCES members,
  started_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3),
  version integer NOT NULL DEFAULT 0
);
CREATE UNIQUE INDEX ON meetings (room_id) WHERE ended_at IS NULL;
CREATE INDEX ON meetings (room_id, started_at DESC, id DESC);

-- A peer is one socket's presence in a meeting. The process that holds the socket renews its lease.
CREATE TABLE meeting_peers (
  id uuid PRIMARY KEY,
  meeting_id uuid NOT NULL REFERENCES meetings,
  room_id uuid NOT NULL REFERENCES rooms,
  member_id uuid NOT NULL REFERENCES members,
  connection_id uuid NOT NULL,
  is_muted boolean NOT NULL,
  is_camera_on boolean NOT NULL,
  lease_expires_at timestamptz(3) NOT NULL,
  join_order bigint GENERATED ALWAYS AS IDENTITY,
  UNIQUE (room_id, member_id)
);
CREATE INDEX ON meeting_peers (meeting_id);
CREATE INDEX ON meeting_peers (connection_id);

-- An SDP can exceed the NOTIFY payload limit, so a signal waits here until it is delivered.
CREATE TABLE meeting_signals (
  id uuid PRIMARY KEY,
  to_peer_id uuid NOT NULL REFERENCES meeting_peers ON DELETE CASCADE,
  payload jsonb NOT NULL
);
CREATE INDEX ON meeting_signals (to_peer_id);
