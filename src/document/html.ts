import { escape } from 'es-toolkit/string';
import type { DocMark, DocNode } from './nodes';

type Attributes = Record<string, unknown>;
type Tags = (attributes: Attributes) => [open: string, close: string];

const NO_TAGS: Tags = () => ['', ''];

const element =
  (name: string, attributes = ''): Tags =>
  () => [`<${name}${attributes}>`, `</${name}>`];

const wholeNumber = (value: unknown): number => (Number.isInteger(value) ? (value as number) : 1);

/** Puts bullets, boxes and bars on the side where their text starts. A child with its own would be passed over. */
const OWN_DIRECTION = ' dir="auto"';

const NODE_TAGS = new Map<string, Tags>(
  Object.entries({
    paragraph: element('p'),
    heading: ({ level }) => element(`h${Math.min(6, Math.max(1, wholeNumber(level)))}`)({}),
    bulletList: element('ul', OWN_DIRECTION),
    orderedList: ({ start }) => [`<ol start="${wholeNumber(start)}"${OWN_DIRECTION}>`, '</ol>'],
    listItem: element('li'),
    taskList: element('ul', ` class="tasks"${OWN_DIRECTION}`),
    taskItem: ({ checked }) => [checked ? '<li class="done">' : '<li>', '</li>'],
    blockquote: element('blockquote', OWN_DIRECTION),
    codeBlock: () => ['<pre><code>', '</code></pre>'],
    horizontalRule: () => ['<hr>', ''],
    hardBreak: () => ['<br>', ''],
    text: NO_TAGS,
    doc: NO_TAGS,
  } satisfies Record<string, Tags>),
);

/** A node from a newer release still gives up its text. */
const UNKNOWN_NODE = element('div');

const SAFE_ADDRESS = /^(https?|mailto|tel):/i;

const MARK_TAGS = new Map<string, Tags>(
  Object.entries({
    bold: element('strong'),
    italic: element('em'),
    underline: element('u'),
    strike: element('s'),
    code: element('code'),
    link: ({ href }) =>
      typeof href === 'string' && SAFE_ADDRESS.test(href) ? [`<a href="${escape(href)}">`, '</a>'] : ['', ''],
  } satisfies Record<string, Tags>),
);

function marked(html: string, { type, attrs }: DocMark): string {
  const [open, close] = (MARK_TAGS.get(type) ?? NO_TAGS)(attrs ?? {});
  return open + html + close;
}

/** A body as HTML, in which whatever the user wrote stays text. `mediaHtml` renders a media block by its id. */
export function htmlOf(body: DocNode, mediaHtml: (id: string) => string): string {
  const pieces: string[] = [];
  const visit = ({ type, attrs, content, marks, text }: DocNode): void => {
    if (type === 'attachment') return void pieces.push(mediaHtml(String(attrs?.id)));
    const [open, close] = (NODE_TAGS.get(type) ?? UNKNOWN_NODE)(attrs ?? {});
    pieces.push(open);
    if (text) pieces.push((marks ?? []).reduceRight(marked, escape(text)));
    content?.forEach(visit);
    pieces.push(close);
  };
  visit(body);
  return pieces.join('');
}
