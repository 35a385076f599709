import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useEditorState } from '../../store/notebook';
import { stopVoiceTool, useVoiceTool } from '../../store/voiceTool';

/** Read aloud or Dictate, while one runs. Leaving the note, or covering it with another screen, stops it. */
export function VoiceToolBar(): ReactNode {
  const { Tool } = useVoiceTool();
  const shownDraft = useEditorState(({ draft, isShown }) => isShown && draft);
  const isOnTop = useIsFocused();
  useEffect(() => stopVoiceTool, [shownDraft, isOnTop]);
  return Tool && <Tool />;
}
