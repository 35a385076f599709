import { createContext, startTransition, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Database } from '../db/driver/contract';
import type { EditorSession, EditorState } from '../services/editor/session';
import type { NoteFinder } from '../services/noteFinder';

/** The open database and the services on it. */
export interface Notebook {
  db: Database;
  editor: EditorSession;
  finder: NoteFinder;
}

export const NotebookContext = createContext<Notebook | null>(null);

export function useNotebook(): Notebook {
  const notebook = use(NotebookContext);
  if (!notebook) throw new Error('useNotebook needs a NotebookContext above it');
  return notebook;
}

export function useEditorState<Part>(select: (state: EditorState) => Part): Part {
  return useStore(useNotebook().editor.state, select);
}

/** Whether the editor pane is on screen. Drawing it yields to the page, which takes the cursor and any keys first. */
export function useIsEditorShown(): boolean {
  const { state } = useNotebook().editor;
  const [isShown, setShown] = useState(state.getState().isShown);
  useEffect(() => {
    const follow = (): void => startTransition(() => setShown(state.getState().isShown));
    follow();
    return state.subscribe(follow);
  }, [state]);
  return isShown;
}
