import { useIsFocused } from '@react-navigation/native';
import { lazy, Suspense, useEffect, type ReactNode } from 'react';
import { useEditorState } from '../../store/notebook';
import { stopVoiceTool, useVoiceTool } from '../../store/voiceTool';

const Reading = lazy(() => import('./Reading'));
const Dictation = lazy(() => import('./Dictation'));

/** Read aloud or Dictate, while one runs. Leaving the note, or covering it with another screen, stops it. */
export function VoiceToolBar(): ReactNode {
  const { tool } = useVoiceTool();
  const shownDraft = useEditorState(({ draft, isShown }) => isShown && draft);
  const isOnTop = useIsFocused();
  useEffect(() => stopVoiceTool, [shownDraft, isOnTop]);
  // The key unmounts one tool at once, where Suspense would only hide it while the other loads.
  return tool && <Suspense key={tool}>{tool === 'readAloud' ? <Reading /> : <Dictation />}</Suspense>;
}
