import { useIsFocused } from '@react-navigation/native';
import { lazy, Suspense, type ReactNode } from 'react';
import { useEditorState } from '../../store/notebook';
import { useIsSilenced } from '../../store/silence';

const SilenceStrip = lazy(() => import('./SilenceStrip'));

/** Says that notifications are off while a reminder is waiting. In the editor, it must be the open note's. */
export function SilenceBanner({ isInEditor = false }: { isInEditor?: boolean }): ReactNode {
  const isSilenced = useIsSilenced();
  const isFocused = useIsFocused();
  const noteId = useEditorState(({ isShown, draft }) => (isSilenced && isShown ? draft?.id : undefined));
  const isInView = isFocused && isInEditor === (noteId !== undefined);
  return <Suspense>{isSilenced && isInView && <SilenceStrip noteId={noteId} />}</Suspense>;
}
