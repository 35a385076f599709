import { documents } from '../files';
import type { Outbox } from './contract';

let printFrame: HTMLIFrameElement | undefined;

function ignoreCancel(failure: Error): void {
  if (failure.name !== 'AbortError') throw failure;
}

export const outbox: Outbox = {
  async sendText(text) {
    if (!('share' in navigator)) return false;
    await navigator.share({ text }).catch(ignoreCancel);
    return true;
  },
  async sendFile(path) {
    const link = { href: await documents.address(path), download: path.split('/').at(-1) };
    Object.assign(document.createElement('a'), link).click();
  },
  async sendAsPdf(html, fileStem) {
    // Some browsers print after `print` has returned, so the frame stays until the next one replaces it.
    printFrame?.remove();
    const frame = (printFrame = Object.assign(document.createElement('iframe'), {
      name: 'print',
      srcdoc: html,
    }));
    // Without a width, each letter would be laid out on a line of its own.
    frame.style.cssText = 'position: fixed; width: 8in; height: 0; border: 0; visibility: hidden';
    await new Promise((resolve) => document.body.appendChild(frame).addEventListener('load', resolve));
    // "Save as PDF" names the file after the outer page.
    const appTitle = document.title;
    document.title = fileStem;
    frame.contentWindow?.print();
    document.title = appTitle;
  },
};
