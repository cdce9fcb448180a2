/** Removes the listener or cancels the timer that returned it. Safe to call twice. */
export type Unsubscribe = () => void;
