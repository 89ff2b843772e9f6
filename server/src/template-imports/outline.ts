import { fieldKeySchema, limits, type Field } from '@toeboard/domain';
import {
  LOSSES_SHOWN,
  lossEffects,
  templateProblems,
  tidyTemplate,
  type ImportedKind,
  type Loss,
  type LossCode,
} from '@toeboard/domain/admin';
import { oneLine } from '../imports/table';
import { Refusal } from '../refusal';

/** A row of the file. */
export type Place = Pick<Loss, 'sheet' | 'row' | 'text'>;

/** Reports a loss against one row. */
export type Lose = (code: LossCode, detail?: string) => void;

/** How a question is answered. */
export type Answering = Omit<Field, 'key' | 'label' | 'required'>;

export const cut = (text: string, most: number = limits.nameCharacters) =>
  text.length > most ? `${text.slice(0, most - 1).replace(/[\ud800-\udbff]$/, '')}…` : text;

export function shorten(text: string, most: number, lose: Lose) {
  if (text.length > most) lose('shortened', String(most));
  return cut(text, most);
}

export function refuseManyRows(count: number) {
  if (count > limits.templateImportRows) throw new Refusal('template_too_large');
}

const BLANK = { title: '', content: null, assetType: null };
const NO_RANGE = { min: null, max: null, passMin: null, passMax: null };

const hasBadRange = (field: Field) =>
  templateProblems('form', { ...BLANK, fields: [field] }).some(
    ({ code }) => code === 'min_above_max' || code === 'pass_outside_range',
  );

/** Gathers a draft's questions within the limits, and whatever is lost on the way. */
export class Outline {
  title = '';
  private section = '';
  private bytes = 0;
  private readonly fields = new Map<string, Field>();
  private readonly losses: Loss[] = [];
  private readonly counts = { leftOut: 0, changed: 0, slight: 0 };

  constructor(readonly kind: ImportedKind) {}

  get inSection() {
    return this.section !== '';
  }

  at({ sheet, row, text }: Place): Lose {
    return (code, detail = '') => {
      if ((this.counts[lossEffects[code]] += 1) > LOSSES_SHOWN) return;
      this.losses.push({ sheet, row, text: cut(text), code, detail: cut(detail) });
    };
  }

  /** `section` is the one that the question is in. Its key is kept if it can be. */
  add(given: Field, lose: Lose): Field {
    const section = given.section !== this.section && given.section;
    const field: Field = {
      ...given,
      key: this.keyFor(given.key),
      label: shorten(oneLine(given.label), limits.labelCharacters, lose),
      guidance: shorten(given.guidance ?? '', limits.noteCharacters, lose),
      section: section ? shorten(oneLine(section), limits.nameCharacters, lose) : null,
    };
    if (field.type === 'number' && hasBadRange(field)) {
      lose('bad_range');
      Object.assign(field, NO_RANGE);
    }
    if (section) this.section = section;
    this.fields.set(field.key, field);
    // One long list of options can be named by every question, so a small file can make a vast draft.
    this.bytes += Buffer.byteLength(JSON.stringify(field));
    if (this.fields.size > limits.templateFields || this.bytes > limits.importedTemplateBytes) {
      throw new Refusal('template_too_large');
    }
    return field;
  }

  finish() {
    const { kind, counts } = this;
    const draft = { ...BLANK, title: cut(oneLine(this.title)), fields: [...this.fields.values()] };
    // "survey" comes before "choices".
    const losses = this.losses.toSorted(
      (a, b) => (b.sheet ?? '').localeCompare(a.sheet ?? '') || a.row - b.row,
    );
    return { kind, draft: tidyTemplate(kind, draft), counts, losses };
  }

  private keyFor(wanted: string) {
    let [key, number] = [wanted, this.fields.size];
    while (this.fields.has(key) || !fieldKeySchema.safeParse(key).success) key = `q${++number}`;
    return key;
  }
}
