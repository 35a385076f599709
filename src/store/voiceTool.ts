import { create } from 'zustand';
import { takeSoundTurn } from '../device/audio/turn';

type VoiceTool = 'readAloud' | 'dictate';

/** Which of the two is at work on the open note. They share the audio session, so starting one ends the other. */
export const useVoiceTool = create<{ tool: VoiceTool | null }>(() => ({ tool: null }));

export function startVoiceTool(tool: VoiceTool): void {
  takeSoundTurn(stopVoiceTool);
  useVoiceTool.setState({ tool });
}

export function stopVoiceTool(): void {
  useVoiceTool.setState({ tool: null });
}
