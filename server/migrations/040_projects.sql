-- The members of a project are the readers of its scope.
CREATE TABLE projects (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  created_by uuid NOT NULL REFERENCES members,
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE tasks (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  title text NOT NULL,
  assignee_id uuid REFERENCES members,
  status text NOT NULL CHECK (status IN ('todo', 'doing', 'done')),
  due_date date,
  created_by uuid NOT NULL REFERENCES members,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX ON tasks (project_id);
CREATE INDEX ON tasks (assignee_id, due_date, id) WHERE status <> 'done';

-- `text` is a sentence without the actor's name.
CREATE TABLE project_activities (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  actor_id uuid NOT NULL REFERENCES members,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON project_activities (project_id, sequence DESC);
