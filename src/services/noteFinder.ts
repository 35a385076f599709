import { createStore } from 'zustand/vanilla';
import type { Database, Sql } from '../db/driver/contract';
import { discardIndex, mendIndex, type IndexProgress } from '../db/search/rebuild';
import { isIndexDamage } from '../db/search/upkeep';
import { oneAtATime } from '../model/oneAtATime';

/** Runs searches one at a time, and keeps the index that they read in repair. */
export class NoteFinder {
  /** `progress` is null unless the index is being rebuilt. */
  readonly state = createStore<{ progress: IndexProgress | null }>(() => ({ progress: null }));
  private readonly searchInTurn = oneAtATime();
  private readonly mendInTurn = oneAtATime();

  constructor(private readonly db: Database) {}

  /**
   * SQLite cannot be interrupted, so a search that was overtaken while it waited never starts.
   * One that meets damage runs again on a rebuilt index.
   */
  ask<Answer>(search: (sql: Sql) => Promise<Answer>, overtaken: AbortSignal): Promise<Answer> {
    return this.searchInTurn(async () => {
      if (overtaken.aborted) throw new Error('A newer search took its place');
      try {
        return await search(this.db);
      } catch (error) {
        if (!isIndexDamage(error)) throw error;
        await discardIndex(this.db);
        await this.mend();
        return search(this.db);
      }
    });
  }

  mend(): Promise<void> {
    const { setState } = this.state;
    return this.mendInTurn(() =>
      mendIndex(this.db, (progress) => setState({ progress })).finally(() => setState({ progress: null })),
    );
  }
}
