-- Up Migration

CREATE TABLE accounts (
  uid uuid PRIMARY KEY,
  email text,
  password_hash text,
  provider text CHECK (provider IN ('apple', 'google')),
  subject text,
  revocation_token text,
  family_id uuid,
  joined_at timestamptz,
  UNIQUE (provider, subject),
  CHECK (password_hash IS NOT NULL OR subject IS NOT NULL)
);
-- An Apple or Google account may share its address with a password account, and stays apart.
CREATE UNIQUE INDEX accounts_password_email ON accounts (email) WHERE password_hash IS NOT NULL;
CREATE INDEX ON accounts (family_id);

CREATE TABLE families (
  id uuid PRIMARY KEY,
  owner_uid uuid NOT NULL UNIQUE REFERENCES accounts ON DELETE CASCADE,
  name text NOT NULL,
  pin_hash text NOT NULL,
  premium_until timestamptz,
  time_zone text NOT NULL,
  week_starts_on smallint NOT NULL CHECK (week_starts_on BETWEEN 0 AND 6),
  key_version integer NOT NULL,
  key_check text,
  created_at timestamptz NOT NULL,
  -- A sync cursor is an epoch and a version. Restoring a backup starts a new epoch.
  epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  version integer NOT NULL DEFAULT 0,
  -- The version at which each table last changed, so that a sync reads only those that did.
  table_versions jsonb NOT NULL DEFAULT '{}'
);
ALTER TABLE accounts ADD FOREIGN KEY (family_id) REFERENCES families ON DELETE SET NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- Of the newest refresh token that has been used. Older ones are refused.
  generation integer NOT NULL DEFAULT 0,
  refreshed_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (uid);

CREATE TABLE devices (
  parent_uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id text NOT NULL,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  push_token text,
  platform text NOT NULL CHECK (platform IN ('ios', 'android', 'web')),
  PRIMARY KEY (parent_uid, id)
);
CREATE INDEX ON devices (session_id);
CREATE INDEX ON devices USING hash (push_token);

-- Invites, reset codes, sealed keys on their way to a device, and identity tokens already used.
CREATE TABLE codes (
  kind text NOT NULL CHECK (kind IN ('invite', 'reset', 'device', 'recovery', 'identity')),
  key text NOT NULL,
  family_id uuid REFERENCES families ON DELETE CASCADE,
  uid uuid REFERENCES accounts ON DELETE CASCADE,
  content json,
  expires_at timestamptz,
  PRIMARY KEY (kind, key)
);
CREATE INDEX ON codes (family_id);
CREATE INDEX ON codes (uid);

CREATE TABLE entitlements (
  source text NOT NULL,
  purchase_id text NOT NULL,
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  product_id text NOT NULL,
  expires_at timestamptz NOT NULL,
  check_at timestamptz,
  PRIMARY KEY (source, purchase_id)
);
CREATE INDEX ON entitlements (family_id);
CREATE INDEX ON entitlements (check_at);

-- Tries at one secret, such as an account's password, from any address.
CREATE TABLE attempts (
  key text PRIMARY KEY,
  count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Requests from one address, in the shape that rate-limiter-flexible expects.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
