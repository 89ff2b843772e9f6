export type TypedNumber =
  | { kind: 'number'; value: number }
  | { kind: 'ambiguous'; readings: [decimal: number, thousands: number] }
  | { kind: 'invalid' };

type DecimalMark = '.' | ',';

const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
const COULD_BE_THOUSANDS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const EXACT_DIGITS = 15;

/**
 * Reads a number as a person typed it. Nothing is stripped, rounded or guessed. The language plays
 * no part: crews mix both habits, and a draft must mean the same after the language is changed.
 */
export function readNumber(typed: string): TypedNumber {
  const text = typed.trim().replace(/^[−–]/, '-');
  if (!DECIMAL.test(text) || text.replace(/^[+-]?0*|\D/g, '').length > EXACT_DIGITS) {
    return { kind: 'invalid' };
  }
  // Adding zero turns -0 into 0.
  const value = Number(text.replace(',', '.')) + 0;
  if (COULD_BE_THOUSANDS.test(text)) {
    return { kind: 'ambiguous', readings: [value, Number(text.replace(/[.,]/, ''))] };
  }
  return { kind: 'number', value };
}

export const decimalMarkOf = (locale: string | undefined): DecimalMark =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';

/** Every digit, with no thousands mark that a reader could take for a decimal one. */
export function numberAsShown(value: number, mark: DecimalMark): string {
  const tiny = value !== 0 && Math.abs(value) < 1e-6;
  return (tiny ? value.toFixed(EXACT_DIGITS).replace(/0+$/, '') : String(value)).replace('.', mark);
}

/** The text that `readNumber` reads back as this value. A fourth decimal settles 2.125. */
export function numberAsTyped(value: number): string {
  const text = numberAsShown(value, '.');
  return COULD_BE_THOUSANDS.test(text) ? `${text}0` : text;
}
