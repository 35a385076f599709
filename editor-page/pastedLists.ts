const WORD_LEVEL = /mso-list:\s*l\d+ level(\d)/;
const WORD_MARKER = '[style*="mso-list"][style*="Ignore"]';
const NUMBERED = /\d|[a-z][.)]/i;

const HEADING = 'h1, h2, h3, h4, h5, h6';

/** Word writes an item as a paragraph that starts with its bullet or number, often in a symbol font. */
function listWordItem(paragraph: Element): void {
  const level = Number(WORD_LEVEL.exec(paragraph.getAttribute('style') ?? '')?.[1]);
  const marker = paragraph.querySelector(WORD_MARKER);
  if (!level || !marker) return;
  const make = (name: string): Element => paragraph.ownerDocument.createElement(name);
  const tag = NUMBERED.test(marker.textContent ?? '') ? 'ol' : 'ul';
  marker.remove();

  let list = paragraph.previousElementSibling;
  if (!list?.matches(level === 1 ? tag : 'ul, ol')) paragraph.before((list = make(tag)));
  for (let depth = 1; depth < level && list.lastElementChild; depth++) {
    const parent: Element = list.lastElementChild;
    list = parent.querySelector('ul, ol') ?? parent.appendChild(make(tag));
  }
  list.appendChild(make('li')).append(paragraph);
}

/** The first element of that kind in an item, if no text comes before it. */
function leading(item: Element, selector: string): Element | undefined {
  const walker = document.createTreeWalker(item, NodeFilter.SHOW_ELEMENT | NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node && !node.nodeValue?.trim(); node = walker.nextNode()) {
    if (node instanceof Element && node.matches(selector)) return node;
  }
  return undefined;
}

function keepTicks(list: Element): void {
  const boxes = [...list.children].map((item) => leading(item, 'input[type="checkbox"]'));
  if (boxes.length === 0 || !boxes.every((box) => box?.closest('ul') === list)) return;
  list.setAttribute('data-type', 'taskList');
  [...list.children].forEach((item, index) => {
    item.setAttribute('data-type', 'taskItem');
    item.setAttribute('data-checked', String(boxes[index]?.hasAttribute('checked')));
  });
}

/** A note's list item starts with a paragraph. Any other block there would break the list apart. */
function startWithParagraph(item: Element): void {
  const block = leading(item, `${HEADING}, pre, blockquote, ul, ol`);
  if (!block) return;
  const paragraph = item.ownerDocument.createElement('p');
  block.before(paragraph);
  if (!block.matches(HEADING)) return;
  paragraph.appendChild(item.ownerDocument.createElement('strong')).append(...block.childNodes);
  block.remove();
}

/** Rewrites the lists of other programs as a note's own. */
export function mendLists(pasted: DocumentFragment): void {
  pasted.querySelectorAll('p[style*="mso-list"]').forEach(listWordItem);
  pasted.querySelectorAll('ul').forEach(keepTicks);
  pasted.querySelectorAll('li').forEach(startWithParagraph);
}
