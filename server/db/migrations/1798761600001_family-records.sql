-- Up Migration

-- Devices choose ids, so every key starts with the family. A row's version is the family's
-- version when the row last changed.

CREATE TABLE children (
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  version integer NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  avatar text NOT NULL,
  color text NOT NULL,
  coin_balance integer NOT NULL DEFAULT 0 CHECK (coin_balance >= 0),
  held_coins integer NOT NULL DEFAULT 0 CHECK (held_coins >= 0),
  current_streak integer NOT NULL,
  best_streak integer NOT NULL,
  streak_mark json,
  one_step_mode boolean NOT NULL,
  read_aloud boolean NOT NULL,
  saving_for_reward_id uuid,
  picture_secret text[],
  position integer NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (family_id, id)
);

CREATE TABLE routines (
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  version integer NOT NULL,
  id uuid NOT NULL,
  title text NOT NULL,
  icon text,
  child_ids uuid[] NOT NULL,
  coin_value integer NOT NULL CHECK (coin_value > 0),
  days smallint[] NOT NULL,
  start_time text NOT NULL,
  reminder_time text,
  steps json NOT NULL,
  active boolean NOT NULL,
  revision uuid NOT NULL,
  periods json NOT NULL,
  position integer NOT NULL,
  created_at timestamptz NOT NULL,
  archived_at timestamptz,
  PRIMARY KEY (family_id, id)
);

CREATE TABLE runs (
  family_id uuid NOT NULL,
  version integer NOT NULL,
  id text COLLATE "C" NOT NULL,
  routine_id uuid NOT NULL,
  child_id uuid NOT NULL,
  date date NOT NULL,
  ticks json NOT NULL,
  checked_step_ids text[] NOT NULL,
  status text NOT NULL CHECK (status IN ('in_progress', 'submitted', 'approved')),
  round integer NOT NULL,
  coin_value integer,
  coins_awarded integer NOT NULL CHECK (coins_awarded >= 0),
  started_at timestamptz,
  submitted_at timestamptz,
  finish_minute integer,
  decided_at timestamptz,
  decided_by uuid,
  note text,
  redo_step_ids text[] NOT NULL,
  sent_back_until date,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (family_id, id),
  FOREIGN KEY (family_id, child_id) REFERENCES children ON DELETE CASCADE,
  FOREIGN KEY (family_id, routine_id) REFERENCES routines ON DELETE CASCADE
);
CREATE INDEX ON runs (family_id, version);
CREATE INDEX ON runs (family_id, updated_at);
CREATE INDEX ON runs (family_id) WHERE status = 'submitted';

CREATE TABLE days_off (
  family_id uuid NOT NULL,
  version integer NOT NULL,
  id uuid NOT NULL,
  child_id uuid NOT NULL,
  first_day date NOT NULL,
  last_day date NOT NULL CHECK (last_day >= first_day),
  routine_id uuid,
  PRIMARY KEY (family_id, id),
  FOREIGN KEY (family_id, child_id) REFERENCES children ON DELETE CASCADE,
  FOREIGN KEY (family_id, routine_id) REFERENCES routines ON DELETE CASCADE
);

CREATE TABLE history (
  family_id uuid NOT NULL,
  version integer NOT NULL,
  id text COLLATE "C" NOT NULL,
  child_id uuid NOT NULL,
  month text NOT NULL,
  packed json NOT NULL,
  PRIMARY KEY (family_id, id),
  FOREIGN KEY (family_id, child_id) REFERENCES children ON DELETE CASCADE
);

CREATE TABLE trophies (
  family_id uuid NOT NULL,
  version integer NOT NULL,
  id text COLLATE "C" NOT NULL,
  child_id uuid NOT NULL,
  threshold smallint NOT NULL,
  earned_at timestamptz NOT NULL,
  PRIMARY KEY (family_id, id),
  FOREIGN KEY (family_id, child_id) REFERENCES children ON DELETE CASCADE
);

CREATE TABLE rewards (
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  version integer NOT NULL,
  id uuid NOT NULL,
  title text NOT NULL,
  price integer NOT NULL CHECK (price > 0),
  emoji text NOT NULL,
  active boolean NOT NULL,
  position integer NOT NULL,
  created_at timestamptz NOT NULL,
  archived_at timestamptz,
  PRIMARY KEY (family_id, id)
);

CREATE TABLE puzzles (
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  version integer NOT NULL,
  id uuid NOT NULL,
  title text NOT NULL,
  image_path text,
  pieces smallint NOT NULL CHECK (pieces IN (9, 16, 25)),
  price integer NOT NULL CHECK (price > 0),
  unlocked_by uuid[] NOT NULL,
  position integer NOT NULL,
  created_at timestamptz NOT NULL,
  archived_at timestamptz,
  PRIMARY KEY (family_id, id)
);

CREATE TABLE puzzle_progress (
  family_id uuid NOT NULL,
  version integer NOT NULL,
  id text COLLATE "C" NOT NULL,
  child_id uuid NOT NULL,
  puzzle_id uuid NOT NULL,
  round integer NOT NULL,
  placed_pieces smallint[] NOT NULL,
  completed_at timestamptz,
  PRIMARY KEY (family_id, id),
  FOREIGN KEY (family_id, child_id) REFERENCES children ON DELETE CASCADE,
  FOREIGN KEY (family_id, puzzle_id) REFERENCES puzzles ON DELETE CASCADE
);

CREATE TABLE purchases (
  family_id uuid NOT NULL,
  version integer NOT NULL,
  id uuid NOT NULL,
  child_id uuid NOT NULL,
  reward_id uuid,
  puzzle_id uuid,
  title text NOT NULL,
  emoji text NOT NULL,
  price integer NOT NULL CHECK (price > 0),
  status text NOT NULL CHECK (status IN ('pending', 'fulfilled', 'declined')),
  date date NOT NULL,
  created_at timestamptz NOT NULL,
  decided_at timestamptz,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (family_id, id),
  FOREIGN KEY (family_id, child_id) REFERENCES children ON DELETE CASCADE,
  FOREIGN KEY (family_id, reward_id) REFERENCES rewards ON DELETE CASCADE,
  FOREIGN KEY (family_id, puzzle_id) REFERENCES puzzles ON DELETE CASCADE,
  CHECK ((reward_id IS NULL) <> (puzzle_id IS NULL))
);
CREATE INDEX ON purchases (family_id, version);

CREATE TABLE ledger (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  family_id uuid NOT NULL,
  child_id uuid NOT NULL,
  amount integer NOT NULL CHECK (amount <> 0),
  kind text NOT NULL CHECK (kind IN ('run', 'undo', 'purchase', 'refund', 'adjustment')),
  source_id text NOT NULL,
  at timestamptz NOT NULL,
  FOREIGN KEY (family_id, child_id) REFERENCES children ON DELETE CASCADE
);
CREATE INDEX ON ledger (family_id, child_id);

CREATE TABLE entries (
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  version integer NOT NULL,
  id uuid NOT NULL,
  author_type text NOT NULL CHECK (author_type IN ('child', 'parent')),
  child_id uuid,
  date date NOT NULL,
  ciphertext text NOT NULL,
  nonce text NOT NULL,
  key_version integer NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (family_id, id),
  FOREIGN KEY (family_id, child_id) REFERENCES children ON DELETE CASCADE
);
CREATE INDEX ON entries (family_id, version);

CREATE TABLE key_envelopes (
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  version integer NOT NULL,
  id text COLLATE "C" NOT NULL,
  parent_uid uuid NOT NULL,
  device_id text NOT NULL,
  key_version integer NOT NULL,
  wrapped_key text NOT NULL,
  PRIMARY KEY (family_id, id)
);

CREATE TABLE tombstones (
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  version integer NOT NULL,
  table_name text NOT NULL,
  id text COLLATE "C" NOT NULL,
  PRIMARY KEY (family_id, table_name, id)
);
CREATE INDEX ON tombstones (family_id, version);

-- The result of every mutation, so that one sent again gets the same answer and changes nothing.
CREATE TABLE mutations (
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  id uuid NOT NULL,
  status smallint NOT NULL,
  error json,
  PRIMARY KEY (family_id, id)
);
