/** Stops the events of the subscription that returned it. */
export type Unsubscribe = () => void;
