import { create } from 'zustand';
import { explainFailure } from '../i18n/failures';

interface Notice {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** The toast on show. A newer one takes its place. */
export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

export function showNotice(text: string, action?: Notice['action']): void {
  useNotice.setState({ notice: { text, action } });
}

export function hideNotice(): void {
  useNotice.setState({ notice: null });
}

export function showFailure(error: unknown): void {
  showNotice(explainFailure(error));
}
