import { createContext, use } from 'react';
import type { Notebook } from '../services/openNotebook';

export const NotebookContext = createContext<Notebook | null>(null);

/** The open database and the services on it. */
export function useNotebook(): Notebook {
  const notebook = use(NotebookContext);
  if (!notebook) throw new Error('useNotebook needs a NotebookContext above it');
  return notebook;
}
