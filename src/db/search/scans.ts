import { fold } from '../../search/fold';
import { passagesOf } from '../../search/passages';
import { compoundsOf, inPairs, wordsOf } from '../../search/words';
import type { Sql } from '../driver/contract';
import { GAP } from './labels';

/** The words of a title or a passage. */
export interface Scan {
  /** With a space between each two. */
  words: string;
  compounds: string[];
}

/** By the text of their passages. */
export type KnownScans = Map<string, Scan>;

export function scan(text: string): Scan {
  const folded = fold(text);
  return { words: wordsOf(folded).join(' '), compounds: compoundsOf(folded).map(({ joined }) => joined) };
}

/** What FTS5 indexes. Compounds come last, so that their parts stay next to their neighbours. */
export function forMatching(scans: Scan[]): string {
  const compounds = new Set(scans.flatMap((each) => each.compounds));
  return [scans.map(({ words }) => inPairs(words)).join(' '), ...compounds].join(` ${GAP} `);
}

/** What `holdsPhrase` looks through. Two spaces keep a compound from being read as part of a phrase. */
export const forLookUp = ({ words, compounds }: Scan): string => ` ${[words, ...compounds].join('  ')} `;

function fromLookUp(stored: string): Scan {
  const [words = '', ...compounds] = stored.slice(1, -1).split('  ');
  return { words, compounds };
}

/** The scans that the index holds for a note. `indexedText` is the text that they were made from. */
export async function readScans(tx: Sql, id: string, indexedText: string): Promise<KnownScans> {
  const stored = await tx.all<{ words: string }>(
    'SELECT words FROM searchEntries JOIN searchPassages USING (slot) WHERE noteId = ? ORDER BY start',
    [id],
  );
  const passages = passagesOf(indexedText);
  return new Map(stored.map(({ words }, index) => [passages[index] ?? '', fromLookUp(words)]));
}
