import type { Page } from '@playwright/test';
import { block, code, doc, h1, li, marked, p, ul } from '../../__tests__/support/bodies';
import { writeTextNote } from '../../__tests__/support/textNote';
import { expect, test } from '../fixtures';
import type { EditorView } from '../pages/EditorView';
import { inspect } from '../support/inspection';
import { htmlPrintedBy, printToPdf } from '../support/pdf';
import { putNotebook } from '../support/storage';

/** Inside the margins of US Letter, in points. */
const PRINTABLE = { left: 48, width: 516 };

test.use({ permissions: ['microphone'] });

async function whiteboardPhoto(page: Page) {
  const dataUri = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const pen = Object.assign(canvas.getContext('2d')!, { fillStyle: 'lightblue', lineWidth: 40 });
    pen.fillRect(0, 0, 4000, 3000);
    pen.arc(2000, 1500, 1400, 0, 7);
    pen.stroke();
    return canvas.toDataURL('image/jpeg');
  });
  return { name: 'board.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(dataUri.split(',')[1], 'base64') };
}

async function exportPdf(editor: EditorView) {
  return printToPdf(editor.page, await htmlPrintedBy(editor.page, () => editor.more('Export PDF')));
}

test('acceptance check 12: PDF export', async ({ page, home, editor }) => {
  await home.launch();
  await home.startNote();
  await editor.title.fill('Lecture');
  await editor.press('Insert');
  await editor.choose('Image');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), editor.choose('Gallery')]);
  await chooser.setFiles(await whiteboardPhoto(page));
  await editor.body.locator('[data-look]').waitFor();
  await editor.press('Insert');
  await editor.choose('Audio recording');
  await page.getByText(/^0:0[1-9]$/).waitFor();
  await editor.press('Stop');
  await expect(editor.body.locator('[data-look]')).toHaveCount(2);

  const { text, images } = await exportPdf(editor);
  expect(text).toMatch(/^Lecture\s*Audio recording · 0:0[1-9]$/);
  expect(images.map(({ bounds }) => [bounds.x, bounds.width, bounds.height].map(Math.round))).toEqual([
    [PRINTABLE.left, PRINTABLE.width, PRINTABLE.width * (3 / 4)],
  ]);

  await editor.more('Share');
  await expect(page.getByRole('menuitem')).toContainText(['Text', 'Image', 'Voice memo']);
  await inspect(page, 'share');
  const [download] = await Promise.all([page.waitForEvent('download'), editor.choose('Image')]);
  expect(download.suggestedFilename()).toMatch(/\.jpg$/);
});

test('a PDF holds all of 300 lines and of a long code line, and markup stays text', async ({
  page,
  home,
  editor,
}) => {
  const title = '<script>alert(1)</script> a/b:c';
  const codeLine = '0123456789'.repeat(25);
  const lines = Array.from({ length: 300 }, (_, index) => (index < 299 ? `Line ${index + 1};` : 'THE END'));
  const task = (checked: boolean, text: string) => block('taskItem', { checked })(p(text));
  const body = doc(
    h1('Method'),
    p('Mix ', marked('well', { type: 'bold' }), ' and ', marked('wait', { type: 'italic' })),
    ul(li(p('salt'), block('orderedList', { start: 3 })(li(p('coarse'))))),
    block('taskList')(task(true, 'weigh'), task(false, 'dry')),
    block('blockquote')(p('Measure twice.')),
    code(codeLine),
    ...lines.map((line) => p(line)),
  );
  await putNotebook(page, (db) => writeTextNote(db, title, '', { body }));
  await home.launch();
  await home.rows.click();

  const { text, pieces } = await exportPdf(editor);
  expect(text.slice(0, title.length)).toBe(title);
  expect(text).toContain(codeLine + lines.join(''));
  expect(pieces.filter(({ x, width }) => x + width > PRINTABLE.left + PRINTABLE.width)).toEqual([]);
});
