import { once } from 'es-toolkit/function';
import { displayLocale } from './locale';

const format = once(() => new Intl.NumberFormat(displayLocale(), { maximumFractionDigits: 6 }));

/** "1,250.5", or wherever that is the custom "1.250,5". */
export function amountLabel(amount: number): string {
  return format().format(amount);
}

/** Taken from a label, so that a number typed as the app shows it is read as that number. */
export function decimalMark(): string {
  return amountLabel(0.5).includes(',') ? ',' : '.';
}
