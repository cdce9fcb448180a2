export const familyMigration = `
  create table family_invites (
    code_hash text primary key,
    user_id uuid not null references users on delete cascade,
    expires_at bigint not null
  );
  create index on family_invites (user_id);

  -- user_id is the owner. Removing a viewer deletes the row.
  create table family_grants (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    viewer_user_id uuid not null references users on delete cascade,
    created_at bigint not null,
    unique (user_id, viewer_user_id),
    check (user_id <> viewer_user_id)
  );
  create index on family_grants (viewer_user_id);

  -- Unlogged and with no index on a changing column, so an update waits for no disk write and no
  -- position reaches a backup. After a database crash the next update refills the row.
  create unlogged table live_positions (
    user_id uuid primary key references users on delete cascade,
    trip_id uuid not null,
    timestamp bigint not null,
    position json,
    expires_at bigint not null
  );

  create index on media (user_id, timestamp) where kind = 'photo' and camera = 'road';
`;
