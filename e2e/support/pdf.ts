// PDF.js needs these, and Node 20 lacks them.
import 'core-js/es/array-buffer';
import 'core-js/es/iterator';
import { test, type Page } from '@playwright/test';

/** Runs `action`, and resolves to the HTML that the app then asked the browser to print. */
export async function htmlPrintedBy(page: Page, action: () => Promise<void>) {
  const printing = await page.evaluateHandle(() => ({
    html: new Promise<string>((resolve) => {
      const catchPrint = ({ target: frame }: Event) => {
        if (frame instanceof HTMLIFrameElement) frame.contentWindow!.print = () => resolve(frame.srcdoc);
      };
      document.addEventListener('load', catchPrint, { capture: true });
    }),
  }));
  await action();
  return printing.evaluate(({ html }) => html);
}

/** Prints HTML to a PDF in test-results, and reads it back. Places are in points. */
export async function printToPdf(page: Page, html: string) {
  const sheet = await page.context().newPage();
  await sheet.setContent(html);
  const bytes = await sheet.pdf({ format: 'Letter', path: test.info().outputPath('note.pdf') });
  await sheet.close();
  const { extractImages, extractTextItems, getDocumentProxy } = await import('unpdf');
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { items } = await extractTextItems(pdf);
  const images = await Promise.all(items.map((_page, index) => extractImages(pdf, index + 1)));
  const pieces = items.flat();
  return {
    pieces,
    text: pieces.map(({ str }) => str).join(''),
    images: images.flat(),
    pageCount: pdf.numPages,
  };
}
