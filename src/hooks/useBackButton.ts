import { useEffect, useRef } from 'react';
import { takeBackButton } from '../device/backButton';

/** Takes the system's Back while `isActive`. A new callback does not move it ahead of later takers. */
export function useBackButton(onBack: () => void, isActive = true): void {
  const latest = useRef(onBack);
  useEffect(() => {
    latest.current = onBack;
  });
  useEffect(() => (isActive ? takeBackButton(() => latest.current()) : undefined), [isActive]);
}
