export const obdSnapshotsMigration = `
  create table obd_snapshots (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    timestamp bigint not null,
    faults json not null,
    readings json not null,
    cleared_at bigint,
    primary key (user_id, id)
  );
`;
