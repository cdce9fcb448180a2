export const consentsMigration = `
  -- The latest record's outcome, so that authentication reads it with the account.
  alter table users add column consent_version smallint;

  create table consent_records (
    id bigint primary key generated always as identity,
    user_id uuid not null references users on delete cascade,
    consent_version smallint,
    timestamp bigint not null
  );
  create index on consent_records (user_id);
`;
