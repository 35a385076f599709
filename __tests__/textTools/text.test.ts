import fc from 'fast-check';
import { JSDOM } from 'jsdom';
import { htmlOf } from '../../src/document/html';
import { attachmentBlock } from '../../src/document/nodes';
import { printPageOf } from '../../src/document/printPage';
import { LONGEST_SENTENCE, sentencesIn } from '../../src/document/sentences';
import { fileStemOf } from '../../src/model/fileName';
import { block, code, doc, h1, li, marked, p, ul } from '../support/bodies';

const SEEDED = { seed: 7, numRuns: 200 };
const textOf = (...units: string[]) =>
  fc.string({ unit: fc.constantFrom(...units), maxLength: 60, size: 'max' });

describe('sentences', () => {
  const sentences = (text: string) => [...sentencesIn(text)].map((span) => text.slice(...span));

  it.each([
    ['One. Two!  Three?', ['One.', 'Two!', 'Three?']],
    ['milk\n\n  eggs ', ['milk', 'eggs']],
    ['It costs 3.50 at example.com. Buy it.', ['It costs 3.50 at example.com.', 'Buy it.']],
    ['See Fig. 2, e.g. the E. coli row. Next.', ['See Fig. 2, e.g. the E. coli row.', 'Next.']],
    ['1. Rinse. It was 2019. Dry.', ['1. Rinse.', 'It was 2019.', 'Dry.']],
    ['“Stop.” Wait... Go?!', ['“Stop.”', 'Wait...', 'Go?!']],
    ['明天开会。带预算！好吗？', ['明天开会。', '带预算！', '好吗？']],
    [' \n ', []],
  ])('of %j', (text, expected) => expect(sentences(text)).toEqual(expected));

  it('cover every character once, and each is short enough to be spoken', () => {
    const texts = textOf('a', 'B', '.', '。', '"', ' ', '\n', '😀'.repeat(170), 'word '.repeat(90));
    fc.assert(
      fc.property(texts, (text) => {
        const found = sentences(text);
        expect(found.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
        expect(found.filter((one) => one.length > LONGEST_SENTENCE || !one.isWellFormed())).toEqual([]);
      }),
      SEEDED,
    );
  });
});

describe('a file name', () => {
  it.each([
    ['Budget Q3', 'Budget Q3'],
    ['<script>', 'script'],
    ['a/b:c', 'a b c'],
    ['../../notebook.db', 'notebook.db'],
    ['100% #1?', '100 1'],
    ['Café 预算 🎉', 'Café 预算 🎉'],
    ['CON', 'CON_'],
    ['...', 'Untitled'],
  ])('for %j is %j', (title, stem) => expect(fileStemOf(title, 'Untitled')).toBe(stem));

  it('is always one visible name of under 255 bytes', () => {
    fc.assert(
      fc.property(textOf('.', '/', ' ', '\0', '\ud83d', 'a', '预算'.repeat(9), '😀'.repeat(9)), (title) => {
        const name = `${fileStemOf(title, 'Untitled')}.pdf`;
        expect(name).toMatch(/^[^./\s][^/\0]*$/);
        expect(name.isWellFormed() && Buffer.byteLength(name) < 255).toBe(true);
      }),
      SEEDED,
    );
  });
});

describe('HTML', () => {
  it('keeps the formatting', () => {
    const link = { type: 'link', attrs: { href: 'https://example.com/?a=1&b="2"' } };
    const body = doc(
      h1('Plan'),
      ul(li(p(marked('go', { type: 'bold' }, link)))),
      code('a\n  b'),
      attachmentBlock('x'),
    );
    expect(htmlOf(body, (id) => `[${id}]`).replaceAll(' dir="auto"', '')).toBe(
      '<h1>Plan</h1><ul><li><p><strong><a href="https://example.com/?a=1&amp;b=&quot;2&quot;">go</a></strong></p></li></ul>' +
        '<pre><code>a\n  b</code></pre>[x]',
    );
  });

  it('keeps markup as text, wherever a note or a backup puts it', () => {
    const markup = '"></title><script>alert(1)</script>';
    const body = doc(
      p(marked(markup, { type: 'link', attrs: { href: 'javascript:alert(1)' } }, { type: 'constructor' })),
      block('heading', { level: markup })(markup),
      block('orderedList', { start: markup })(li(p())),
      block('script')(markup),
      attachmentBlock(markup),
    );
    const html = printPageOf({ title: markup, showsTitle: true, body, figureOf: (label) => ({ label }) });
    const { document } = new JSDOM(html).window;
    expect(document.querySelectorAll('script, a')).toHaveLength(0);
    expect(document.title).toBe(markup);
    expect(document.body.textContent).toBe(markup.repeat(5));
  });
});
