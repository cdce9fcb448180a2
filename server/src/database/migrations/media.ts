const MEDIA_COLUMNS = `
  user_id uuid not null references users on delete cascade,
  kind text not null,
  id uuid not null,
  upload_id uuid not null unique,
  storage_key text not null,
  trip_id uuid not null,
  camera text not null,
  timestamp bigint not null,
  duration_s double precision,
  position json,
  size_bytes bigint not null,
  sha256 text not null,
  expires_at bigint not null,
  primary key (user_id, kind, id)
`;

export const mediaMigration = `
  -- Whole, verified files.
  create table media (
    ${MEDIA_COLUMNS},
    received_at bigint not null,
    unique (storage_key)
  );
  create index on media (user_id, trip_id);
  create index on media (expires_at);

  -- Files on their way. The row moves to media when the last byte has been verified.
  create table media_uploads (
    ${MEDIA_COLUMNS},
    partial_key text not null,
    offset_bytes bigint not null default 0,
    updated_at bigint not null,
    lock_token uuid,
    lock_expires_at timestamptz,
    is_release_requested boolean not null default false
  );

  -- Files and directories to remove. Triggers add them in the transaction that deletes their row,
  -- so no path of deletion and no crash leaves a file behind.
  create table file_deletions (
    id bigint generated always as identity primary key,
    owner_id uuid not null,
    storage_key text not null
  );

  create function queue_account_directory() returns trigger language plpgsql as $$
  begin
    insert into file_deletions (owner_id, storage_key) values (old.id, 'u/' || old.id);
    return null;
  end $$;
  create trigger queue_directory after delete on users
    for each row execute function queue_account_directory();

  -- The join skips the files of a deleted account, whose whole directory is queued.
  create function queue_media_files() returns trigger language plpgsql as $$
  begin
    insert into file_deletions (owner_id, storage_key)
    select user_id, storage_key from deleted_rows join users on users.id = user_id;
    return null;
  end $$;
  create trigger queue_files after delete on media referencing old table as deleted_rows
    for each statement execute function queue_media_files();

  -- storage_key too: a crash between the rename and its commit leaves the file under that key.
  create function queue_upload_files() returns trigger language plpgsql as $$
  begin
    insert into file_deletions (owner_id, storage_key)
    select user_id, unnest(array[partial_key, storage_key])
    from deleted_rows join users on users.id = user_id;
    return null;
  end $$;
  create trigger queue_files after delete on media_uploads referencing old table as deleted_rows
    for each statement execute function queue_upload_files();
`;
