let stopHolder: (() => void) | undefined;

/**
 * iOS gives an app one audio session, so only one thing plays, speaks or listens at a time.
 * This stops whatever had the turn. `stop` is called when the next one takes it, even if it has ended by then.
 */
export function takeSoundTurn(stop?: () => void): void {
  const stopEarlier = stopHolder;
  stopHolder = stop;
  stopEarlier?.();
}
