import type { Editor } from '@tiptap/core';
import { JSDOM, VirtualConsole } from 'jsdom';
import { EDITOR_PAGE } from '../../src/generated/editorPage';

const NO_BOX = { top: 0, bottom: 0, left: 0, right: 0, width: 0, height: 0 };

/** The real editor page, in a DOM without layout. `editor` stands in for the user's hands. */
export function bootEditorPage(onMessage: (data: string) => void, html = EDITOR_PAGE) {
  const { window } = new JSDOM(html.replace(/<style>.*?<\/style>/s, ''), {
    runScripts: 'dangerously',
    pretendToBeVisual: true,
    virtualConsole: new VirtualConsole(),
    beforeParse(page) {
      page.ReactNativeWebView = { postMessage: onMessage };
      Object.assign(page.Range.prototype, { getClientRects: () => [], getBoundingClientRect: () => NO_BOX });
      page.document.elementFromPoint = () => null;
      // Without layout, everything is in view.
      page.IntersectionObserver = class {
        constructor(private readonly report) {}
        observe(target) {
          page.setTimeout(() => this.report([{ target, isIntersecting: true }]));
        }
        unobserve() {}
        disconnect() {}
      };
    },
  });
  return {
    window,
    editor: window.document.querySelector('.ProseMirror').editor as Editor,
    /** As Android does: to the document, and twice. */
    deliver: (data: string) =>
      [1, 2].forEach(() => window.document?.dispatchEvent(new window.MessageEvent('message', { data }))),
    close: () => window.close(),
  };
}

export type EditorPage = ReturnType<typeof bootEditorPage>;
