CREATE TYPE team_level AS ENUM ('youth', 'high_school', 'college', 'other');
CREATE TYPE role AS ENUM ('admin', 'coach', 'player', 'parent');
CREATE TYPE membership_status AS ENUM ('active', 'removed');
CREATE TYPE throwing_hand AS ENUM ('left', 'right');
CREATE TYPE sign_in_method AS ENUM ('code', 'password', 'pairing');
CREATE TYPE invite_status AS ENUM ('pending', 'accepted', 'revoked', 'expired');
CREATE TYPE delivery_status AS ENUM ('queued', 'sent', 'retrying', 'failed');
CREATE TYPE access_request_status AS ENUM ('submitted', 'approved', 'declined');

CREATE TABLE teams (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    level team_level NOT NULL,
    season_start date NOT NULL,
    season_end date NOT NULL CHECK (season_end >= season_start),
    is_season_confirmed boolean NOT NULL DEFAULT false,
    time_zone text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    password_hash text,
    created_at timestamptz NOT NULL
);

CREATE TABLE memberships (
    id uuid PRIMARY KEY,
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    -- Null for a player without an email address, and after erasure.
    user_id uuid REFERENCES users,
    role role NOT NULL,
    status membership_status NOT NULL DEFAULT 'active',
    display_name text NOT NULL,
    time_zone text NOT NULL,
    jersey_number integer CHECK (jersey_number BETWEEN 0 AND 999),
    position text,
    throws throwing_hand,
    -- The first day of the month.
    birth_month date,
    -- True for a parent who lost access with their last player, and regains it with that player.
    is_removed_with_player boolean NOT NULL DEFAULT false,
    is_erased boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    CHECK (user_id IS NOT NULL OR role = 'player' OR is_erased),
    CHECK (status = 'removed' OR NOT is_erased)
);
CREATE INDEX ON memberships (team_id);
CREATE INDEX ON memberships (user_id);
CREATE UNIQUE INDEX ON memberships (team_id, user_id, role) WHERE role <> 'player';

CREATE TABLE parent_links (
    parent_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    player_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    PRIMARY KEY (parent_id, player_id)
);
CREATE INDEX ON parent_links (player_id);

CREATE TABLE guardian_consents (
    player_id uuid PRIMARY KEY REFERENCES memberships ON DELETE CASCADE,
    guardian_name text NOT NULL,
    notice_version integer NOT NULL,
    consented_at timestamptz NOT NULL
);

CREATE TABLE auth_tokens (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sign_in_method sign_in_method NOT NULL,
    -- The only membership that a paired device may act as.
    paired_membership_id uuid REFERENCES memberships ON DELETE CASCADE,
    device_name text,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL,
    CHECK ((sign_in_method = 'pairing') = (paired_membership_id IS NOT NULL))
);
CREATE INDEX ON auth_tokens (user_id);
CREATE INDEX ON auth_tokens (paired_membership_id);

CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE pairing_codes (
    membership_id uuid PRIMARY KEY REFERENCES memberships ON DELETE CASCADE,
    code_digest text NOT NULL UNIQUE,
    device_name text,
    expires_at timestamptz NOT NULL
);

CREATE TABLE invites (
    id uuid PRIMARY KEY,
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    email text NOT NULL,
    role role NOT NULL,
    -- The existing player membership that accepting attaches a user to.
    player_id uuid REFERENCES memberships ON DELETE CASCADE,
    code text NOT NULL UNIQUE,
    -- `expired` is derived from `expires_at` on read, and never stored.
    status invite_status NOT NULL DEFAULT 'pending' CHECK (status <> 'expired'),
    delivery_status delivery_status NOT NULL DEFAULT 'queued',
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK (player_id IS NULL OR role = 'player')
);
CREATE INDEX ON invites (team_id);
CREATE INDEX ON invites (email);
CREATE INDEX ON invites (player_id);
CREATE UNIQUE INDEX ON invites (player_id) WHERE status = 'pending';

CREATE TABLE invite_links (
    invite_id uuid NOT NULL REFERENCES invites ON DELETE CASCADE,
    player_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    PRIMARY KEY (invite_id, player_id)
);
CREATE INDEX ON invite_links (player_id);

CREATE TABLE access_requests (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    email text NOT NULL,
    team_name text NOT NULL,
    level team_level NOT NULL,
    roster_size integer NOT NULL,
    time_zone text NOT NULL,
    status access_request_status NOT NULL DEFAULT 'submitted',
    created_at timestamptz NOT NULL
);
CREATE INDEX ON access_requests (email);

CREATE TABLE rate_limit_windows (
    -- A keyed digest of the limit and its subject, so that no email or IP address is stored.
    key text PRIMARY KEY,
    hit_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE queued_jobs (
    id uuid PRIMARY KEY,
    payload jsonb NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    run_at timestamptz NOT NULL
);
CREATE INDEX ON queued_jobs (run_at);
