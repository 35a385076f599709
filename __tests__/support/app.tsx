import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { webView } from 'react-native-webview';
import { App } from '../../App';
import type { Database } from '../../src/db/driver/contract';
import { openDatabase } from '../../src/services/openDatabase';

// Screens and the editor page are compiled when they are first shown.
configure({ asyncUtilTimeout: 30_000 });

/** Runs `work` on the faked phone's notebook, over a connection of its own. */
export async function onPhoneNotebook<Result>(work: (db: Database) => Promise<Result>) {
  const { db } = await openDatabase();
  return work(db).finally(() => db.close());
}

/** Starts the whole phone app: its screens, real SQLite and the real editor page. */
export async function launchApp() {
  render(<App />);
  await screen.findByLabelText('Add');
}

export async function tap(label: string) {
  fireEvent.press(await screen.findByLabelText(label));
}

/** The page's editor, once it holds a note that can be edited. */
export function loadedEditor() {
  return waitFor(() => {
    expect(webView.page?.window.document && webView.page.editor.isEditable).toBe(true);
    return webView.page.editor;
  });
}
