import {
  joinDetails as joinPlainly,
  positionOf,
  type DefectStatus,
  type MaybePositioned,
  type Media,
  type Severity,
} from '@toeboard/domain';
import type { RecordRow } from '@toeboard/domain/admin';
import { positionWords } from '../exports/words';
import type { Words } from '../locales/words';
import type { Cell, Passage, Row, Section, Sheet, Tone } from './layout/sheet';

type Optional = string | false | null | undefined;

const RIGHT_TO_LEFT = /\p{sc=Arabic}/u;

/** Keeps an Arabic name from changing places with the words and numbers around it. */
export const isolated = (text: string) => (RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text);

export const joinDetails = (...details: Optional[]) =>
  joinPlainly(...details.map((text) => text && isolated(text)));

/** For spreading into a cell: nothing when there is no text. */
export const say = (text: Optional, style?: Passage['style']): Cell =>
  text ? [{ text, style }] : [];

/** The reader's language, and the site's clock. */
export interface Setting {
  words: Words;
  timeZone: string;
}

export const onSite = ({ words, timeZone }: Setting, instant: string | Date) =>
  words.instant(instant, timeZone);

export function whereabouts(words: Words, of: MaybePositioned) {
  const position = positionOf(of);
  if (!position) return words.t('pdf.noLocation');
  const { accuracyM } = position;
  return positionWords(position) + (accuracyM == null ? '' : ` ±${Math.round(accuracyM)}\u00a0m`);
}

export const assetWords = (asset: RecordRow['asset']) =>
  asset && joinDetails(asset.name, asset.tag);

type Status = RecordRow['status'] | DefectStatus;

export const statusTones: Record<Status, Tone> = {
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

export const standingBadges = (
  { t }: Words,
  {
    status,
    takenIn,
    anonymisedFrom,
  }: { status: Status; takenIn?: boolean | null; anonymisedFrom?: string },
): Sheet['badges'] => [
  ...(anonymisedFrom ? [{ text: t('pdf.anonymised'), tone: 'neutral' as const }] : []),
  ...(takenIn ? [{ text: t('columns.takenIn'), tone: 'warning' as const }] : []),
  { text: t(`terms.status.${status}`), tone: statusTones[status] },
];

function gridOf(cells: Cell[], across: number): Row[] {
  return Array.from({ length: Math.ceil(cells.length / across) }, (_, index) => ({
    cells: cells.slice(index * across, (index + 1) * across),
    shares: Array<number>(across).fill(1),
    continues: true,
  }));
}

/** Who, when and where. A fact with no value is left out. */
export function factsSection(facts: [label: string, value: Optional][]): Section {
  const cells = facts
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
export function photoRows(photos: Pick<Media, 'id' | 'capturedAt' | 'markup'>[], setting: Setting) {
  const { t } = setting.words;
  const cells = photos.flatMap(({ id, capturedAt, markup }, index) => {
    const cell = (version: Optional, drawn?: Media['markup']): Cell => [
      { picture: id, as: 'photo', markup: drawn },
      ...say(
        joinDetails(
          t('pdf.photo.caption', { number: index + 1 }),
          version,
          capturedAt && onSite(setting, capturedAt),
        ),
        'detail',
      ),
    ];
    return markup
      ? [cell(t('pdf.photo.marked'), markup), cell(t('pdf.photo.original'))]
      : [cell(null)];
  });
  return gridOf(cells, cells.length > LARGE_PHOTOS ? 3 : 2);
}

export const section = (
  heading: string,
  shares: number[],
  rows: Row[],
  titles?: (string | Passage)[],
): Section => ({
  heading: { text: heading },
  shares,
  rows,
  titles: titles?.map((title) => (typeof title === 'string' ? { text: title } : title)),
});

export const historySection = ({ t }: Words, rows: Row[]) =>
  section(t('pdf.history.heading'), [26, 18, 21, 35], rows, [
    t('pdf.history.when'),
    t('pdf.history.what'),
    t('pdf.history.who'),
    t('pdf.history.comment'),
  ]);
