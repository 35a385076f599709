import fc from 'fast-check';
import { attachmentBlock, docOf, paragraphOf } from '../src/document/nodes';
import { EDITOR_PAGE } from '../src/generated/editorPage';
import { PAGE_PATIENCE_MS } from '../src/services/editor/pageLink';
import { settled, startEditing } from './support/editing';
import { writeTextNote } from './support/textNote';

let app: Awaited<ReturnType<typeof startEditing>>;

const storedText = async (id: string) => (await app.stored(id))?.plainText;
const open = (id: string) => settled(app.session.open(id));
const leave = (ms?: number) => settled(app.session.leave(), ms);
const storeBody = (id: string, json: string) =>
  app.db.run('UPDATE noteBodies SET bodyJson = ? WHERE noteId = ?', [json, id]);

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startEditing();
  await writeTextNote(app.db, 'A', 'alpha');
  await writeTextNote(app.db, 'B', 'beta');
});
afterEach(() => app.kill());

it('keeps a phone from zooming into the page, which cannot be panned', () => {
  expect(/name="viewport" content="(.*?)"/.exec(EDITOR_PAGE)[1]).toContain('maximum-scale=1');
});

describe('before the page is ready', () => {
  it('a note that is opened and left stays as it was', async () => {
    const before = await app.db.all('SELECT total_changes()');
    await open('A');
    await leave();
    expect(await app.db.all('SELECT total_changes()')).toEqual(before);
  });

  it('the note and an insertion wait for it, in that order', async () => {
    await open('A');
    const inserting = app.session.insert([paragraphOf('scanned')]);
    await settled();
    app.boot();
    await settled(inserting);
    expect(await storedText('A')).toBe('alpha\nscanned');
  });
});

describe('with the page running', () => {
  beforeEach(() => app.boot());

  it('a reload brings back the latest text and the cursor', async () => {
    await open('A');
    app.editor().commands.setTextSelection(3);
    app.type('-new');
    await settled();
    app.boot();
    await settled();
    app.type('-');
    await leave();
    expect(await storedText('A')).toBe('al-new-pha');
  });

  it('a page that dies silently loses no text, and is restarted', async () => {
    await open('A');
    app.type(' typed');
    await settled();
    app.kill();
    await leave(PAGE_PATIENCE_MS + 100);
    expect(await storedText('A')).toBe('alpha typed');
    expect(app.session.page.state.getState().mounts).toBe(1);
  });

  it('a block for a page that died goes to the end of the note', async () => {
    await open('A');
    app.kill();
    await settled(app.session.insert([attachmentBlock('memo')]), PAGE_PATIENCE_MS + 100);
    expect(JSON.parse((await app.stored('A'))!.bodyJson)).toEqual(
      docOf([paragraphOf('alpha'), attachmentBlock('memo')]),
    );
  });

  it.each([
    ['in the middle', [false, true, false]],
    ['at the end', [false, false, true]],
  ])('an edit that is lost %s is made up for', async (_name, losses) => {
    await open('A');
    losses.forEach((isLost, index) => {
      app.wire.drops = (type) => isLost && type === 'edit';
      app.type(` ${index}`);
    });
    await leave();
    expect(await storedText('A')).toBe('alpha 0 1 2');
  });

  it('switching fast keeps each edit in its own note, and Undo does not cross', async () => {
    await open('A');
    app.type(' one');
    await settled(Promise.all(['B', 'A', 'A', 'B'].map((id) => app.session.open(id))), 500);
    app.editor().commands.undo();
    app.type(' two');
    await leave();
    expect([await storedText('A'), await storedText('B')]).toEqual(['alpha one', 'beta two']);
  });

  it('opening the open note again keeps the one editor and its edit', async () => {
    await open('A');
    const { draft } = app.session;
    app.type(' one');
    await open('A');
    expect(app.session.draft).toBe(draft);
    expect(app.editor().getText()).toBe('alpha one');
  });

  it.each([
    ['an unknown node', '{"type":"doc","content":[{"type":"mindMap"}]}'],
    [
      'an unknown mark',
      '{"type":"doc","content":[{"type":"paragraph","content":[{"type":"text","text":"a","marks":[{"type":"glow"}]}]}]}',
    ],
    ['text outside a block', '{"type":"doc","content":[{"type":"text","text":"a"}]}'],
    ['a null child', '{"type":"doc","content":[null]}'],
    ['broken JSON', '{"type":"doc","cont'],
  ])('a body with %s shows its text read-only, and is left alone', async (_name, bodyJson) => {
    await storeBody('A', bodyJson);
    await open('A');
    expect([app.editor().getText(), app.editor().isEditable]).toEqual(['alpha', false]);
    expect(app.session.state.getState().access).toBe('readOnly');
    await expect(settled(app.session.insert([paragraphOf('more')]))).rejects.toThrow('noteReadOnly');
    await leave();
    expect(await app.stored('A')).toMatchObject({ bodyJson, deletedAt: null });
  });

  it('text that another program stored in pieces is edited in the right place', async () => {
    const pieces = ['al', 'pha'].map((text) => ({ type: 'text', text }));
    await storeBody('A', JSON.stringify(docOf([{ type: 'paragraph', content: pieces }])));
    await open('A');
    app.type('!');
    app.type('?');
    await leave();
    expect(await storedText('A')).toBe('alpha!?');
  });

  it('a key in a 100,000-character note sends under 1 KB', async () => {
    await writeTextNote(app.db, 'long', 'word '.repeat(20_000));
    await open('long');
    app.wire.sent.length = 0;
    app.type('x');
    expect(app.wire.sent.join('').length).toBeLessThan(1000);
  });

  it("the app's copy equals the page's after any commands", async () => {
    const position = fc.nat(60);
    const command = fc.oneof(
      fc.tuple(
        fc.constant('insertContent'),
        fc.constantFrom('a', 'aa b', '😀', '😁', '<p>x</p><p>x</p>', attachmentBlock('m')),
      ),
      fc.tuple(
        fc.constant('setTextSelection'),
        fc.oneof(position, fc.record({ from: position, to: position })),
      ),
      fc.tuple(
        fc.constantFrom(
          'toggleBold',
          'toggleItalic',
          'toggleBulletList',
          'toggleTaskList',
          'toggleCodeBlock',
          'toggleBlockquote',
        ),
      ),
      fc.tuple(
        fc.constantFrom('splitBlock', 'joinBackward', 'deleteSelection', 'setHardBreak', 'undo', 'redo'),
      ),
    );
    await open('A');
    for (const [name, argument] of fc.sample(command, { seed: 7, numRuns: 1500 })) {
      try {
        app.editor().commands[name](argument);
      } catch {
        // tiptap throws on some commands where they make no sense. The copies must still agree.
      }
      await settled(undefined, 10);
      expect(app.session.draft?.content.body).toEqual(JSON.parse(JSON.stringify(app.editor().getJSON())));
    }
    expect(app.wire.sent.filter((message) => message.includes('wholeBody'))).toEqual([]);
  });
});
