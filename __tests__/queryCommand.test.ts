import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { range } from 'es-toolkit/math';
import { docOf, paragraphsOf } from '../src/document/nodes';
import { bundledScript } from './support/bundledScript';

const script = bundledScript('scripts/query.ts');
const folder = mkdtempSync(join(tmpdir(), 'query-command-'));
afterAll(() => rmSync(folder, { recursive: true }));

const TIME = '2026-05-01T12:00:00Z';

function note(title: string, text = '', more = {}) {
  const bodyJson = JSON.stringify(docOf(paragraphsOf(text)));
  return { id: title, title, bodyJson, createdAt: TIME, updatedAt: TIME, ...more };
}

function query(data: object | string, requests: (object | string)[] = [], TZ = 'UTC') {
  const asText = (value: object | string) => (typeof value === 'string' ? value : JSON.stringify(value));
  writeFileSync(join(folder, 'data.json'), asText(data));
  const { status, stdout, stderr } = spawnSync(process.execPath, [script, 'data.json'], {
    input: requests.map(asText).join('\r\n'),
    env: { ...process.env, TZ, INIT_CWD: folder, TMPDIR: folder },
    encoding: 'utf8',
  });
  const [greeting, ...lines] = stdout.trimEnd().split('\n');
  const replies = lines.map((line) => JSON.parse(line));
  const ids = replies.map(({ results }) => results.map(({ id }: { id: string }) => id).sort());
  return { status, stderr, greeting, replies, ids };
}

test('it says ready, answers each line with one line, and leaves no file behind', () => {
  const notes = [note('🧾 Budget Q3', 'Café costs'), note('Groceries')];
  const result = { id: '🧾 Budget Q3', title: '🧾 Budget Q3', snippet: 'Café costs' };
  const { status, greeting, replies } = query({ notes }, ['budg', '', { text: 'cafe' }, '{budg']);
  expect([status, greeting]).toEqual([0, 'ready']);
  expect(replies).toEqual([
    { results: [{ ...result, titleMarks: [[3, 7]], snippetMarks: [] }] },
    { results: [] },
    { results: [{ ...result, titleMarks: [], snippetMarks: [[0, 4]] }] },
    replies[0],
  ]);
  expect(readdirSync(folder)).toEqual(['data.json']);
});

test('it returns at most the pages asked for', () => {
  const notes = range(70).map((n) => note(`Day ${n}`));
  const { ids } = query({ notes }, ['day', { text: 'day', pages: 2 }, { text: 'day', pages: 99 }]);
  expect(ids.map((list) => new Set(list).size)).toEqual([30, 60, 70]);
});

test('filters combine, need no text, and leave out the trash', () => {
  const data = {
    folders: [{ id: 'work', name: 'Work', color: '#2563eb', createdAt: TIME }],
    categories: [{ id: 'idea', name: 'Idea' }],
    notes: [
      note('Both', 'plan', { folderId: 'work', categoryIds: ['idea'] }),
      note('Filed', 'plan', { folderId: 'work' }),
      note('Tagged', 'plan', { categoryIds: ['idea'] }),
      note('Trashed', 'plan', { folderId: 'work', deletedAt: TIME }),
    ],
  };
  const { ids } = query(data, [
    { text: '', folderId: 'work' },
    { text: 'plan', folderId: null },
    { text: 'plan', folderId: 'work', categoryId: 'idea' },
    { text: 'plan', hasMedia: true },
  ]);
  expect(ids).toEqual([['Both', 'Filed'], ['Tagged'], ['Both'], []]);
});

test.each([
  ['America/New_York', '2026-03-08', '2026-03-08T05:00:00Z', '2026-03-09T04:00:00Z'],
  ['Pacific/Kiritimati', '2026-03-16', '2026-03-15T10:00:00Z', '2026-03-16T10:00:00Z'],
  ['Pacific/Pago_Pago', '2026-03-15', '2026-03-15T11:00:00Z', '2026-03-16T11:00:00Z'],
])('a date range takes whole local days in %s', (zone, day, start, end) => {
  const created = (iso: string, shift = 0) => ({
    createdAt: new Date(Date.parse(iso) + shift).toISOString(),
  });
  const notes = [
    note('before', '', created(start, -1)),
    note('first', '', created(start)),
    note('last', '', created(end, -1)),
    note('after', '', created(end)),
    note('moved here', '', { calendarDate: day }),
    note('moved away', '', { ...created(start), calendarDate: '2026-06-01' }),
  ];
  expect(query({ notes }, [{ text: '', from: day, to: day }], zone).ids).toEqual([
    ['first', 'last', 'moved here'],
  ]);
});

test('a bad request gets its reason, and the next is still answered', () => {
  const requests = [{ text: 'a', from: '1/2/2026' }, { text: 'a', folder: 'work' }, 'plan'];
  const { replies, ids } = query({ notes: [note('Plan')] }, requests);
  expect(replies[0].error).toMatch(/^from: Expected a day/);
  expect(replies[1].error).toContain('"folder"');
  expect(ids).toEqual([[], [], ['Plan']]);
});

test('a line that only looks like a request is text to search for', () => {
  const notes = [note('Config', '{"port": 8080}')];
  expect(query({ notes }, ['{"port": 80', '{"port": 8080}', '8080']).ids).toEqual(Array(3).fill(['Config']));
});

test.each([
  ['{"notes": [', /JSON/],
  [{ notes: [note('Plan', '', { createdAt: 'yesterday' })] }, /notes\[0\]\.createdAt/],
])('a file that cannot be loaded is refused with the cause (%#)', (data, cause) => {
  expect(query(data)).toMatchObject({ status: 1, greeting: '', stderr: expect.stringMatching(cause) });
});
