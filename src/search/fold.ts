import { foldLetter } from './letters';
import { memoized } from './memoized';
import type { Span } from './request';

const KANA = String.raw`\u3041-\u3096\u30a1-\u30fc`;

/** Common characters that fold to themselves. Phones have no JIT, so the regex skips these without a callback. */
const SETTLED = String.raw`\0-\x7fα-ρσ-ωа-я\u062a-\u063a\u0641-\u0648\u0904-\u0928\u0e01-\u0e30${KANA}\u4e00-\u9fff`;

const MARK = String.raw`[\p{M}\uff9e\uff9f]`;
const FLAG = String.raw`[\u{1f1e6}-\u{1f1ff}]{2}`;
const JOINED_EMOJI = String.raw`\u200d\p{Extended_Pictographic}`;

const UNSETTLED = new RegExp(`[иу${KANA}]${MARK}+|${FLAG}|${JOINED_EMOJI}|[^${SETTLED}]${MARK}*`, 'gu');
const BEYOND_ASCII = /[\x80-\uffff]/;
const IS_FLAG = new RegExp(FLAG, 'u');
const IS_JOINED_EMOJI = new RegExp(JOINED_EMOJI, 'u');

const PIECES_KEPT = 5000;

const foldPiece = memoized((piece) => {
  // The space keeps the halves of two neighbouring flags from reading as a third.
  if (IS_FLAG.test(piece)) return `${piece} `;
  return IS_JOINED_EMOJI.test(piece) ? piece : foldLetter(piece);
}, PIECES_KEPT);

function foldWith(text: string, replacePiece: (piece: string, offset: number) => string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  // İ is the only character whose lower case is longer than itself, which would shift the offsets.
  return text.replaceAll('İ', 'i').toLowerCase().replace(UNSETTLED, replacePiece);
}

/** Text as it is compared: without case, accents or invisible characters. Spaces and punctuation stay. */
export function fold(text: string): string {
  return foldWith(text, foldPiece);
}

/** A piece whose length changed: `start` and `end` are in the folded text, `from` and `to` in the original. */
interface Resize {
  start: number;
  end: number;
  from: number;
  to: number;
}

/** The part of the original that the folded character at `offset` came from. */
function originOf(resizes: Resize[], offset: number): Span {
  let last: Resize | undefined;
  for (let low = 0, high = resizes.length; low < high;) {
    const middle = (low + high) >> 1;
    const resize = resizes[middle];
    if (resize && resize.start <= offset) {
      last = resize;
      low = middle + 1;
    } else high = middle;
  }
  if (last && offset < last.end) return [last.from, last.to];
  const origin = last ? offset - last.end + last.to : offset;
  return [origin, origin + 1];
}

/** Like `fold`, with the way back from a span of the folded text to a span of `text`. */
export function foldTraceably(text: string): {
  folded: string;
  unfold: (start: number, end: number) => Span;
} {
  const resizes: Resize[] = [];
  let growth = 0;
  const folded = foldWith(text, (piece, from) => {
    const result = foldPiece(piece);
    if (result.length !== piece.length) {
      const start = from + growth;
      resizes.push({ start, end: start + result.length, from, to: from + piece.length });
      growth += result.length - piece.length;
    }
    return result;
  });
  return { folded, unfold: (start, end) => [originOf(resizes, start)[0], originOf(resizes, end - 1)[1]] };
}
