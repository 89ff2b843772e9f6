import {
  dayInZone,
  positionOf,
  timeInZone,
  type MaybePositioned,
  type Media,
  type Severity,
} from '@toeboard/domain';
import type { RecordRow } from '@toeboard/domain/admin';
import { positionWords, statusWords } from '../exports/words';
import type { Cell, Row, Section, Sheet, Tone, Words } from './layout/sheet';

type Optional = string | false | null | undefined;

const RIGHT_TO_LEFT = /\p{sc=Arabic}/u;

/** Keeps an Arabic name from changing places with the words and numbers around it. */
export const isolated = (text: string) => (RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text);

export const joinDetails = (...details: Optional[]) =>
  details.flatMap((text) => (text ? isolated(text) : [])).join(' · ');

/** For spreading into a cell: nothing when there is no text. */
export const say = (text: Optional, style?: Words['style']): Cell =>
  text ? [{ text, style }] : [];

const dayFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

export const dayWords = (day: string) => dayFormat.format(new Date(day));

export const instantWords = (instant: string | Date, timeZone: string) =>
  `${dayWords(dayInZone(instant, timeZone))}, ${timeInZone(instant, timeZone)}`;

export function whereabouts(of: MaybePositioned) {
  const position = positionOf(of);
  if (!position) return 'No location';
  const { accuracyM } = position;
  return positionWords(position) + (accuracyM == null ? '' : ` ±${Math.round(accuracyM)}\u00a0m`);
}

export const assetWords = (asset: RecordRow['asset']) =>
  asset && joinDetails(asset.name, asset.tag);

export const statusTones: Record<keyof typeof statusWords, Tone> = {
  submitted: 'primary',
  approved: 'success',
  returned: 'warning',
  open: 'accent',
  inProgress: 'primary',
  resolved: 'success',
  closed: 'neutral',
};

export const severityTones: Record<Severity, Tone> = {
  low: 'neutral',
  medium: 'warning',
  high: 'accent',
  critical: 'destructive',
};

export const standingBadges = ({
  status,
  takenIn,
}: {
  status: keyof typeof statusWords;
  takenIn?: boolean | null;
}): Sheet['badges'] => [
  ...(takenIn ? [{ text: 'Taken in by an admin', tone: 'warning' as const }] : []),
  { text: statusWords[status], tone: statusTones[status] },
];

function gridOf(cells: Cell[], across: number): Row[] {
  return Array.from({ length: Math.ceil(cells.length / across) }, (_, index) => ({
    cells: cells.slice(index * across, (index + 1) * across),
    shares: Array<number>(across).fill(1),
    continues: true,
  }));
}

/** Who, when and where. A fact with no value is left out. */
export function factsSection(facts: Record<string, Optional>): Section {
  const cells = Object.entries(facts)
    .filter(([, value]) => value)
    .map(([label, value]) => [...say(label, 'detail'), ...say(value, 'strong')]);
  // A row's last fact takes whatever room is left.
  const sharesOf = (count: number) => [...Array<number>(count - 1).fill(1), 4 - count];
  const rows = gridOf(cells, 3).map((row): Row => ({
    ...row,
    tone: 'neutral',
    shares: sharesOf(row.cells.length),
  }));
  return { shares: [1], rows };
}

const LARGE_PHOTOS = 4;

/** Paper has no switch, so a marked photo is followed by its original. */
export function photoRows(photos: Pick<Media, 'id' | 'capturedAt' | 'markup'>[], timeZone: string) {
  const cells = photos.flatMap(({ id, capturedAt, markup }, index) => {
    const cell = (version: Optional, drawn?: Media['markup']): Cell => [
      { picture: id, as: 'photo', markup: drawn },
      ...say(
        joinDetails(
          `Photo ${index + 1}`,
          version,
          capturedAt && instantWords(capturedAt, timeZone),
        ),
        'detail',
      ),
    ];
    return markup ? [cell('With marks', markup), cell('Original')] : [cell(null)];
  });
  return gridOf(cells, cells.length > LARGE_PHOTOS ? 3 : 2);
}

export const section = (
  heading: string,
  shares: number[],
  rows: Row[],
  titles?: (string | Words)[],
): Section => ({
  heading: { text: heading },
  shares,
  rows,
  titles: titles?.map((title) => (typeof title === 'string' ? { text: title } : title)),
});

export const historySection = (rows: Row[]) =>
  section('History', [21, 18, 21, 40], rows, ['When', 'What', 'Who', 'Comment']);
