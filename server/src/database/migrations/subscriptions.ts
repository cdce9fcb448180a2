export const subscriptionsMigration = `
  create sequence subscription_fetch_numbers;

  create table subscriptions (
    store text not null,
    id text not null,
    user_id uuid not null references users on delete cascade,
    previous_id text,
    product_id text not null,
    next_product_id text,
    status text not null,
    expires_at bigint not null,
    will_renew boolean not null,
    fetch_number bigint not null,
    refresh_at bigint,
    primary key (store, id)
  );
  create index on subscriptions (user_id);
  create index on subscriptions (store, previous_id);
  create index on subscriptions (refresh_at);

  create table store_notifications (
    store text not null,
    id text not null,
    user_id uuid not null references users on delete cascade,
    expires_at bigint not null,
    primary key (store, id)
  );
  create index on store_notifications (user_id);
`;
