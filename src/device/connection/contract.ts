/** Asks the system, and makes no request of its own. An unknown state counts as online. */
export type IsOffline = () => Promise<boolean>;
