import { escape } from 'es-toolkit/string';
import { htmlOf } from './html';
import type { DocNode } from './nodes';

export const PAGE_MARGIN_POINTS = 48;

/** What a media block becomes on paper: its picture, as a data URI, or without one a box that holds its label. */
export interface Figure {
  label: string;
  picture?: string;
  /** A tall picture goes on over several pages, where it would be too narrow to read on one. */
  shape?: 'small' | 'tall';
}

interface Printable {
  /** Names the document. */
  title: string;
  /** False when the title is only the body's first line, which would then be printed twice. */
  showsTitle: boolean;
  body: DocNode;
  figureOf: (attachmentId: string) => Figure;
}

// Paper is white in both themes. Borders do the work of fills, which a printer may leave out.
const STYLES = `
@page { margin: ${PAGE_MARGIN_POINTS}pt; }
body { margin: 0; color: #1a1a1a; font: 11pt/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
header { margin-bottom: 12pt; padding-bottom: 8pt; border-bottom: 1px solid #d1d5db; font-size: 22pt; font-weight: 600; line-height: 1.25; }
p, pre, h1, h2, h3, h4, h5, h6 { margin: 0 0 5pt; white-space: pre-wrap; }
p, h1, h2, h3, h4, h5, h6 { unicode-bidi: plaintext; }
p:empty { height: 1.5em; }
h1, h2, h3, h4, h5, h6 { margin-top: 12pt; font-size: 11pt; line-height: 1.3; break-after: avoid; }
h1 { font-size: 17pt; }
h2 { font-size: 14pt; }
h3 { font-size: 12pt; }
a { color: #2563eb; }
ul, ol { margin: 0; padding-inline-start: 28pt; }
.tasks > li { list-style-type: '☐ '; }
.tasks > .done { list-style-type: '☑\ufe0e '; }
.done > p { color: #666; text-decoration: line-through; }
blockquote { margin: 6pt 0; padding-inline-start: 10pt; border-inline-start: 3px solid #2563eb; color: #666; }
code { font: 9.5pt/1.5 ui-monospace, Menlo, monospace; }
pre, aside { margin: 6pt 0; padding: 8pt 10pt; border: 1px solid #d1d5db; border-radius: 6pt; tab-size: 4; }
hr { margin: 12pt 0; border: 0; border-top: 1px solid #d1d5db; }
img, aside { break-inside: avoid; }
img { display: block; max-width: 100%; max-height: 8in; margin: 6pt 0; }
.small { max-width: 3in; max-height: 2in; }
.tall { max-width: 3in; max-height: none; margin-top: 0; break-before: avoid; break-inside: auto; }
`;

function figureHtml({ label, picture, shape }: Figure): string {
  if (!picture) return `<aside>${escape(label)}</aside>`;
  return `<img${shape ? ` class="${shape}"` : ''} alt="${escape(label)}" src="${escape(picture)}">`;
}

/** A note as one HTML page for printing. It runs no script and loads nothing. */
export function printPageOf({ title, showsTitle, body, figureOf }: Printable): string {
  return [
    '<!doctype html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>${escape(title)}</title><style>${STYLES}</style></head><body>`,
    showsTitle ? `<header dir="auto">${escape(title)}</header>` : '',
    htmlOf(body, (id) => figureHtml(figureOf(id))),
    '</body></html>',
  ].join('');
}
