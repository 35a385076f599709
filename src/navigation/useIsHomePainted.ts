import { useLagging } from '../hooks/useLagging';

const HOME_FIRST_MS = 50;

/** False for the moment after launch, so that the editor and the notification library do not hold up Home. */
export function useIsHomePainted(): boolean {
  return useLagging(true, HOME_FIRST_MS, false);
}
