CREATE TYPE record_kind AS ENUM ('list', 'game', 'collection_item');

CREATE TABLE records (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    kind record_kind NOT NULL,
    updated_at timestamptz NOT NULL,
    -- NULL in a tombstone. Unlike jsonb, json keeps the received text, so body_size is also the size sent.
    body json,
    body_size integer NOT NULL,
    -- The photo that body.photoUri references.
    photo_id uuid,
    conflict_of uuid,
    revision bigint NOT NULL,
    change_id uuid NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, revision)
);

CREATE INDEX ON records (user_id, photo_id) WHERE photo_id IS NOT NULL;

-- Makes a repeated push idempotent.
CREATE TABLE applied_changes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    change_id uuid NOT NULL,
    updated_at timestamptz NOT NULL,
    applied_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, change_id)
);

CREATE INDEX ON applied_changes (applied_at);
