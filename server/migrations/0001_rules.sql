-- The row with the greatest activated_at is the one that GET /rules/latest serves.
CREATE TABLE rules_snapshots (
    version text PRIMARY KEY,
    gzip_body bytea NOT NULL,
    unit_count integer NOT NULL,
    activated_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
