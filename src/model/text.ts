/** Text that SQLite stores whole: NUL would cut it short, and half a surrogate pair has no UTF-8 form. */
export function storable(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}

/** At most `length` UTF-16 units from the start, never ending in half a surrogate pair. */
export function clipped(text: string, length: number): string {
  if (text.length <= length) return text;
  return text.slice(0, length).replace(/[\ud800-\udbff]$/, '');
}
