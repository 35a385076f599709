import type { Locator } from '@playwright/test';
import { expect, test } from '../fixtures';

test.use({ viewport: { width: 360, height: 740 } });

/** Where an element's text is drawn, which may be outside the element. */
function inkOf(text: Locator, characters?: [from: number, to: number]) {
  return text.evaluate((element, span) => {
    const range = document.createRange();
    range.selectNodeContents(element.firstChild!);
    if (span) range.setStart(element.firstChild!, span[0]);
    if (span) range.setEnd(element.firstChild!, span[1]);
    const { left, right } = range.getBoundingClientRect();
    return { left, right };
  }, characters);
}

test('right-to-left text ends on the left in sheets and in Trash', async ({ page, home, editor }) => {
  const [title, text] = ['رحلة الصيف!', 'דרכון ומטען.'];
  const expectEndOnLeft = async (within: Locator, words: string) => {
    const shown = within.getByText(words);
    const lastCharacter = await inkOf(shown, [words.length - 1, words.length]);
    expect(lastCharacter.left).toBeCloseTo((await inkOf(shown)).left, 0);
  };
  await home.launch();
  await home.writeNote(title, text);
  await home.row(title).click();
  await editor.more('Translate');
  await expectEndOnLeft(page.getByRole('dialog'), text);
  await editor.press('Cancel');
  await editor.more('Delete');
  await home.goTo('Trash');
  const row = page.getByTestId('trashed-item');
  await expectEndOnLeft(row, title);
  await expectEndOnLeft(row, text);
  expect((await inkOf(row.getByText(text))).right).toBeGreaterThan(320);
});

test('a name without spaces breaks inside its row', async ({ page, home, editor }) => {
  const name = 'W'.repeat(30);
  await home.launch();
  await home.startNote();
  await editor.more('Category tags');
  await editor.press('New category');
  await editor.giveName(name);
  const rename = (await editor.button(`Rename ${name}`).boundingBox())!;
  expect((await inkOf(page.getByText(name))).right).toBeLessThanOrEqual(rename.x);
  await editor.press('Done');
  await editor.leave();

  await home.goTo('Folders');
  await home.press('New folder');
  await home.giveName(name);
  expect((await inkOf(home.button(`Options for ${name}`).getByText(name))).right).toBeLessThan(320);
});

test('a note opens with its title and the toolbar at their start', async ({ home, editor }) => {
  await home.launch();
  await home.startNote();
  await editor.press('Quote');
  await editor.title.fill('A long title '.repeat(30));
  await editor.type('ends');
  await expect(editor.title).not.toHaveJSProperty('scrollTop', 0);
  await expect(editor.button('Bold')).not.toBeInViewport();
  await editor.leave();

  await home.row('A long title').click();
  await expect(editor.button('Bold')).toBeInViewport();
  await expect(editor.title).toHaveJSProperty('scrollTop', 0);
  await expect(editor.button('Quote')).toHaveAttribute('aria-pressed', 'true');
});

test('deeply nested lists and quotes keep their words on the page', async ({ home, editor }) => {
  const levels = ['<ul><li>', '<ul data-type="taskList"><li data-type="taskItem">', '<blockquote>'];
  await home.launch();
  for (const level of levels) {
    await home.startNote();
    await editor.paste({ 'text/html': `${`${level}<p>a</p>`.repeat(22)}<p>z</p>` });
    const deepest = editor.body.getByText('z', { exact: true });
    expect((await inkOf(deepest)).left).toBeGreaterThan(200);
    expect((await inkOf(deepest)).right).toBeLessThanOrEqual(344);
    await expect(editor.frame.locator('#scroller')).toHaveJSProperty('scrollWidth', 360);
    await editor.leave();
  }
});
