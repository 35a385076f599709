import { readContent } from '../../src/db/noteReads';
import { EditorSession } from '../../src/services/editor/session';
import { bootEditorPage, type EditorPage } from './editorPage';
import { freshNotebook } from './notebook';

/** An editor session on real SQLite and the real page, joined by a wire that a test can slow down or cut. */
export async function startEditing() {
  const db = await freshNotebook();
  const fates: string[] = [];
  const session = new EditorSession(db, (_id, fate) => fates.push(fate));
  const wire = { delayMs: 5, drops: (_type: string) => false, sent: [] as string[] };
  let page: EditorPage | undefined;

  const boot = () => {
    page?.close();
    page = bootEditorPage((data) => {
      const event = JSON.parse(data);
      wire.sent.push(data);
      if (!wire.drops(event.type)) setTimeout(() => session.page.receive(event), wire.delayMs);
    });
  };
  session.page.attach({
    send: (call) => setTimeout(() => page?.deliver(JSON.stringify({ type: 'action', payload: call })), 5),
    raiseKeyboard: () => undefined,
  });

  return {
    db,
    session,
    fates,
    wire,
    boot,
    kill: () => page?.close(),
    editor: () => page!.editor,
    type: (text: string) => page!.editor.view.dispatch(page!.editor.state.tr.insertText(text)),
    stored: (id: string) => readContent(db, id),
  };
}

/** Lets the faked clock run until `work` is done and the page has answered. */
export async function settled<Result>(work?: Promise<Result>, ms = 100) {
  const [result] = await Promise.all([work, jest.advanceTimersByTimeAsync(ms)]);
  return result;
}
