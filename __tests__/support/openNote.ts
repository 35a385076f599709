import { act, fireEvent, screen } from '@testing-library/react-native';
import { readContent } from '../../src/db/noteReads';
import type { NoteEdit } from '../../src/db/noteWrites';
import { launchApp, loadedEditor, onPhoneNotebook, tap } from './app';
import { writeTextNote } from './textNote';

/** Starts the app on a notebook with the note "Lab", and opens that. Resolves to the page's editor. */
export async function openLabNote(text: string, more?: Partial<NoteEdit>) {
  await onPhoneNotebook((db) => writeTextNote(db, 'Lab', text, more));
  await launchApp();
  fireEvent.press(await screen.findByTestId('note-preview'));
  return loadedEditor();
}

export const storedLabNote = () => onPhoneNotebook((db) => readContent(db, 'Lab'));

export async function chooseFromMore(entry: string) {
  await tap('More');
  fireEvent.press(await screen.findByRole('menuitem', { name: entry }));
}

export async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
