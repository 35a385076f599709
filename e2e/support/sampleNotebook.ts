import { writeCategory } from '../../src/db/categoryTable';
import type { Database } from '../../src/db/driver/contract';
import { writeFolder } from '../../src/db/folderTable';
import { pinNote, tagNote, trashNote } from '../../src/db/noteFiling';
import { writeNote } from '../../src/db/noteWrites';
import { docOf, paragraphOf, paragraphsOf, type DocNode } from '../../src/document/nodes';
import { FOLDER_COLOURS } from '../../src/theme/palettes';

const DAY = 86_400_000;

const text = (words: string, mark?: string): DocNode => ({
  type: 'text',
  text: words,
  ...(mark && { marks: [{ type: mark }] }),
});
const block = (type: string, ...content: DocNode[]): DocNode => ({ type, content });
const heading = (words: string) => ({ ...block('heading', text(words)), attrs: { level: 2 } });
const task = (words: string, checked = false) => ({
  ...block('taskItem', paragraphOf(words)),
  attrs: { checked },
});
const bullet = (words: string) => block('listItem', paragraphOf(words));

const NOTES: [title: string, folder: string | null, blocks: DocNode[]][] = [
  [
    'Café opening plan',
    'Work',
    [
      block(
        'paragraph',
        text('The café opens on '),
        text('3 March', 'bold'),
        text('. Keep the menu '),
        text('short', 'italic'),
        text(' for the first month.'),
      ),
      heading('This week'),
      block(
        'taskList',
        task('Sign the lease', true),
        task('Order the espresso machine'),
        task('Print the café menu'),
      ),
      heading('Menu'),
      block('bulletList', bullet('Crème brûlée'), bullet('Cardamom buns')),
      block('blockquote', paragraphOf('Three things done well beat ten done badly.')),
      block('codeBlock', text('budget = rent * 6 + 4200')),
    ],
  ],
  [
    'Weekend in Łódź',
    'Travel',
    paragraphsOf(
      'Train at 8:15 from platform 2. Walk the length of Piotrkowska, then find the courtyard café behind the film museum.',
    ),
  ],
  ['Groceries', 'Home', paragraphsOf('Oat milk, lemons, basil\nFilters for the cafetière')],
  [
    'Budget Q3',
    'Work',
    paragraphsOf(
      'Travel is 12% over. Move the rest of the training money to the new cafeteria, and review again in August.',
    ),
  ],
  [
    'A very long title about the boiler, its service history and whom to call when it fails',
    'Home',
    paragraphsOf('Pressure should read 1.5 bar when cold.'),
  ],
  ['قائمة السفر', 'Travel', paragraphsOf('جواز السفر، الشاحن، ودفتر الملاحظات.')],
  ['Locker code', null, paragraphsOf('Second floor, number 41')],
];

/** A few made-up notes, for looking at the screens. */
export async function writeSampleNotes(db: Database) {
  const { blue, green, amber } = FOLDER_COLOURS;
  for (const [name, color] of Object.entries({ Work: blue, Home: green, Travel: amber })) {
    await writeFolder(db, { id: name, name, color }, 1);
  }
  for (const name of ['Ideas', 'Urgent']) await writeCategory(db, { id: name, name }, 1);
  for (const [age, [title, folderId, blocks]] of NOTES.entries()) {
    await writeNote(db, { id: title, title, folderId, body: docOf(blocks) }, Date.now() - age * 3 * DAY);
  }
  await pinNote(db, 'Café opening plan', true);
  await tagNote(db, 'Café opening plan', 'Urgent', true);
  await trashNote(db, 'Locker code', Date.now() - 4 * DAY);
}
