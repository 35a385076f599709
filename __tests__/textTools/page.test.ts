import fc from 'fast-check';
import { listTrash } from '../../src/db/trashTable';
import { attachmentBlock, attachmentIdsOf, type DocNode } from '../../src/document/nodes';
import { plainTextOf } from '../../src/document/plainText';
import { sentencesIn } from '../../src/document/sentences';
import { LIMITS } from '../../src/model/limits';
import { replaceKeepingCopy } from '../../src/services/text/results';
import { block, code, doc, h1, li, marked, p, ul } from '../support/bodies';
import { settled, startEditing } from '../support/editing';
import { writeTextNote } from '../support/textNote';

let app: Awaited<ReturnType<typeof startEditing>>;
let notes = 0;

const photo = attachmentBlock('photo');
const call = (name: string, argument?: unknown) => settled(app.session.page.call(name, argument));
const shape = () => app.editor().state.doc.toString();
const replace = (source: object, text: string) =>
  settled(replaceKeepingCopy(app.db, app.session, source, text));

async function open(...blocks: DocNode[]) {
  await writeTextNote(app.db, String(++notes), '', { body: doc(...blocks) });
  await settled(app.session.open(String(notes)));
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startEditing();
  app.boot();
});
afterEach(() => app.kill());

describe('Replace', () => {
  const link = marked('site', { type: 'link', attrs: { href: 'https://example.com/' } });
  const blocks = [
    h1('Plan'),
    ul(li(p(marked('milk', { type: 'bold' }))), li(p('see ', link))),
    photo,
    code('  a\n\n  b'),
  ];

  it.each([
    [
      'as many lines',
      '1\n2\n3\n4\n5',
      'doc(heading("1"), bulletList(listItem(paragraph(bold("2"))), listItem(paragraph("3"))), attachment, codeBlock("  4\\n\\n  5"))',
    ],
    ['fewer lines', '1', 'doc(heading("1"), attachment)'],
    ['more lines', '1\n2\n3\n4\n5\n6', expect.stringContaining('codeBlock("  4\\n\\n  5\\n6")')],
  ])('with %s keeps the media and is one Undo step', async (_name, text, expected) => {
    await open(...blocks);
    app.type('!');
    const before = shape();
    await replace(await call('readSource'), text);
    expect(shape()).toEqual(expected);
    await call('undo');
    expect(shape()).toBe(before);
  });

  it('first puts the old words in Trash, with their links and without media', async () => {
    await open(...blocks);
    await replace(await call('readSource'), 'wrong');
    const copy = await app.stored((await listTrash(app.db))[0].id);
    expect(copy.plainText).toBe(plainTextOf(doc(...blocks)));
    expect(copy.bodyJson).toContain('https://example.com/');
    expect(copy.bodyJson).not.toContain('attachment');
  });

  it('changes nothing when that copy cannot be written', async () => {
    await open(p('only copy'));
    const source = await call('readSource');
    await app.db.exec('PRAGMA query_only = ON');
    await expect(replace(source, 'wrong')).rejects.toMatchObject({ code: 'SQLITE_READONLY' });
    expect(shape()).toBe('doc(paragraph("only copy"))');
  });

  it('leaves the text past the limit, and never splits a character', async () => {
    const sent = 'a'.repeat(LIMITS.textServiceCharacters - 1);
    await open(p(`${sent}😀 rest`), p('last'));
    const source = await call('readSource');
    expect(source).toMatchObject({ text: sent, isTrimmed: true });
    await replace(source, 'new');
    expect(shape()).toBe('doc(paragraph("new😀 rest"), paragraph("last"))');
  });

  it.each([
    ['sourceChanged', [p('text')], () => app.editor().commands.insertContentAt(2, 'x')],
    ['noteReadOnly', [block('table')(p('text'))], () => undefined],
  ])('is refused with %s', async (reason, body, meanwhile) => {
    await open(...body);
    const source = await call('readSource');
    meanwhile();
    const before = shape();
    await expect(replace(source, 'new')).rejects.toMatchObject({ reason });
    expect(shape()).toBe(before);
  });

  it('of any selection swaps its words and nothing else', async () => {
    const nested = ul(li(p('one', { type: 'hardBreak' }, 'two'), attachmentBlock('memo'), ul(li(p('deep')))));
    const tasks = block('taskList')(block('taskItem', { checked: true })(p('done')));
    await open(...blocks, p(), nested, block('blockquote')(p('said'), { type: 'horizontalRule' }), tasks);
    const original = app.editor().state.doc;
    const { size } = original.content;
    const letters = (text: string) => text.replace(/\s/g, '');
    const lines = fc.array(fc.constantFrom('X', 'Y Z'), { minLength: 1, maxLength: 12 });
    await fc.assert(
      fc.asyncProperty(fc.nat(size), fc.nat(size), lines, async (from, to, newLines) => {
        app.editor().commands.setTextSelection({ from, to });
        const source = await call('readSource');
        const text = newLines.join('\n');
        expect(await call('replaceSource', { source, text })).toBeNull();
        app.editor().state.doc.check();
        app.editor().schema.nodeFromJSON(source.body).check();
        const { body } = app.session.draft.content;
        const [start, end] = source.span;
        expect(letters(plainTextOf(source.body))).toBe(letters(source.text));
        expect(letters(plainTextOf(body))).toBe(
          letters(original.textBetween(0, start) + text + original.textBetween(end, size)),
        );
        expect(attachmentIdsOf(body)).toEqual(['photo', 'memo']);
        await call('undo');
        expect(app.editor().state.doc.eq(original)).toBe(true);
      }),
      { seed: 7, numRuns: 100 },
    );
  });
});

it('Insert below goes under the list that holds the selection', async () => {
  await open(ul(li(p('one')), li(p('two'))), p('last'));
  await call('insertBelow', { position: 5, blocks: [p('new')] });
  expect(plainTextOf(app.session.draft.content.body)).toBe('one\ntwo\nnew\nlast');
  expect(await call('insertBelow', { position: 0, blocks: [p('a'.repeat(LIMITS.noteCharacters))] })).toBe(
    'noteTooLong',
  );
});

it('the spoken sentence is still marked rightly after an edit above it', async () => {
  await open(p('First. Second.'));
  const [, second] = sentencesIn(await call('beginReading'));
  app.editor().commands.insertContentAt(1, 'Typed. ');
  await call('markSpoken', second);
  expect(app.editor().view.dom.querySelector('mark').textContent).toBe('Second.');
});

describe('a dictated phrase', () => {
  const hear = (number: number, text: string) => call('writePhrase', { number, text });

  it.each([
    ['Buy|today', 'milk', 'Buy milk today'],
    ['Buy |.', 'milk', 'Buy milk.'],
    ['Buy|', ', please', 'Buy, please'],
    ['|', 'Milk', 'Milk'],
    ['明天|', '开会', '明天开会'],
  ])('at %j is spaced as typing would be', async (text, heard, expected) => {
    await open(text === '|' ? p() : p(text.replace('|', '')));
    app.editor().commands.setTextSelection(text.indexOf('|') + 1);
    await hear(1, 'guess');
    await hear(1, heard);
    expect(app.editor().getText()).toBe(expected);
  });

  it('replaces neither a selection nor a media block, and is one Undo step', async () => {
    await open(p('keep'), photo);
    app.editor().commands.selectAll();
    await hear(1, 'to');
    await settled(undefined, 2000);
    await hear(1, 'two words');
    expect(shape()).toBe('doc(paragraph("keep"), attachment, paragraph("two words"))');
    await call('undo');
    expect(shape()).toBe('doc(paragraph("keep"), attachment)');
  });

  it.each([
    ['call Anna', 'call Anna at', 'call Anna at nine', 'call Ann at nine'],
    ['明天开', '明天开回', '明天开会', '明天会'],
  ])('%j is not written again after it was corrected by hand', async (first, second, third, expected) => {
    await open(p());
    await hear(1, first);
    app.editor().commands.deleteRange({ from: first.length, to: first.length + 1 });
    for (const text of [first, second, third]) await hear(1, text);
    expect(app.editor().getText()).toBe(expected);
  });

  it('never overwrites what was typed into it', async () => {
    await open(p());
    await hear(1, 'ab');
    app.editor().commands.insertContentAt(2, 'TYPED');
    await hear(1, 'abc');
    expect(app.editor().getText()).toContain('TYPED');
  });
});
