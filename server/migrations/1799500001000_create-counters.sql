-- Up Migration
-- email_hash or ip_hash is the empty string when the limit is not scoped to it.
CREATE TABLE rate_limits (
  email_hash text NOT NULL,
  ip_hash text NOT NULL,
  name text NOT NULL,
  request_count integer NOT NULL,
  resets_at timestamptz NOT NULL,
  PRIMARY KEY (email_hash, ip_hash, name)
);

CREATE TABLE visitors (
  installation_hash text PRIMARY KEY,
  message_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE coach_usage (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  day date NOT NULL,
  message_count integer NOT NULL,
  resets_at timestamptz NOT NULL
);

-- Down Migration
DROP TABLE coach_usage, visitors, rate_limits;
