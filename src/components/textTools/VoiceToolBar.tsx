import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useNotebook } from '../../store/notebook';
import { stopVoiceTool, useVoiceTool } from '../../store/voiceTool';

/** Read aloud or Dictate, while one runs. Leaving the note, or covering it with another screen, stops it. */
export function VoiceToolBar(): ReactNode {
  const { Tool } = useVoiceTool();
  const { state } = useNotebook().editor;
  const isOnTop = useIsFocused();
  useEffect(() => state.subscribe(({ isShown }) => isShown || stopVoiceTool()), [state]);
  useEffect(() => stopVoiceTool, [isOnTop]);
  return Tool && <Tool />;
}
