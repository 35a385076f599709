import { useRef } from 'react';
import { showFailure } from '../store/notices';

/** Runs the step that ends a screen or sheet once, however often it is tapped. After a failure it can be tried again. */
export function useLastStep(): (step: () => Promise<unknown>) => void {
  const isTaken = useRef(false);
  return (step) => {
    if (isTaken.current) return;
    isTaken.current = true;
    step().catch((failure: unknown) => {
      isTaken.current = false;
      showFailure(failure);
    });
  };
}
