import { useCallback, useEffect, useState } from 'react';
import type { NoteEdit } from '../db/noteWrites';
import { watchAppExit } from '../device/lifecycle';
import type { PageEvents } from '../document/bridge';
import { i18n } from '../i18n';
import { LIMITS } from '../model/limits';
import { Refusal } from '../model/refusal';
import { lastWordsOf } from '../services/editor/lastWords';
import type { EditorSession } from '../services/editor/session';
import { useNotebook } from '../store/notebook';
import { showFailure } from '../store/notices';
import { askUser } from '../store/questions';
import { usePreferences } from './usePreferences';

/** Opens a stored note, at the first match of `query` if there is one. */
export function useNoteOpener(): (id: string, query?: string) => void {
  const { editor } = useNotebook();
  return useCallback((id, query) => void editor.open(id, query).catch(showFailure), [editor]);
}

/** Opens a new note. Unless `start` names a folder, it joins the default one. */
export function useNoteStarter(): (start?: Partial<NoteEdit>) => void {
  const { editor } = useNotebook();
  const { defaultFolderId } = usePreferences();
  return useCallback(
    ({ folderId = defaultFolderId, ...start } = {}) =>
      void editor.openNew({ ...start, folderId }).catch(showFailure),
    [editor, defaultFolderId],
  );
}

/** Back. When the note cannot be saved, it asks first. */
export async function leaveEditor(editor: EditorSession): Promise<void> {
  try {
    await editor.leave();
  } catch {
    const isAgreed = await askUser({
      title: i18n.t('editor.leaveUnsaved'),
      hint: i18n.t('editor.leaveUnsavedHint'),
      action: i18n.t('editor.leaveUnsavedAction'),
    });
    if (isAgreed) await editor.abandon();
  }
}

/** The latest event of a type from the editor page. */
export function usePageEvent<Type extends keyof PageEvents>(type: Type): PageEvents[Type] | undefined {
  const { page } = useNotebook().editor;
  const [latest, setLatest] = useState<PageEvents[Type]>();
  useEffect(() => page.on(type, setLatest), [page, type]);
  return latest;
}

/** Saves when the app may be about to stop, and says when an edit was refused. */
export function useEditorGuards(): void {
  const { editor } = useNotebook();
  useEffect(() => {
    // A failed save shows in the editor's own banner.
    const save = (): void => void editor.saveNow().catch(() => undefined);
    return watchAppExit(save, () => lastWordsOf(editor.draft));
  }, [editor]);
  useEffect(
    () =>
      editor.page.on('tooLong', () =>
        showFailure(new Refusal('noteTooLong', { limit: LIMITS.noteCharacters })),
      ),
    [editor],
  );
}
