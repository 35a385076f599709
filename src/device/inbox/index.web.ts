import type { UseInbox } from './contract';

/** Nothing can be shared to a browser tab. */
export const useInbox: UseInbox = () => undefined;
