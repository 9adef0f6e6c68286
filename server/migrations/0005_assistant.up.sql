CREATE TABLE ai_keys (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    -- Encrypted with the user's data key.
    ciphertext bytea NOT NULL
);

-- A message that waits for the user's own model. A job takes over a row whose lease has ended.
CREATE TABLE parse_requests (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    message_id uuid NOT NULL,
    -- Replaced when the message is queued again, so that the reply to the old text is discarded.
    id uuid NOT NULL,
    attempt_count integer NOT NULL,
    leased_until timestamptz NOT NULL,
    PRIMARY KEY (user_id, message_id),
    FOREIGN KEY (user_id, message_id) REFERENCES messages
);

-- The next run of each enabled routine.
CREATE TABLE routine_schedules (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    routine_id uuid NOT NULL,
    -- The local date of next_run_at, which stays when the user's time zone changes.
    next_run_date date NOT NULL,
    next_run_at timestamptz NOT NULL,
    leased_until timestamptz,
    PRIMARY KEY (user_id, routine_id),
    FOREIGN KEY (user_id, routine_id) REFERENCES routines
);

CREATE INDEX routine_schedules_next_run ON routine_schedules (next_run_at);
