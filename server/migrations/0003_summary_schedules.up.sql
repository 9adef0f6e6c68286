-- A profile is encrypted, so the instant of its next morning summary is kept here for the job.
CREATE TABLE summary_schedules (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    due_at timestamptz NOT NULL,
    -- due_at, or the end of a replica's claim.
    claimable_at timestamptz NOT NULL
);

CREATE INDEX summary_schedules_claimable ON summary_schedules (claimable_at);
