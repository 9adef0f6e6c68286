-- The decoded text of a statement in preview. Neither the file nor its password is stored.
CREATE TABLE statement_uploads (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    statement_id uuid NOT NULL,
    content bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, statement_id),
    FOREIGN KEY (user_id, statement_id) REFERENCES statements
);

-- Ciphertext does not compress.
ALTER TABLE statement_uploads ALTER COLUMN content SET STORAGE EXTERNAL;

-- A statement row that a transaction typed by hand stands for.
CREATE TABLE statement_merges (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The id that the row's own transaction would have had.
    row_id uuid NOT NULL,
    statement_id uuid NOT NULL,
    transaction_id uuid NOT NULL,
    PRIMARY KEY (user_id, statement_id, row_id),
    FOREIGN KEY (user_id, statement_id) REFERENCES statements,
    FOREIGN KEY (user_id, transaction_id) REFERENCES transactions
);

CREATE INDEX statement_merges_transaction ON statement_merges (user_id, transaction_id);

-- The rows that an import skipped as duplicates. It inherits them if the import that added them is undone.
CREATE TABLE statement_duplicates (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    statement_id uuid NOT NULL,
    row_ids uuid[] NOT NULL,
    PRIMARY KEY (user_id, statement_id),
    FOREIGN KEY (user_id, statement_id) REFERENCES statements
);

-- The column mappings and bank accounts that a user's imports have confirmed.
CREATE TABLE statement_preferences (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    content bytea NOT NULL
);
