import { Refusal } from './refusal';
import { storable } from './text';

/** Two folders, or two categories, with one key count as having the same name. */
export function nameKey(name: string): string {
  return name.trim().normalize('NFC').toUpperCase().toLowerCase();
}

/** The text without its outer spaces. Refuses text that is empty or longer than `limit` characters. */
export function requiredText(typed: string, limit: number): string {
  const text = storable(typed).trim();
  if (text === '') throw new Refusal('required');
  if ([...text].length > limit) throw new Refusal('tooLong', { limit });
  return text;
}

/** Like `requiredText`, and refuses a name that one of `others` has, whatever the case. */
export function uniqueName(typed: string, limit: number, others: { name: string }[]): string {
  const name = requiredText(typed, limit);
  if (others.some((other) => nameKey(other.name) === nameKey(name))) throw new Refusal('nameTaken');
  return name;
}
