import { useEffect, useState } from 'react';

/** A value once it has held still for `delayMs`. Until then, the one before it, starting with `initial`. */
export function useLagging<Value>(value: Value, delayMs: number, initial = value): Value {
  const [lagging, setLagging] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setLagging(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return lagging;
}
