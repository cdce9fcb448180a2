export const shareLinksMigration = `
  create table share_links (
    id text primary key,
    key uuid not null unique default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    from_timestamp bigint not null,
    to_timestamp bigint not null,
    hides_ends boolean not null,
    time_zone text not null,
    unit_system text not null,
    created_at bigint not null,
    expires_at bigint not null
  );
  create index on share_links (user_id);
`;
