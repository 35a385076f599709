import { expect, test } from '@playwright/test';
import { docOf, paragraphOf } from '../../src/document/nodes';
import { printPageOf } from '../../src/document/printPage';

const inside = (types: string, text: string) =>
  types.split(' ').reduceRight((child, type) => ({ type, content: [child] }), paragraphOf(text));

test('a PDF puts bullets, numbers, boxes and bars on the side where their text starts', async ({ page }) => {
  const holders = ['bulletList listItem', 'orderedList listItem', 'taskList taskItem', 'blockquote'];
  const body = docOf(holders.flatMap((types) => [inside(types, 'مرحبا'), inside(types, 'Hello')]));
  await page.setContent(
    printPageOf({ title: '', showsTitle: false, body, figureOf: (label) => ({ label }) }),
  );
  const directions = await page
    .locator('li, blockquote')
    .evaluateAll((blocks) => blocks.map((block) => getComputedStyle(block).direction));
  expect(directions).toEqual(holders.flatMap(() => ['rtl', 'ltr']));
  await expect(page.locator('blockquote').first()).toHaveCSS('border-right-width', '3px');
});
