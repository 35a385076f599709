import { z } from 'zod';

/** Data that breaks the format. The message names the place, as in `notes[3].createdAt`, and what belongs there. */
export class InvalidData extends Error {}

/** `value` as `schema` reads it. `place` is where it stands in its file. */
export function checked<Value>(schema: z.ZodType<Value>, value: unknown, place: PropertyKey[] = []): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const path = z.core.toDotPath([...place, ...(issue?.path ?? [])]);
  throw new InvalidData([path, issue?.message].filter(Boolean).join(': '));
}
