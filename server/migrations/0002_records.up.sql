-- Each record table keeps the whole record as encrypted JSON in content, which is null once a
-- deleted record has been erased. The other columns copy the ids, dates and statuses that
-- constraints and queries need. Every key includes user_id, so no row can reference another
-- user's row.

CREATE TABLE profiles (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id),
    CHECK (id = user_id)
);

CREATE TYPE message_role AS ENUM ('user', 'assistant');
CREATE TYPE message_status AS ENUM ('queued', 'parsing', 'parsed', 'failed');

CREATE TABLE messages (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    role message_role NOT NULL,
    status message_status NOT NULL,
    reply_to_id uuid,
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, reply_to_id) REFERENCES messages
);

CREATE INDEX messages_reply_to ON messages (reply_to_id) WHERE reply_to_id IS NOT NULL;

CREATE TYPE parsed_item_status AS ENUM ('pending', 'saved', 'dropped');

CREATE TABLE parsed_items (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    message_id uuid NOT NULL,
    status parsed_item_status NOT NULL,
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, message_id) REFERENCES messages
);

CREATE INDEX parsed_items_message ON parsed_items (message_id);

CREATE TYPE goal_status AS ENUM ('active', 'achieved', 'dropped');

CREATE TABLE goals (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    status goal_status NOT NULL,
    deadline date,
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id)
);

CREATE TYPE item_type AS ENUM ('task', 'grocery', 'appointment');
CREATE TYPE item_status AS ENUM ('open', 'done', 'cancelled');

CREATE TABLE items (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    type item_type NOT NULL,
    status item_status NOT NULL,
    due_at timestamptz,
    due_date date,
    completed_at timestamptz,
    goal_id uuid,
    message_id uuid,
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, goal_id) REFERENCES goals,
    FOREIGN KEY (user_id, message_id) REFERENCES messages,
    CHECK (due_at IS NULL OR due_date IS NULL)
) WITH (fillfactor = 90);

CREATE INDEX items_open ON items (user_id) WHERE status = 'open' AND deleted_at IS NULL;
CREATE INDEX items_goal ON items (goal_id) WHERE goal_id IS NOT NULL;
CREATE INDEX items_message ON items (message_id) WHERE message_id IS NOT NULL;

CREATE TYPE memory_kind AS ENUM ('person', 'thing');

CREATE TABLE memory_entries (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    kind memory_kind NOT NULL,
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id)
);

CREATE TABLE savings_goals (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id)
);

CREATE TABLE savings_deposits (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    savings_goal_id uuid NOT NULL,
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, savings_goal_id) REFERENCES savings_goals
);

CREATE INDEX savings_deposits_savings_goal ON savings_deposits (savings_goal_id);

CREATE TABLE bills (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    due_day integer NOT NULL CHECK (due_day BETWEEN 1 AND 31),
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id)
);

CREATE TABLE bill_payments (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    bill_id uuid NOT NULL,
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, bill_id) REFERENCES bills
);

CREATE INDEX bill_payments_bill ON bill_payments (bill_id);

CREATE TABLE receivables (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    person_id uuid,
    due_date date,
    settled boolean NOT NULL,
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, person_id) REFERENCES memory_entries
);

CREATE INDEX receivables_person ON receivables (person_id) WHERE person_id IS NOT NULL;

CREATE TABLE repayments (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    receivable_id uuid NOT NULL,
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, receivable_id) REFERENCES receivables
);

CREATE INDEX repayments_receivable ON repayments (receivable_id);

CREATE TABLE bank_accounts (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id)
);

CREATE TYPE statement_status AS ENUM ('preview', 'imported', 'failed');

CREATE TABLE statements (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    bank_account_id uuid,
    status statement_status NOT NULL,
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, bank_account_id) REFERENCES bank_accounts
);

CREATE INDEX statements_bank_account ON statements (bank_account_id) WHERE bank_account_id IS NOT NULL;

CREATE TABLE category_rules (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id)
);

CREATE TABLE transactions (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    statement_id uuid,
    date date NOT NULL,
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, statement_id) REFERENCES statements
);

CREATE INDEX transactions_date ON transactions (user_id, date);
CREATE INDEX transactions_statement ON transactions (statement_id) WHERE statement_id IS NOT NULL;

CREATE TABLE routines (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    enabled boolean NOT NULL,
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id)
);

CREATE TYPE client_status AS ENUM ('active', 'revoked');

CREATE TABLE connected_clients (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    status client_status NOT NULL,
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id)
);

CREATE TYPE proposal_status AS ENUM ('pending', 'approved', 'rejected', 'expired');

CREATE TABLE proposals (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    client_id uuid,
    routine_id uuid,
    status proposal_status NOT NULL,
    expires_at timestamptz NOT NULL,
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, client_id) REFERENCES connected_clients,
    FOREIGN KEY (user_id, routine_id) REFERENCES routines
);

CREATE INDEX proposals_pending ON proposals (expires_at) WHERE status = 'pending';
CREATE INDEX proposals_client ON proposals (client_id) WHERE client_id IS NOT NULL;
CREATE INDEX proposals_routine ON proposals (routine_id) WHERE routine_id IS NOT NULL;

CREATE TYPE summary_source AS ENUM ('app', 'checkin');

CREATE TABLE summaries (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    date date NOT NULL,
    source summary_source NOT NULL,
    proposal_id uuid,
    content bytea,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, proposal_id) REFERENCES proposals,
    UNIQUE (user_id, date, source)
);

CREATE INDEX summaries_proposal ON summaries (proposal_id) WHERE proposal_id IS NOT NULL;

CREATE TABLE record_versions (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    record_id uuid NOT NULL,
    entity text NOT NULL,
    revision bigint NOT NULL,
    -- For each field edited since the record was created: when, and by which session.
    field_stamps json NOT NULL,
    PRIMARY KEY (record_id, user_id, entity)
);

CREATE UNIQUE INDEX record_versions_revision ON record_versions (user_id, revision);

-- Makes a replayed mutation a no-op, and proves that a cursor belongs to this database's history.
CREATE TABLE applied_mutations (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    applied_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
