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

  -- Without a viewer no update is stored, so the trip's end would not erase the position. A trigger
  -- also covers the grants that go with a viewer's account.
  create function delete_unviewed_position() returns trigger language plpgsql as $$
  begin
    delete from live_positions
    where user_id = old.user_id
      and not exists(select from family_grants where user_id = old.user_id);
    return null;
  end $$;
  create trigger delete_position after delete on family_grants
    for each row execute function delete_unviewed_position();

  create index on media (user_id, timestamp) where kind = 'photo' and camera = 'road';
`;
