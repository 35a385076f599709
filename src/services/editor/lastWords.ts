import type { Database } from '../../db/driver/contract';
import { selectSummaries } from '../../db/noteReads';
import { writeNote, type NoteEdit } from '../../db/noteWrites';
import type { Instant } from '../../model/entities';
import type { Draft } from './draft';

interface LastWords {
  edit: NoteEdit;
  at: Instant;
}

/** What a draft has yet to write, as text that can outlast the app. */
export function lastWordsOf(draft: Draft | null): string | undefined {
  const edit = draft?.unsavedEdit;
  return edit && JSON.stringify({ edit, at: Date.now() } satisfies LastWords);
}

/** Writes them, unless their note has been saved since. */
export async function storeLastWords(db: Database, lastWords: string): Promise<void> {
  const { edit, at }: LastWords = JSON.parse(lastWords);
  const [newer] = await selectSummaries(db, 'WHERE id = ? AND updatedAt > ?', [edit.id, at]);
  if (!newer) await writeNote(db, edit, at);
}
