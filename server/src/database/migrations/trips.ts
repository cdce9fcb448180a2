export const tripsMigration = `
  -- Each upload updates its trip. No changing column is indexed, so the update stays in its page.
  create table trips (
    key integer generated always as identity primary key,
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    vehicle_type text not null,
    started_at bigint not null,
    ended_at bigint,
    time_zone text not null,
    utc_offset_minutes smallint not null,
    first_timestamp bigint,
    last_timestamp bigint,
    size_bytes integer not null default 0,
    expires_at bigint not null,
    unique (user_id, id)
  ) with (fillfactor = 80);

  -- The largest table: columns are ordered to avoid padding, and the primary key is its one index.
  create table route_chunks (
    first_timestamp bigint not null,
    last_timestamp bigint not null,
    expires_at bigint not null,
    trip_key integer not null references trips on delete cascade,
    sequence_number integer not null,
    data bytea not null,
    primary key (trip_key, sequence_number)
  );
`;
