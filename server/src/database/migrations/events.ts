export const eventsMigration = `
  -- No reference to trips: an event can arrive before its trip, and it outlives the trip.
  create table events (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    revision integer not null,
    record json not null,
    received_at bigint not null,
    expires_at bigint not null,
    primary key (user_id, id)
  );
  create index on events (expires_at);
`;
