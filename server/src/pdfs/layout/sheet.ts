import type { Markup } from '@toeboard/domain';

// What a PDF says, as plain data that can cross to a thread. Everything below its title is rows.

export type Tone = 'neutral' | 'primary' | 'accent' | 'success' | 'warning' | 'destructive';

export interface Passage {
  text: string;
  style?: 'title' | 'heading' | 'strong' | 'body' | 'label' | 'detail';
  tone?: Tone;
  align?: 'left' | 'centre' | 'right';
}

export type Picture =
  | { image: Uint8Array; width: number; height: number }
  | { signatureSvg: string }
  /** Says why there is nothing to show. */
  | { absent: string };

export interface Figure {
  /** Its name in `Sheet.pictures`. */
  picture: string;
  as: 'photo' | 'signature' | 'smallSignature';
  markup?: Markup | null;
}

/** Stacked from the top. */
export type Cell = (Passage | Figure)[];

export interface Row {
  cells: Cell[];
  /** The columns' widths, in any unit. By default, its section's. */
  shares?: number[];
  tone?: Tone;
  /** It belongs to the row above: no rule parts them, and that row is not left alone on a page. */
  continues?: boolean;
}

export interface Section {
  heading?: Passage;
  shares: number[];
  /** Repeated on each page that the section reaches. */
  titles?: Passage[];
  /** A section without any is left out. */
  rows: Row[];
}

export interface Sheet {
  /** A BCP 47 tag. */
  locale: string;
  organisation: { name: string; address: string; logo: Picture | null };
  reference: string;
  title: string;
  subtitle: string;
  badges: { text: string; tone: Tone }[];
  sections: Section[];
  pictures: Map<string, Picture>;
  /** Two lines, each cut short where it must be. */
  footer: [string, string];
  madeAt: Date;
}
