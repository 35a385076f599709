import type { Database } from '../../src/db/driver/contract';
import { writeNote, type NoteEdit } from '../../src/db/noteWrites';
import { docOf, paragraphsOf } from '../../src/document/nodes';

let lastWrite = 0;

/** Stores a note of plain paragraphs, whose id is its title. Each is newer than the one before. */
export function writeTextNote(db: Database, title: string, text = '', more: Partial<NoteEdit> = {}) {
  lastWrite = Math.max(lastWrite + 1, Date.now());
  return writeNote(db, { id: title, title, body: docOf(paragraphsOf(text)), ...more }, lastWrite);
}
