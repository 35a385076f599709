import { Refusal } from './refusal';

const DECIMALS = 6;
const LARGEST = 1_000_000_000_000;

/** Drops the error of binary fractions, so that 0.1 + 0.2 reaches a target of 0.3 and no more. */
export function tidied(amount: number): number {
  return Number(amount.toFixed(DECIMALS));
}

/** Full-width and Arabic keypads type digits and marks of their own. */
function withPlainDigits(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('٫', '.');
}

/** The number that `text` is if `mark` separates its decimals, and so the other mark or a space its thousands. */
function readWith(mark: '.' | ',', text: string): number | undefined {
  const thousands = mark === '.' ? '[, ]' : '[. ]';
  const form = new RegExp(`^(\\d*|[1-9]\\d{0,2}(?:${thousands}\\d{3})+)(?:[${mark}](\\d*))?$`);
  const [, whole = '', decimals = ''] = form.exec(text) ?? [];
  return whole || decimals ? Number(`${whole.replace(/\D/g, '')}.${decimals}`) : undefined;
}

/**
 * A typed number. "2,5" and "2.5" are the same everywhere.
 * Only where both readings fit, as in "10,000", does the phone's own `decimalMark` decide.
 */
export function parseAmount(typed: string, decimalMark: string): number {
  const text = withPlainDigits(typed).trim();
  if (text === '') throw new Refusal('required');
  const digits = text.replace(/^[-−]/, '');
  const [own, other] = decimalMark === ',' ? ([',', '.'] as const) : (['.', ','] as const);
  const amount = readWith(own, digits) ?? readWith(other, digits);
  if (amount === undefined) throw new Refusal('notANumber');
  if (amount > LARGEST) throw new Refusal('amountTooLarge', { limit: LARGEST });
  return tidied(digits === text ? amount : -amount);
}
