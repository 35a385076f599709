// As a script: saves numbered revisions to a database until it is killed, and prints each number once it is saved.
import { writeSync } from 'node:fs';
import { writeNote } from '../../src/db/noteWrites';
import { docOf, paragraphsOf } from '../../src/document/nodes';
import { freshNotebook } from './notebook';

export const NOTES_SAVED = 4;

/** The notes take turns, and run from one line to several database pages. */
export function revision(number: number) {
  const turn = number % NOTES_SAVED;
  const text = `${'A line that stays the same.\n'.repeat(20 * turn ** 2)}revision${number}end`;
  return { id: `note ${turn}`, title: `Save ${number}`, body: docOf(paragraphsOf(text)) };
}

async function saveForever(path: string, first: number) {
  const db = await freshNotebook(path);
  writeSync(1, `${first - 1}\n`);
  for (let number = first; ; number++) {
    await writeNote(db, revision(number), number);
    writeSync(1, `${number}\n`);
  }
}

if (require.main === module) void saveForever(process.argv[2], Number(process.argv[3]));
