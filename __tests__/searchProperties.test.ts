import fc from 'fast-check';
import { removeCategory, writeCategory } from '../src/db/categoryTable';
import type { Database } from '../src/db/driver/contract';
import { removeFolder, writeFolder } from '../src/db/folderTable';
import { eraseNotes, moveNote, tagNote, trashNote, untrashNote } from '../src/db/noteFiling';
import { readContent, readFiling, selectSummaries } from '../src/db/noteReads';
import { countMatches, trashedMatchIds } from '../src/db/search/countMatches';
import { mendIndex } from '../src/db/search/rebuild';
import { dayOf, noteDay } from '../src/model/days';
import { marksIn, occurrencesIn } from '../src/search/highlight';
import { parseQuery } from '../src/search/query';
import type { SearchRequest, Span } from '../src/search/request';
import { expectIndexToAgree } from './support/indexContents';
import { freshNotebook } from './support/notebook';
import { allHits, foundIds, importTextNotes, markedOn, withPicture } from './support/searching';
import { writeTextNote } from './support/textNote';

const seed = Number(process.env.SEED ?? 1);

const listOf = <Item>(item: fc.Arbitrary<Item>, minLength: number, maxLength: number) =>
  fc.array(item, { minLength, maxLength, size: 'max' });

async function storedNotes(db: Database) {
  const summaries = await selectSummaries(db, 'ORDER BY id', []);
  return Promise.all(
    summaries.map(async (note) => ({
      ...note,
      ...(await readContent(db, note.id))!,
      ...(await readFiling(db, note.id))!,
    })),
  );
}

describe('for random notes, edits, queries and filters', () => {
  const WORDS = [
    'plan',
    'Planet',
    'plañir',
    'play',
    'café',
    'Cafeteria',
    'a',
    'ab',
    'Ёлка',
    '42',
    '预算会议',
  ];
  const FOLDERS = ['work', 'Work', 'a "b" c'];
  const CATEGORIES = ['idea', 'ideas'];

  const word = fc.constantFrom(...WORDS);
  const words = (most: number) => listOf(word, 0, most).map((list) => list.join(' '));
  const text = fc.oneof({ arbitrary: words(6), weight: 9 }, words(200));
  const instant = fc.integer({ min: 0, max: 24 * 200 }).map((hour) => Date.UTC(2026, 0, 1, hour));
  const day = instant.map(dayOf);
  const folderId = fc.constantFrom(null, ...FOLDERS);
  const categoryId = fc.constantFrom(...CATEGORIES);

  const note = fc.record({
    title: words(3),
    plainText: text,
    folderId,
    categoryIds: fc.subarray(CATEGORIES),
    calendarDate: fc.option(day, { freq: 2 }),
    createdAt: instant,
    updatedAt: instant,
  });

  async function addFoldersAndCategories(db: Database) {
    for (const [n, id] of FOLDERS.entries()) await writeFolder(db, { id, name: `${n}`, color: '#000' }, 0);
    for (const id of CATEGORIES) await writeCategory(db, { id, name: id }, 0);
  }

  type Edit = { id: string; title: string; text: string; folderId: string | null; categoryId: string };
  const EDITS: Record<string, (db: Database, edit: Edit) => Promise<unknown>> = {
    save: (db, { id, title, text }) => writeTextNote(db, title, text, { id }),
    addPicture: (db, { id, title, text }) => writeTextNote(db, title, '', { id, ...withPicture(id, text) }),
    move: (db, edit) => moveNote(db, edit.id, edit.folderId),
    tag: (db, edit) => tagNote(db, edit.id, edit.categoryId, true),
    untag: (db, edit) => tagNote(db, edit.id, edit.categoryId, false),
    trash: (db, { id }) => trashNote(db, id, 1),
    restore: (db, { id }) => untrashNote(db, id),
    purge: (db, { id }) => db.transaction((tx) => eraseNotes(tx, [id])),
    deleteFolder: (db, edit) => removeFolder(db, `${edit.folderId}`).then(() => addFoldersAndCategories(db)),
    deleteCategory: (db, edit) => removeCategory(db, edit.categoryId).then(() => addFoldersAndCategories(db)),
  };
  const kind = fc.constantFrom(...Object.keys(EDITS));
  const edit = fc.record({ kind, id: fc.nat(8).map(String), title: words(3), text, folderId, categoryId });

  const typed = fc.tuple(word, fc.integer({ min: 1, max: 6 })).map(([whole, keys]) => whole.slice(0, keys));
  const seldom = <Value>(value: fc.Arbitrary<Value>) =>
    fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, value);
  const request = fc
    .record({
      text: listOf(typed, 0, 2).map((list) => list.join(' ')),
      folderId: seldom(folderId),
      categoryId: seldom(categoryId),
      hasMedia: seldom(fc.constant(true)),
      from: seldom(day),
      to: seldom(day),
    })
    .filter((asked) => Object.values(asked).some((value) => value !== undefined && value !== ''));

  /** Shares no code with the search. */
  function passesPlainScan(stored: Awaited<ReturnType<typeof storedNotes>>[number], asked: SearchRequest) {
    const bare = (any: string) => any.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
    const all = bare(` ${stored.shownTitle} ${stored.plainText}`);
    return (
      asked.text.split(' ').every((prefix) => all.includes(` ${bare(prefix)}`)) &&
      (asked.folderId === undefined || asked.folderId === stored.folderId) &&
      (!asked.categoryId || stored.categoryIds.includes(asked.categoryId)) &&
      (!asked.hasMedia || stored.bodyJson.includes('"attachment"')) &&
      (!asked.from || asked.from <= noteDay(stored)) &&
      (!asked.to || asked.to >= noteDay(stored))
    );
  }

  test('all pages together equal a plain scan, each note once', () =>
    fc.assert(
      fc.asyncProperty(
        listOf(note, 0, 350),
        listOf(edit, 0, 30),
        listOf(request, 15, 15),
        async (notes, edits, requests) => {
          const db = await freshNotebook();
          await addFoldersAndCategories(db);
          await importTextNotes(
            db,
            notes.map((each, n) => ({ ...each, id: `${n}` })),
          );
          for (const each of edits) await EDITS[each.kind](db, each);
          await mendIndex(db);

          const stored = await storedNotes(db);
          for (const asked of requests) {
            const matches = stored.filter((each) => passesPlainScan(each, asked));
            const live = matches.filter(({ deletedAt }) => !deletedAt).map(({ id }) => id);
            const trashed = matches.filter(({ deletedAt }) => deletedAt).map(({ id }) => id);
            expect((await foundIds(db, asked)).sort()).toEqual(live);
            expect(await countMatches(db, asked)).toBe(live.length);
            expect((await trashedMatchIds(db, asked)).sort()).toEqual(trashed);
          }
          await expectIndexToAgree(db);
          await db.close();
        },
      ),
      { seed, numRuns: 20, endOnFailure: true },
    ));
});

describe('for text of any characters', () => {
  const AWKWARD = [
    ...'abcAİßéйΣ12   \n\n-\'’".:+#*(\0北京かガー한ㄱᅡขำ้किष्مَשׁﬁ½™👩🍳🏽🇫🇮❤。',
    ...['\u0301', '\u0306', '\u3099', '\u200d', '\u200b', '\u00ad', '\ufe0f', '\ue000', '\ud83d'],
  ];
  const anyCharacter = fc.integer({ min: 0, max: 0x1ffff }).map((code) => String.fromCodePoint(code));
  const character = fc.oneof({ arbitrary: fc.constantFrom(...AWKWARD), weight: 6 }, fc.noBias(anyCharacter));
  const anyText = (most: number) => listOf(character, 0, most).map((list) => list.join(''));

  const graphemes = new Intl.Segmenter('en');
  function expectWholeGraphemes(text: string, marks: Span[]) {
    const boundaries = new Set([...Array.from(graphemes.segment(text), ({ index }) => index), text.length]);
    const split = marks.filter(
      ([start, end]) => start >= end || !boundaries.has(start) || !boundaries.has(end),
    );
    expect(
      split.map(([start, end]) => [text.slice(0, start), text.slice(start, end), text.slice(end)]),
    ).toEqual([]);
  }

  test('any string is a query, finds what the highlighter marks, and is marked in whole graphemes', async () => {
    const db = await freshNotebook();
    const cut = fc.tuple(fc.nat(), fc.integer({ min: 1, max: 8 }));
    const property = fc.asyncProperty(
      anyText(12),
      fc.oneof(anyText(30), anyText(900)),
      listOf(fc.oneof(anyText(6), cut, cut), 1, 12),
      async (title, body, queries) => {
        await writeTextNote(db, title, body, { id: 'only' });
        const [{ shownTitle, plainText }] = await storedNotes(db);
        const source = title + body;
        for (const each of queries) {
          const query =
            typeof each === 'string' ? each : source.slice(each[0] % source.length).slice(0, each[1]);
          const { terms } = parseQuery(query);
          const present = [shownTitle, plainText].flatMap((text) => occurrencesIn(text, terms));
          const isMatch = terms.length > 0 && new Set(present.map(({ term }) => term)).size === terms.length;

          const hits = await allHits(db, query);
          expect([query, hits.map((hit) => markedOn(hit).length > 0)]).toEqual([
            query,
            isMatch ? [true] : [],
          ]);
          expectWholeGraphemes(plainText, marksIn(plainText, query));
          for (const hit of hits) {
            expectWholeGraphemes(hit.title, hit.titleMarks);
            expectWholeGraphemes(hit.snippet, hit.snippetMarks);
          }
        }
      },
    );
    await fc.assert(property, { seed, numRuns: 300, endOnFailure: true });
  });

  test('a long note that is edited bit by bit is indexed as if it were new', () => {
    const splice = fc.record({ at: fc.nat(6000), removed: fc.nat(400), added: anyText(400) });
    const property = fc.asyncProperty(
      listOf(character, 5000, 5000),
      listOf(splice, 1, 6),
      async (list, splices) => {
        const db = await freshNotebook();
        let text = list.join('');
        await writeTextNote(db, 'Long', text);
        for (const { at, removed, added } of splices) {
          text = text.slice(0, at) + added + text.slice(at + removed);
          await writeTextNote(db, 'Long', text);
        }
        await expectIndexToAgree(db);
        await db.close();
      },
    );
    return fc.assert(property, { seed, numRuns: 15, endOnFailure: true });
  });

  test.each(['a ', 'a-b ', '"a" ', '北', '🎉', 'ﷺ', 'a.'])(
    'a very long query of %j is answered',
    async (unit) => {
      const db = await freshNotebook();
      const text = Array.from({ length: 3000 }, (_, n) => unit.replace('a', n.toString(36))).join('');
      await writeTextNote(db, 'Pasted', text);
      expect(await foundIds(db, text)).toEqual(['Pasted']);
    },
  );
});
