import { mendLists } from './pastedLists';

/** Elements that a browser puts on their own line, and that ProseMirror would run together. */
const OWN_LINE = 'tr, caption, dt, summary, details, nav, main, legend, center, menu, dialog, option';
const OWN_WORD = 'td, th, button, label, textarea, rt, text';
const NOT_TEXT = 'script, style, template, noscript, title';
const BLOCK = 'p, div, ul, ol, h1, h2, h3, h4, h5, h6';

const ON_THE_LINE = '0123456789+-−=()';
const OFF_THE_LINE: Record<string, string> = { SUP: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾', SUB: '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎' };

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

/** Pasted HTML without its scripts and styles. A template's content has no window, so it loads no image. */
export function inertTemplate(html: string): HTMLTemplateElement {
  const template = Object.assign(document.createElement('template'), { innerHTML: html });
  template.content.querySelectorAll(NOT_TEXT).forEach((element) => element.remove());
  return template;
}

function spaceOut(element: HTMLElement): void {
  element.before(' ');
  element.after(' ');
}

function retag(element: HTMLElement, tag: 'div' | 'span'): void {
  const replacement = element.ownerDocument.createElement(tag);
  while (element.firstChild) replacement.append(element.firstChild);
  element.replaceWith(replacement);
}

/** A note has no superscript, and without one 10² would read as 102. */
function shiftDigits(element: HTMLElement): void {
  const holder = element.querySelector('a') ?? element;
  const shifted = [...(holder.textContent ?? '')].map(
    (character) => OFF_THE_LINE[element.tagName]?.[ON_THE_LINE.indexOf(character)],
  );
  if (shifted.every(Boolean)) holder.textContent = shifted.join('');
}

/** A line break with no text around it is one blank line, where a paragraph that held it would be two. */
function keepBlankLine(lineBreak: HTMLElement): void {
  const { previousSibling, nextSibling, parentElement, ownerDocument } = lineBreak;
  const neighbours = [previousSibling, nextSibling].filter(Boolean);
  if (!neighbours.every((node) => node instanceof Element && node.matches(BLOCK))) return;
  if (neighbours.length > 0) lineBreak.replaceWith(ownerDocument.createElement('p'));
  else if (parentElement?.matches('p, div')) parentElement.replaceWith(ownerDocument.createElement('p'));
}

/** Rewrites pasted HTML so that what the note cannot hold becomes text, with its words kept apart. */
export function withWordsKeptApart(html: string): string {
  const template = inertTemplate(html);
  if (template.content.querySelector(OWN_COPY)) return html;
  const each = (selector: string, mend: (element: HTMLElement) => void): void =>
    template.content.querySelectorAll<HTMLElement>(selector).forEach(mend);

  each('pre', flattenCode);
  each('img', (image) => image.replaceWith(` ${image.getAttribute('alt') ?? ''} `));
  each('sup, sub', shiftDigits);
  each('br', keepBlankLine);
  // Inline code takes no other mark, and a link's address matters more.
  each('code', (code) => (code.closest('a[href]') ?? code.querySelector('a[href]')) && retag(code, 'span'));
  mendLists(template.content);
  each(OWN_WORD, spaceOut);
  each('[style*="display"]', (element) => {
    const { display } = element.style;
    if (/flex|grid/.test(display)) [...element.children].forEach((child) => child.after(' '));
    if (/block|flex|grid|table|list/.test(display) && !element.matches('div, p, li')) spaceOut(element);
  });
  each('td, th', (cell) => retag(cell, 'span'));
  each(`table, thead, tbody, tfoot, ${OWN_LINE}`, (element) => retag(element, 'div'));
  return template.innerHTML;
}
