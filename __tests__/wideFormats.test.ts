import fc from 'fast-check';
import { FORMATS } from '../src/document/bridge/writing';
import { attachmentBlock, docOf, paragraphOf, paragraphsOf } from '../src/document/nodes';
import { settled, startEditing } from './support/editing';

let app: Awaited<ReturnType<typeof startEditing>>;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startEditing();
  app.boot();
});
afterEach(() => app.kill());

const open = (blocks) => settled(app.session.openNew({ body: docOf(blocks) }));
const call = (name, format?) => settled(app.session.page.call(name, format));

const LINE = 'word '.repeat(300);
const parent = (type: string, ...content) => ({ type, content });
const words = (mark?: string) => ({ type: 'text', text: LINE, marks: mark && [{ type: mark }] });
const listOf = (type: string, item: string) =>
  parent(type, ...Array(4).fill(parent(item, paragraphOf(LINE))));
const BLOCKS = [
  ...paragraphsOf(`${LINE}\n${LINE}\n${LINE}\n`),
  parent('paragraph', words('bold'), { type: 'hardBreak' }, words('code'), words('italic')),
  { ...parent('heading', words()), attrs: { level: 2 } },
  parent('codeBlock', { type: 'text', text: `${LINE}\n${LINE}` }),
  parent('blockquote', paragraphOf(LINE)),
  listOf('bulletList', 'listItem'),
  listOf('taskList', 'taskItem'),
  attachmentBlock('photo'),
  parent('blockquote', attachmentBlock('quoted'), listOf('orderedList', 'listItem')),
];

function toggleInTiptap(format: string) {
  const { commands } = app.editor();
  if (format.startsWith('heading')) return commands.toggleHeading({ level: Number(format.slice(-1)) });
  return commands[`toggle${format[0].toUpperCase()}${format.slice(1)}`]();
}

/** The body, and how much of its text lies before each end of the selection. */
function outlineOf({ doc, selection: { from, to } }) {
  return [
    JSON.stringify(doc).replaceAll(LINE, '…'),
    ...[from, to].map((end) => doc.textBetween(0, end).length),
  ];
}

it('formats a wide selection, on and off again, as tiptap does, and Undo puts all of it back', () => {
  const share = fc.nat(40).map((percent) => percent / 100);
  const cases = fc.record({
    blocks: fc.array(fc.constantFrom(...BLOCKS), { minLength: 1, maxLength: 12, size: 'max' }),
    margins: fc.option(fc.tuple(share, share), { freq: 3 }),
    format: fc.constantFrom(...FORMATS),
  });
  const check = async ({ blocks, margins, format }) => {
    const outcomes = [];
    for (const toggle of [toggleInTiptap, () => call('toggle', format)]) {
      await open(blocks);
      const editor = app.editor();
      const { doc } = editor.state;
      const { size } = doc.content;
      const [$from, $to] = [margins?.[0] ?? 0, 1 - (margins?.[1] ?? 0)].map((at) =>
        doc.resolve(Math.round(at * size)),
      );
      editor.commands.setTextSelection(0);
      if (margins) editor.commands.setTextSelection(editor.state.selection.constructor.between($from, $to));
      else editor.commands.selectAll();
      const states = [];
      for (let tap = 0; tap < 2; tap++) {
        await toggle(format);
        states.push(outlineOf(editor.state));
      }
      outcomes.push(states);
      while (editor.can().undo()) await call('undo');
      expect(editor.state.doc.eq(doc)).toBe(true);
    }
    expect(outcomes[1]).toEqual(outcomes[0]);
  };
  return fc.assert(fc.asyncProperty(cases, check), { seed: 1, numRuns: 80 });
});

it.each(FORMATS)('turns %s on and off for 1,000 lines in one step each', async (format) => {
  await open([parent('codeBlock', words()), ...paragraphsOf('a line\n'.repeat(1000).trim())]);
  const steps = [];
  app.editor().commands.setTextSelection({ from: 0, to: Infinity });
  app.editor().on('update', ({ transaction }) => steps.push(transaction.steps.length));
  await call('toggle', format);
  await call('toggle', format);
  expect(steps).toEqual([1, 1]);
});
