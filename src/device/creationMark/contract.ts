/** A record, kept outside a database, that the database of that name has been created. */
export interface CreationMark {
  isSet(name: string): boolean;
  /** Takes effect in one step. */
  set(name: string): void;
}
