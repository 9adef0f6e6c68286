CREATE TABLE users (
    id uuid PRIMARY KEY,
    email_hash bytea UNIQUE,
    wrapped_key bytea,
    master_key_version integer NOT NULL,
    -- The last revision assigned to one of the user's records, and the write that assigned it.
    revision bigint NOT NULL DEFAULT 0,
    last_mutation_id uuid NOT NULL DEFAULT gen_random_uuid(),
    last_mutation_at timestamptz NOT NULL DEFAULT now(),
    created_at timestamptz NOT NULL,
    deleted_at timestamptz,
    CHECK ((deleted_at IS NULL) = (email_hash IS NOT NULL)),
    CHECK ((deleted_at IS NULL) = (wrapped_key IS NOT NULL))
) WITH (fillfactor = 80);

CREATE INDEX users_deleted ON users (deleted_at) WHERE deleted_at IS NOT NULL;

-- Tells a deleted account's devices to erase their data. A user who is merely missing, as in a
-- database that awaits its restore, must not have that effect.
CREATE TABLE deletion_markers (
    user_id_hash bytea PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
    email_hash bytea PRIMARY KEY,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    key_hash bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
