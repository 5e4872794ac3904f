CREATE TYPE purchase_store AS ENUM ('app_store', 'google_play');

CREATE TYPE entitlement_status AS ENUM ('active', 'grace', 'expired');

CREATE TABLE entitlements (
    store purchase_store NOT NULL,
    platform_txn_id text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    product text NOT NULL,
    status entitlement_status NOT NULL,
    expires_at timestamptz NOT NULL,
    is_sandbox boolean NOT NULL,
    purchase_token text NOT NULL,
    -- The platform_txn_id of the subscription that this one replaced.
    replaced_txn_id text,
    created_at timestamptz NOT NULL DEFAULT now(),
    checked_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (store, platform_txn_id)
);

CREATE INDEX ON entitlements (user_id);
CREATE INDEX ON entitlements (replaced_txn_id) WHERE replaced_txn_id IS NOT NULL;

CREATE TABLE photos (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    unreferenced_since timestamptz,
    PRIMARY KEY (user_id, id)
);

CREATE TABLE shares (
    id text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    list_id uuid NOT NULL,
    title text NOT NULL,
    text text NOT NULL,
    color text,
    updated_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (user_id, list_id)
);
