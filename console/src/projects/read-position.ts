import { positionSchema, type Position } from '@toeboard/domain';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const angle = (sides: string) =>
  String.raw`([-−+]?)(${NUMBER})(?:°(?:\s?(${NUMBER})['′](?:\s?(${NUMBER})["″])?)?)?(?:\s?([${sides}]))?`;
const PAIR = new RegExp(String.raw`^\(?${angle('NS')}[,;\s]+${angle('EW')}\)?$`);

// "53,47" may be half a position with a decimal comma, and "1,2,3" splits in two ways.
const ONLY_COMMAS = /^[-−+\d,]+$/;

function degreesOf([sign, ...parts]: (string | undefined)[]) {
  const side = parts.pop();
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map((part = '0') =>
    Number(part.replace(',', '.')),
  );
  if (minutes >= 60 || seconds >= 60 || (sign && side)) return NaN;
  const negative = sign ? sign !== '+' : side === 'S' || side === 'W';
  return (negative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Reads a position as maps give it: "53.4794, -2.2453", or in degrees, minutes and seconds. */
export function readPosition(pasted: string): Position | undefined {
  const text = pasted.trim().toUpperCase();
  const found = PAIR.exec(text);
  if (!found || ONLY_COMMAS.test(text)) return undefined;
  return positionSchema.safeParse({
    lat: degreesOf(found.slice(1, 6)),
    lng: degreesOf(found.slice(6)),
  }).data;
}
