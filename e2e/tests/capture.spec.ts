import { writeTextNote } from '../../__tests__/support/textNote';
import { expect, test } from '../fixtures';
import { putNotebook } from '../support/storage';

test('acceptance check 1: Empty start', async ({ page, home }) => {
  await home.launch();
  await expect(page.getByText('No notes yet — tap + to start')).toBeVisible();
  await expect(home.rows).toHaveCount(0);
});

test('acceptance check 2: Rich note persists', async ({ home, editor }) => {
  await home.launch();
  await home.startNote();
  await editor.title.fill('Lab');
  await editor.title.press('Enter');
  await editor.type('Wear ');
  await editor.press('Bold');
  await editor.type('gloves');
  await editor.press('Bold');
  await editor.type('\n');
  await editor.press('Bullet list');
  await editor.type('pipette\nflask');
  await editor.leave();

  await home.launch();
  await expect(home.row('Lab')).toContainText('Wear gloves');
  await home.row('Lab').click();
  await expect(editor.title).toHaveValue('Lab');
  await expect(editor.body.locator('strong')).toHaveText('gloves');
  await expect(editor.body.locator('ul > li')).toHaveText(['pipette', 'flask']);
  await expect(editor.body).not.toBeFocused();
});

test('each toolbar button formats, shows that it is on, and can be undone', async ({ home, editor }) => {
  await home.launch();
  await home.startNote();
  await expect(editor.button('Undo')).toBeDisabled();
  await editor.type('word');
  await editor.body.press('Shift+Home');
  const formats = {
    Italic: 'em',
    H1: 'h1',
    H2: 'h2',
    H3: 'h3',
    'Numbered list': 'ol',
    Checklist: '[data-type=taskList]',
    Quote: 'blockquote',
    'Code block': 'pre',
  };
  for (const [name, selector] of Object.entries(formats)) {
    await editor.press(name);
    await expect(editor.body.locator(selector)).toContainText('word');
    await expect(editor.button(name)).toHaveAttribute('aria-pressed', 'true');
    await editor.press(name);
    await expect(editor.body.locator(selector)).toHaveCount(0);
  }
  const latest = await editor.body.innerHTML();
  await editor.press('Undo');
  await editor.press('Redo');
  await expect(editor.button('Redo')).toBeDisabled();
  expect(await editor.body.innerHTML()).toBe(latest);
});

test('Checklist starts with a checkbox, whose tick is kept', async ({ home, editor }) => {
  await home.launch();
  await home.startNote('Checklist');
  await editor.type('eggs\nmilk');
  await editor.body.getByRole('checkbox', { name: 'milk' }).check();
  await editor.leave();
  await home.launch();
  await home.row('eggs').click();
  await expect(editor.body.getByRole('checkbox', { checked: true })).toHaveAccessibleName('milk');
});

test('Home lists pinned notes first, then the latest edited', async ({ home, editor }) => {
  await home.launch();
  for (const title of ['First', 'Second', 'Third']) await home.writeNote(title);
  await home.holdAndChoose('First', 'Pin');
  await expect.poll(() => home.titlesInOrder()).toEqual(['First', 'Third', 'Second']);
  await home.row('Second').click();
  await editor.title.fill('Second, edited');
  await editor.leave();
  await expect.poll(() => home.titlesInOrder()).toEqual(['First', 'Second, edited', 'Third']);
});

test('Home reaches every note by scrolling, with few rows mounted', async ({ page, home }) => {
  await putNotebook(page, async (db) => {
    for (let number = 1; number <= 130; number++) await writeTextNote(db, `Note ${number}.`);
  });
  await home.launch();
  expect(await home.scrollThrough('Note 1.')).toHaveLength(130);
  expect(await home.rows.count()).toBeLessThan(60);
});

test('Delete offers Undo; Trash restores, and destroys only when confirmed', async ({
  page,
  home,
  editor,
}) => {
  const trashed = page.getByTestId('trashed-item').filter({ visible: true });
  await putNotebook(page, async (db) => {
    for (const title of ['One', 'Two', 'Three', 'Four']) await writeTextNote(db, title);
  });
  await home.launch();
  await home.holdAndChoose('One', 'Delete');
  await home.press('Undo');
  await home.row('One').click();
  await editor.more('Delete');
  for (const title of ['Two', 'Three', 'Four']) await home.holdAndChoose(title, 'Delete');
  await expect(home.rows).toHaveCount(0);

  await home.goTo('Trash');
  await expect(trashed.filter({ hasText: '30 days left' })).toHaveCount(4);
  await trashed.filter({ hasText: 'One' }).getByRole('button', { name: 'Restore' }).click();
  await expect(trashed).toHaveCount(3);
  await trashed.filter({ hasText: 'Two' }).getByRole('button', { name: 'Delete forever' }).click();
  await home.answer('Delete forever');
  await expect(trashed).toHaveCount(2);
  await home.press('Empty trash');
  await home.answer('Cancel');
  await home.press('Empty trash');
  await expect(page.getByText('Delete 2 items forever?')).toBeVisible();
  await home.answer('Empty trash');
  await expect(page.getByText('Trash is empty')).toBeVisible();
  await home.press('Back');
  await expect(home.titles).toHaveText(['One']);
});

test('a right-to-left checklist has its boxes on the right', async ({ home, editor }) => {
  await home.launch();
  await home.startNote('Checklist');
  await editor.type('حليب');
  expect((await editor.body.getByRole('checkbox').boundingBox())?.x).toBeGreaterThan(300);
});

test('a match at the end of a long title opens in view', async ({ page, home, search }) => {
  await home.launch();
  await home.writeNote(`${'and so on '.repeat(20)}osmosis`);
  await search.open('osmosis');
  await search.rows.click();
  await expect(page.getByTestId('editor-pane').getByTestId('match')).toBeInViewport({ ratio: 1 });
});

test('typed underscores and stars stay text', async ({ home, editor }) => {
  await home.launch();
  await home.startNote();
  await editor.type('call __init__ on *.ts* files');
  await expect(editor.body).toHaveText('call __init__ on *.ts* files');
});

test('a screen that cannot be loaded says so, and Back leads to the open note', async ({
  page,
  home,
  editor,
}) => {
  await page.route('**/Sketching-*.js', (route) => route.abort());
  await home.launch();
  await home.startNote();
  await editor.type('still here');
  await editor.press('Insert');
  await editor.choose('Drawing');
  await expect(page.getByText('could not fetch this part of the app')).toBeVisible();
  await editor.press('Back');
  await expect(editor.body.getByText('still here')).toBeVisible();
});

test('Tab reaches the body of an open note, and passes a closed editor by', async ({
  page,
  home,
  editor,
}) => {
  await home.launch();
  await home.writeNote('Lab');
  await page.getByRole('tab', { name: 'To-dos' }).press('Tab');
  await expect(page.locator('iframe')).not.toBeFocused();
  await home.row('Lab').click();
  await expect(editor.title).toBeEditable();
  await editor.title.press('Tab');
  await editor.waitForCursor();
});
