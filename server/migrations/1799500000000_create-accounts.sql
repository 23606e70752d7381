-- Up Migration
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text,
  is_email_verified boolean NOT NULL DEFAULT false
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sign_in_method text NOT NULL CHECK (sign_in_method IN ('password', 'email')),
  active_generation integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Replaced tokens are kept so that their reuse can be detected.
CREATE TABLE refresh_tokens (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  generation integer NOT NULL,
  token_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (session_id, generation)
);

CREATE TABLE email_links (
  email text PRIMARY KEY,
  token_hash text NOT NULL UNIQUE,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE entitlements (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  source text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Down Migration
DROP TABLE entitlements, email_links, refresh_tokens, sessions, users;
