import { range } from 'es-toolkit/math';
import type { Database } from '../src/db/driver/contract';
import { countMatches } from '../src/db/search/countMatches';
import { findNotes } from '../src/db/search/findNotes';
import { LIMITS } from '../src/model/limits';
import { NoteFinder } from '../src/services/noteFinder';
import { freshNotebook } from './support/notebook';
import { allHits, filler, foundIds, importTextNotes, markedOn } from './support/searching';
import { writeTextNote } from './support/textNote';

let db: Database;
beforeEach(async () => void (db = await freshNotebook()));
afterEach(() => db.close());

const onlyHit = async (query: string) => {
  const hits = await allHits(db, query);
  expect(hits).toHaveLength(1);
  return hits[0];
};

test('acceptance check 10: search', async () => {
  await writeTextNote(db, 'Budget Q3');
  await writeTextNote(db, 'Groceries');
  expect(await onlyHit('budg')).toMatchObject({ title: 'Budget Q3', titleMarks: [[0, 4]] });
});

describe('ranking', () => {
  test('an exact title is first however old, then every other title, then the bodies', async () => {
    await importTextNotes(db, [
      { id: 'exact', title: 'Tax' },
      ...range(400).map((n) => ({ id: `title ${n}`, title: `Tax ${n}` })),
      ...range(400).map((n) => ({ title: `body ${n}`, plainText: 'tax' })),
    ]);
    const ids = await foundIds(db, 'tax');
    const groups = ids.map((id) => id.split(' ')[0]);
    expect(groups).toEqual(['exact', ...Array(400).fill('title'), ...Array(400).fill('body')]);
    expect(new Set(ids).size).toBe(801);
    expect(await countMatches(db, { text: 'tax' })).toBe(801);
  });

  test('a first line that stands in for the title ranks as one', async () => {
    await writeTextNote(db, '', `Packing list\n${filler(20)}`, { id: 'untitled' });
    await writeTextNote(db, 'Packing list for the coast');
    expect(await foundIds(db, 'packing list')).toEqual(['untitled', 'Packing list for the coast']);
  });

  test.each([
    ['the phrase', 'red door', 'one red door here', 'one door red here'],
    ['a whole word', 'plan', 'the plan is', 'the planets'],
    ['a shorter note', 'plan', 'plan', `plan ${filler(20)}`],
  ])('%s comes before a newer note', async (_name, query, better, worse) => {
    await writeTextNote(db, 'better', better);
    await writeTextNote(db, 'worse', worse);
    expect(await foundIds(db, query)).toEqual(['better', 'worse']);
  });

  test('of two notes that match alike, the one edited last comes first', async () => {
    for (const title of ['A', 'B', 'A']) await writeTextNote(db, title, 'plan');
    expect(await foundIds(db, 'plan')).toEqual(['A', 'B']);
  });
});

describe('excerpts', () => {
  test('a match on line 200 of 400 is near the start of the snippet', async () => {
    await writeTextNote(db, 'Biology', `${filler(199)}\nwater moves by osmosis\n${filler(200)}`);
    expect((await onlyHit('osmo')).snippet).toMatch(/^….{0,20}water moves by osmosis .{50,150}…$/);
  });

  test('the snippet is the place with most of the words', async () => {
    await writeTextNote(
      db,
      'Log',
      ['pump', 'valve', 'the valve feeds the pump', ''].join(`\n${filler(30)}\n`),
    );
    expect(markedOn(await onlyHit('pump valve'))).toEqual(['valve', 'pump']);
  });

  test('the snippet shows the word that the title lacks', async () => {
    await writeTextNote(db, 'Greenhouse', `greenhouse\n${filler(60)}\nfan`);
    expect(markedOn(await onlyHit('greenhouse fan'))).toEqual(['Greenhouse', 'fan']);
  });

  test('a phrase is marked wherever in a note it falls', async () => {
    const notes = range(120, 240).map((n) => ({
      title: `${n}`,
      plainText: `${'0 '.repeat(n)}one two three`,
    }));
    await importTextNotes(
      db,
      notes.map((note) => ({ ...note, plainText: `${filler(30)}\n${note.plainText}${' 0'.repeat(300)}` })),
    );
    expect((await allHits(db, '"one two three"')).map(markedOn)).toEqual(notes.map(() => ['one two three']));
  });

  test('a long title loses its start so that the mark is in view', async () => {
    const title = 'Minutes of the yearly general meeting about the playground';
    await writeTextNote(db, title);
    expect(await onlyHit('playg')).toMatchObject({ title: '…about the playground', fullTitle: title });
  });

  test('a first line that stands in for the title is not repeated', async () => {
    await writeTextNote(db, '', 'Soup\nleeks\nstock', { id: 'untitled' });
    expect(await onlyHit('leek')).toMatchObject({ title: 'Soup', snippet: 'leeks stock' });
  });

  test.each([
    ['words', '🌱 seed ', 'harvest', 'harvest'],
    ['one unbroken run', '哈', '完', '哈完'],
  ])('the end of a note of %s at the length limit is found', async (_name, unit, ending, query) => {
    await writeTextNote(db, 'Long', unit.repeat((LIMITS.noteCharacters - 10) / unit.length) + ending);
    const hit = await onlyHit(query);
    expect(markedOn(hit)).toEqual([query]);
    expect(hit.snippet.length).toBeLessThan(200);
  });
});

describe('typing', () => {
  beforeEach(() =>
    importTextNotes(db, [{ title: 'Merger' }, ...range(5000).map((n) => ({ title: `Meeting ${n}` }))]),
  );

  test('a keystroke takes two statements', async () => {
    const all = jest.spyOn(db, 'all');
    expect((await findNotes(db, { text: 'me' })).hits).toHaveLength(30);
    expect(all).toHaveBeenCalledTimes(2);
  });

  test('a search that was overtaken while it waited never runs', async () => {
    const finder = new NoteFinder(db);
    const all = jest.spyOn(db, 'all');
    let latest: AbortController | undefined;
    const answers = await Promise.allSettled(
      ['me', 'mer', 'merg', 'merger'].map((text) => {
        latest?.abort();
        latest = new AbortController();
        return finder.ask((sql) => foundIds(sql, text), latest.signal);
      }),
    );
    expect(answers.filter(({ status }) => status === 'fulfilled')).toMatchObject([{ value: ['Merger'] }]);
    expect(all).toHaveBeenCalledTimes(2);
  });
});
