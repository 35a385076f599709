import type { ComponentType } from 'react';
import { create } from 'zustand';
import { takeSoundTurn } from '../device/audio/turn';

/** Read aloud or Dictate, as a component that works for as long as it is mounted. Starting one ends the other. */
export const useVoiceTool = create<{ Tool: ComponentType | null }>(() => ({ Tool: null }));

export function startVoiceTool(Tool: ComponentType): void {
  takeSoundTurn(stopVoiceTool);
  useVoiceTool.setState({ Tool });
}

export function stopVoiceTool(): void {
  useVoiceTool.setState({ Tool: null });
}
