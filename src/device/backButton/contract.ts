/** Takes over the system's Back until the returned function is called. The latest taker alone hears it. */
export type TakeBackButton = (onBack: () => void) => () => void;
