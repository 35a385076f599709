/** A record, kept outside the database, that the database has been created. */
export interface CreationMark {
  isSet(): boolean;
  set(): void;
}
