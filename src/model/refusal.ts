/** A request that breaks one of the app's rules. `reason` names its message under `refusals` in the strings. */
export class Refusal<Reason extends string = string> extends Error {
  constructor(
    readonly reason: Reason,
    readonly values: Record<string, string | number> = {},
  ) {
    super(reason);
    this.name = 'Refusal';
  }
}
