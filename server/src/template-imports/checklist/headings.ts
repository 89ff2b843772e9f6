import { listedAs, wordedAs } from '../vocabulary';
import { typeOfWording } from './answer-types';
import { HEADING, type Item } from './items';

const isParticular = listedAs('particulars');

const LONGEST_ACRONYM = 5;

const isShouted = ({ label }: Item) => /\p{Lu}{3}/u.test(label) && !/\p{Ll}/u.test(label);

/** 2.1 is under 2 and under 2.0, and B1 is under B. */
function isNumberedUnder({ mark }: Item, { mark: above }: Item) {
  const stem = above.replace(/[.)]-?$/, '').replace(/[.,]0$/, '');
  const rest = stem && mark.startsWith(stem) ? mark.slice(stem.length) : '';
  return /^[.,]\d/.test(rest) || (/^[A-Z]$/.test(stem) && /^\d/.test(rest));
}

const asksSomething = ({ label, ending, settings }: Item) =>
  ending === 'line' ||
  Object.keys(settings).length > 0 ||
  typeOfWording(label) !== undefined ||
  wordedAs(label, 'proviso') !== undefined ||
  (ending === 'colon' && isParticular(label));

function seemsHeading(item: Item, next: Item | undefined, shoutsHeadings: boolean) {
  if (!next) return false;
  if (isNumberedUnder(next, item)) return !item.label.endsWith('?') && !item.settings.type;
  if (asksSomething(item)) return false;
  if (wordedAs(item.label, 'heading')) return true;
  if (item.mark) return /\d/.test(item.mark) && /^\D+$/.test(next.mark) && next.mark !== HEADING;
  return (
    (next.mark !== '' && next.mark !== HEADING) ||
    (shoutsHeadings && isShouted(item) && !isShouted(next)) ||
    (item.ending === 'colon' && !next.ending)
  );
}

/** "Weather:" between two runs of bullets heads the second. */
const partsBullets = ({ mark, ending, settings }: Item, before?: Item, after?: Item) =>
  !mark &&
  ending === 'colon' &&
  !settings.type &&
  [before, after].every((item) => item?.mark && item.mark !== HEADING);

/** Which items are headings, and whether the first is the title of the whole list. */
export function findHeadings(items: readonly Item[], sectioned: boolean) {
  const shouts = items.some((item) => isShouted(item) && item.label.length > LONGEST_ACRONYM);
  const isGuessed = (item: Item, index: number) =>
    seemsHeading(item, items[index + 1], shouts) ||
    partsBullets(item, items[index - 1], items[index + 1]);
  const headings = new Set(
    items.filter((item, index) => item.mark === HEADING || (!sectioned && isGuessed(item, index))),
  );
  const [first, second] = items;
  if (!first || !second || sectioned) return { headings };
  const standsApart = headings.has(first)
    ? headings.has(second) || headings.size === 1
    : !first.mark &&
      !first.ending &&
      !asksSomething(first) &&
      (headings.has(second) || second.ending);
  return { headings, title: standsApart ? first : undefined };
}
