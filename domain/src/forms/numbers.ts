export type TypedNumber =
  | { kind: 'number'; value: number }
  | { kind: 'ambiguous'; readings: [decimal: number, thousands: number] }
  | { kind: 'invalid' };

const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
const COULD_BE_THOUSANDS = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const EXACT_DIGITS = 15;

/** Reads a number as a person typed it. Nothing is stripped, rounded or guessed. */
export function readNumber(typed: string): TypedNumber {
  const text = typed.trim().replace(/^[−–]/, '-');
  if (!DECIMAL.test(text) || text.replace(/^[+-]?0*|\D/g, '').length > EXACT_DIGITS) {
    return { kind: 'invalid' };
  }
  // Adding zero turns -0 into 0.
  const value = Number(text.replace(',', '.')) + 0;
  if (COULD_BE_THOUSANDS.test(text)) {
    return { kind: 'ambiguous', readings: [value, Number(text.replace(',', ''))] };
  }
  return { kind: 'number', value };
}

/** The text that `readNumber` reads back as this value. */
export const numberAsTyped = (value: number): string =>
  value !== 0 && Math.abs(value) < 1e-6
    ? value.toFixed(EXACT_DIGITS).replace(/0+$/, '')
    : String(value);
