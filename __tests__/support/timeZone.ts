import { runInThisContext } from 'node:vm';

// A test sees only a copy of the environment, and `Date` follows the real one.
const { env } = runInThisContext('process');
const original = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Puts the phone in a time zone until the test ends. */
export function setTimeZone(zone: string) {
  env.TZ = zone;
}

afterEach(() => setTimeZone(original));
