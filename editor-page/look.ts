import { Extension, type Editor } from '@tiptap/core';
import { Plugin } from '@tiptap/pm/state';
import type { PageLook } from '../src/document/bridge/writing';

/** tentap turns the WebView's own scrolling off, so the page scrolls this element. */
export const scroller = document.getElementById('scroller') as HTMLElement;

let look: PageLook | undefined;

export function checkboxLabel(): string {
  return look?.checkboxLabel ?? '';
}

export function restyle(editor: Editor, newLook: PageLook): void {
  look = newLook;
  for (const [name, value] of Object.entries(look.properties)) {
    document.documentElement.style.setProperty(`--${name}`, value);
  }
  editor.view.dom.setAttribute('aria-label', look.bodyLabel);
}

/** Marks a body of one empty block, where the stylesheet shows the placeholder. */
export const BodyLook = Extension.create({
  name: 'bodyLook',
  addProseMirrorPlugins: () => [
    new Plugin({
      props: {
        attributes: ({ doc }) => ({
          role: 'textbox',
          'aria-multiline': 'true',
          'data-blank': String(doc.content.size === 2),
        }),
      },
    }),
  ],
});
