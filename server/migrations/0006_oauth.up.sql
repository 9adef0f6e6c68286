-- Dynamically registered clients. A row belongs to no user: equal registrations share it.
CREATE TABLE oauth_clients (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    redirect_uris text[] NOT NULL,
    -- Null once a user has approved the client.
    expires_at timestamptz
);

CREATE TABLE oauth_requests (
    id uuid PRIMARY KEY,
    browser_secret_hash bytea NOT NULL,
    user_code_hash bytea NOT NULL UNIQUE,
    client_id text NOT NULL,
    client_name text NOT NULL,
    redirect_uri text NOT NULL,
    state text NOT NULL,
    code_challenge text NOT NULL,
    scopes text[] NOT NULL,
    -- The first user who entered the code.
    user_id uuid REFERENCES users ON DELETE CASCADE,
    -- Null until the user decides.
    is_approved boolean,
    is_redirected boolean NOT NULL DEFAULT false,
    expires_at timestamptz NOT NULL
);

CREATE INDEX oauth_requests_user ON oauth_requests (user_id) WHERE user_id IS NOT NULL;

-- A grant has the id of its request and of its connected client. Revoking deletes it.
CREATE TABLE oauth_grants (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_id text NOT NULL,
    redirect_uri text NOT NULL,
    code_challenge text NOT NULL,
    scopes text[] NOT NULL,
    resource text NOT NULL,
    expires_at timestamptz NOT NULL,
    FOREIGN KEY (user_id, id) REFERENCES connected_clients
);

CREATE INDEX oauth_grants_user ON oauth_grants (user_id);

CREATE TABLE oauth_tokens (
    token_hash bytea PRIMARY KEY,
    grant_id uuid NOT NULL REFERENCES oauth_grants ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('code', 'access', 'refresh')),
    used_at timestamptz,
    expires_at timestamptz NOT NULL
);

CREATE INDEX oauth_tokens_grant ON oauth_tokens (grant_id);
