import { listNotes } from '../src/db/noteReads';
import { writeNote } from '../src/db/noteWrites';
import { BLANK_BODY, CHECKLIST_BODY } from '../src/document/nodes';
import { explainFailure } from '../src/i18n/failures';
import { settled, startEditing } from './support/editing';
import { writeTextNote } from './support/textNote';

let app: Awaited<ReturnType<typeof startEditing>>;

const storedText = async (id = 'new') => (await app.stored(id))?.plainText;
const rowsWritten = () => app.db.all('SELECT total_changes()');
const openNew = (start = {}) => settled(app.session.openNew({ id: 'new', ...start }));
const leave = () => settled(app.session.leave());
const wait = (ms: number) => jest.advanceTimersByTimeAsync(ms);

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startEditing();
  app.boot();
  await settled();
});
afterEach(() => app.kill());

describe('a note is saved', () => {
  it('1 s after the last edit', async () => {
    await openNew();
    app.type('milk');
    await wait(990);
    expect(await storedText()).toBeUndefined();
    await wait(20);
    expect(await storedText()).toBe('milk');
  });

  it.each([100, 490, 740, 990])('within 2 s of each key, with a key every %i ms', async (gap) => {
    await openNew();
    for (let keys = 1; keys <= 30; keys++) {
      app.type('x');
      await wait(gap);
      expect((keys - ((await storedText())?.length ?? 0)) * gap).toBeLessThan(2000);
    }
  });

  it('on Back, with the key that was still on its way', async () => {
    await openNew();
    app.type('room 214 Tuesday');
    await leave();
    expect(await storedText()).toBe('room 214 Tuesday');
  });

  it('after the pane has closed, when the page was too busy to answer Back', async () => {
    await openNew();
    app.wire.delayMs = 3000;
    app.type('late words');
    const leaving = app.session.leave();
    await wait(1100);
    expect(app.session.state.getState().isShown).toBe(false);
    await settled(leaving, 3000);
    expect(await storedText()).toBe('late words');
  });

  it('again when it was edited during a save', async () => {
    await openNew();
    app.type('first');
    await settled();
    void app.db.transaction(() => new Promise((resolve) => setTimeout(resolve, 300)));
    const slowSave = app.session.draft!.save();
    app.type(' second');
    await settled(slowSave, 300);
    expect(await storedText()).toBe('first');
    await wait(1000);
    expect(await storedText()).toBe('first second');
  });
});

describe('nothing is written', () => {
  it.each([
    ['opened and left', () => undefined],
    ['edited and undone', () => [app.type('!'), app.editor().commands.undo()]],
  ])('for a note that is %s', async (_name, act) => {
    await writeTextNote(app.db, 'Lab', 'results');
    const before = await rowsWritten();
    await settled(app.session.open('Lab'));
    act();
    await leave();
    expect(await rowsWritten()).toEqual(before);
  });

  it.each([{}, { body: CHECKLIST_BODY }, { title: '  ' }])('for a new note left as %j', async (start) => {
    const before = await rowsWritten();
    await openNew(start);
    await leave();
    expect(await rowsWritten()).toEqual(before);
    expect(app.fates).toEqual(['discarded']);
  });
});

describe('an emptied note', () => {
  it('is discarded when it is new, even after an autosave', async () => {
    await openNew();
    app.type('oops');
    await wait(1100);
    app.editor().commands.clearContent();
    await leave();
    expect(await app.stored('new')).toBeUndefined();
  });

  it.each(['', 'oops'])('is discarded when a kill left it stored empty, after typing %j', async (typed) => {
    await writeNote(app.db, { id: 'ghost', title: '', body: BLANK_BODY }, Date.now());
    await settled(app.session.open('ghost'));
    app.session.retitle(typed);
    await wait(1100);
    app.session.retitle('');
    await leave();
    expect(await app.stored('ghost')).toBeUndefined();
  });

  it('is never autosaved, and goes to Trash with what it held when opened', async () => {
    await writeTextNote(app.db, 'Lab', 'results');
    await settled(app.session.open('Lab'));
    app.session.retitle('');
    await wait(1100);
    app.editor().commands.clearContent();
    await wait(3000);
    expect(await storedText('Lab')).toBe('results');
    await leave();
    expect(await app.stored('Lab')).toMatchObject({
      title: 'Lab',
      plainText: 'results',
      deletedAt: expect.any(Number),
    });
    expect(app.fates).toEqual(['trashed']);
  });
});

it('keeps a note open on a full disk, and saves it once there is room', async () => {
  const text = 'word '.repeat(20_000);
  await openNew();
  await app.db.exec('PRAGMA max_page_count = 1');
  app.type(text);
  await expect(leave()).rejects.toBeDefined();
  const { isShown, saveFailure } = app.session.state.getState();
  expect([isShown, explainFailure(saveFailure)]).toEqual([true, expect.stringContaining('Storage is full')]);

  await app.db.exec('PRAGMA max_page_count = 1000000');
  await settled(app.session.saveNow());
  expect(app.session.state.getState().saveFailure).toBeNull();
  expect(await storedText()).toBe(text);
});

it('stores an empty title empty, and lists the first line in its place', async () => {
  await openNew();
  app.editor().commands.insertContent('<p></p><p>Shopping</p><p>eggs</p>');
  await leave();
  expect((await app.stored('new'))?.title).toBe('');
  expect(await listNotes(app.db)).toMatchObject([{ shownTitle: 'Shopping', snippet: 'eggs' }]);
});

it('refuses a title past the limit instead of cutting it', async () => {
  await openNew({ title: 'Lab' });
  expect(() => app.session.retitle('x'.repeat(501))).toThrow('titleTooLong');
  expect(app.session.draft?.content.title).toBe('Lab');
});

it('a page that boots late leaves the cursor in a title that is being typed', async () => {
  const raiseKeyboard = jest.spyOn(app.session.page, 'raiseKeyboard');
  app.session.page.restart();
  await openNew();
  app.session.retitle('Gro');
  app.boot();
  await settled();
  expect(app.editor().isEditable).toBe(true);
  expect(raiseKeyboard).not.toHaveBeenCalled();
});
