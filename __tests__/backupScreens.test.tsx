import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { render, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { shareAsync } from 'expo-sharing';
import { getAvailableVoicesAsync } from 'expo-speech';
import { App } from '../App';
import { listNotes } from '../src/db/noteReads';
import { launchApp, onPhoneNotebook, tap } from './support/app';
import { filesUnder } from './support/backups';
import { fillNotebook } from './support/fullNotebook';
import { phoneDisk } from './support/phoneDisk';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const PATIENCE = { timeout: 20_000 };
const shown = (text: string | RegExp) => screen.findByText(text, {}, PATIENCE);

beforeEach(() => {
  phoneDisk.pickedFile = phoneDisk.put(
    'cache/Inbox',
    'notes',
    readFileSync(join(__dirname, 'fixtures/v1/backup.zip')),
  );
});

async function openSettings() {
  await launchApp();
  await tap('Menu');
  await tap('Settings');
  await shown('No backup yet');
}

async function replaceBy(button: string) {
  await tap(button);
  await shown(/^Backup from/);
  await tap('Replace');
}

it('does not wait for the speech engine to finish a restore', async () => {
  await openSettings();
  await waitFor(() => expect(getAvailableVoicesAsync).toHaveBeenCalled());
  jest.mocked(getAvailableVoicesAsync).mockClear();
  await replaceBy('Restore from file');
  await shown('Backup restored');
  expect(getAvailableVoicesAsync).not.toHaveBeenCalled();
});

it('saves a backup in the picked folder, and then offers to share it', async () => {
  await onPhoneNotebook(fillNotebook);
  await openSettings();
  const { pickedFolder } = phoneDisk;
  phoneDisk.pickedFolder = null;
  await tap('Backup now');
  await shown('No backup yet');
  expect(screen.queryByText(/Backup (saved|failed)|Backing up/)).toBeNull();

  phoneDisk.pickedFolder = pickedFolder;
  await tap('Backup now');
  await shown('Backup saved');
  await tap('Share');
  const [name] = filesUnder('provider');
  const shared = phoneDisk.pathOf(jest.mocked(shareAsync).mock.calls[0]![0]);
  expect(readFileSync(shared)).toEqual(readFileSync(join(phoneDisk.folder('provider'), name!)));
  await tap('Done');
  expect(await shown(/^Last backup: /)).toBeVisible();
});

it('offers to leave out the videos when the picked folder is full', async () => {
  await onPhoneNotebook(fillNotebook);
  await openSettings();
  phoneDisk.beforeChange = (action) => {
    if (action === 'copy') throw new Error('ENOSPC');
  };
  await tap('Backup now');
  await shown(/^Storage is full/);
  phoneDisk.beforeChange = () => undefined;
  await tap('Back up without videos');
  expect(await shown('Videos were left out')).toBeVisible();
});

it('restores from the retry screen', async () => {
  await onPhoneNotebook(listNotes);
  phoneDisk.put('document/SQLite', 'notebook.db', '');
  render(<App />);
  await shown('Restore from file');
  await replaceBy('Restore from file');
  expect(await shown('Café')).toBeVisible();
});

it('offers a new notebook when the database opens, but is too damaged to take a restore', async () => {
  const [{ rootpage }] = await onPhoneNotebook((db) =>
    db.all("SELECT rootpage FROM sqlite_schema WHERE name = 'goals'"),
  );
  const file = readFileSync(join(phoneDisk.folder('document/SQLite'), 'notebook.db'));
  phoneDisk.put('document/SQLite', 'notebook.db', file.fill(7, (rootpage - 1) * 4096, rootpage * 4096));
  await openSettings();
  await tap('Restore from file');
  await shown('The database file is damaged.');
  await replaceBy('Restore as a new notebook');
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled(), PATIENCE);
  expect(await onPhoneNotebook(listNotes)).toMatchObject([{ id: 'Lab' }, { id: 'Café' }]);
});
