/**
 * The SQL condition for the trips that the phone's current user sees: the signed-in account's and
 * those recorded as a guest. Its one parameter is `AccountStore.accountId`, `null` for a guest.
 * Events, segments and photos are visible when their trip is.
 */
export const VISIBLE_TRIP_CONDITION = '(trips.account_id IS NULL OR trips.account_id = ?)';
