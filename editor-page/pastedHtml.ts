/** Elements that a browser puts on their own line, and that ProseMirror would run together. */
const OWN_LINE = 'tr, caption, dt, summary, details, nav, main, legend, center, menu, dialog, option';
const OWN_WORD = 'td, th, button, label, textarea, rt, text';
const NOT_TEXT = 'script, style, template, noscript, svg title';

/** Marks the editor's own copy, which needs no mending. */
const OWN_COPY = '[data-pm-slice]';

function flattenCode(code: Element): void {
  code.querySelectorAll('br').forEach((lineBreak) => lineBreak.replaceWith('\n'));
  // Innermost first, so that nested blocks end one line between them.
  for (const line of [...code.querySelectorAll('div, p, li, tr')].reverse()) {
    const isEnded = line.textContent?.endsWith('\n') || line.nextSibling?.nodeValue?.startsWith('\n');
    if (!isEnded) line.append('\n');
  }
  code.replaceChildren((code.textContent ?? '').replace(/\n$/, ''));
}

/** Rewrites pasted HTML so that what the note cannot hold becomes text, with its words kept apart. */
export function withWordsKeptApart(html: string): string {
  // A parsed document has no window: it loads no image and runs no script.
  const page = new DOMParser().parseFromString(html, 'text/html');
  if (page.querySelector(OWN_COPY)) return html;
  const each = (selector: string, mend: (element: HTMLElement) => void): void =>
    page.querySelectorAll<HTMLElement>(selector).forEach(mend);
  const spaceOut = (element: HTMLElement): void => {
    element.prepend(' ');
    element.append(' ');
  };
  const makeLine = (element: HTMLElement): void => {
    const line = page.createElement('div');
    while (element.firstChild) line.append(element.firstChild);
    element.replaceWith(line);
  };

  each(NOT_TEXT, (element) => element.remove());
  each('pre', flattenCode);
  each('img', (image) => image.replaceWith(` ${image.getAttribute('alt') ?? ''} `));
  each(OWN_WORD, spaceOut);
  each('[style*="display"]', (element) => {
    const { display } = element.style;
    if (/flex|grid/.test(display)) [...element.children].forEach((child) => child.after(' '));
    if (/block|flex|grid|table|list/.test(display) && !element.matches('div, p, li')) spaceOut(element);
  });
  each(`table, thead, tbody, tfoot, ${OWN_LINE}`, makeLine);
  return page.body.innerHTML;
}
