import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf } from '../model/days';
import type { Day } from '../model/entities';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The local day, which is still right on a screen that was left open overnight. */
export function useToday(): Day {
  return useSyncExternalStore(watchAppState, () => dayOf(Date.now()));
}
