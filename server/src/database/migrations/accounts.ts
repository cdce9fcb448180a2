export const accountsMigration = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    display_name text,
    vehicle_type text not null,
    created_at bigint not null,
    trial_ends_at bigint not null,
    plan text not null default 'none',
    plan_period text,
    plan_expires_at bigint
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    token_hash text not null unique,
    created_at bigint not null,
    expires_at bigint not null
  );
  create index on sessions (user_id);

  create table sign_in_codes (
    email_hash text primary key,
    code_hash text not null,
    attempt_count integer not null,
    expires_at bigint not null
  );

  -- Unlogged, so counting a request waits for no disk write. A database crash resets the counts.
  create unlogged table rate_limits (
    subject text not null,
    name text not null,
    user_id uuid references users on delete cascade,
    request_count integer not null,
    expires_at bigint not null,
    primary key (subject, name)
  );
  create index on rate_limits (user_id);

  create table tombstones (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    kind text not null,
    expires_at bigint not null,
    primary key (user_id, id, kind)
  );
  create index on tombstones (expires_at);
`;
