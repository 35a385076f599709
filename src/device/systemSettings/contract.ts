/** Opens this app's page in the system's settings, or rejects with where to find it. */
export type OpenSystemSettings = () => Promise<void>;
