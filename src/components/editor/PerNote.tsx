import { Fragment, useEffect, useState, type ReactNode } from 'react';
import { useNotebook } from '../../store/notebook';

/** Mounts its children anew as a note is left, so that the next note does not inherit how far they were scrolled. */
export function PerNote({ children }: { children: ReactNode }): ReactNode {
  const { state } = useNotebook().editor;
  const [notesLeft, setNotesLeft] = useState(0);
  useEffect(
    () =>
      state.subscribe(({ draft }, before) => {
        if (before.draft && !draft) setNotesLeft((count) => count + 1);
      }),
    [state],
  );
  return <Fragment key={notesLeft}>{children}</Fragment>;
}
