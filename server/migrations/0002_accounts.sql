CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    is_email_verified boolean NOT NULL DEFAULT false,
    password_hash text,
    -- The greatest revision assigned to any of the user's records.
    revision bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    deletion_requested_at timestamptz
);

CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

CREATE TYPE sign_in_method AS ENUM ('password', 'magic_link');

-- A bearer token is valid only while the row named by its jti claim exists.
CREATE TABLE auth_tokens (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sign_in_method sign_in_method NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);

CREATE INDEX ON auth_tokens (user_id);

CREATE TYPE email_token_purpose AS ENUM ('sign_in', 'deletion');

CREATE TABLE email_tokens (
    token_hash bytea PRIMARY KEY,
    email text NOT NULL,
    purpose email_token_purpose NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    key_hash bytea PRIMARY KEY,
    request_count integer NOT NULL,
    window_ends_at timestamptz NOT NULL
);
