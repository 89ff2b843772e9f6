import { setImmediate as breathe } from 'node:timers/promises';
import { limits, type Field } from '@toeboard/domain';
import type { Words } from '../../locales/words';
import { usualFailures } from '../options';
import { cut, type Lose, type Outline } from '../outline';
import { ACKNOWLEDGE, askingOf, type Asking } from './answer-types';
import type { ListFinder } from './choices';
import { carry, type Source } from './conditions';
import { boundsOf } from './constraints';
import { scopedRows, truthIn, type Scope, type ScopedRow } from './groups';
import { plainText, type SheetRow } from './sheets';

const METADATA =
  /^(start|end|today|deviceid|imei|subscriberid|simserial|phonenumber|username|email|audit|start-geopoint)$/;
const WORKED_OUT = /^(calculate|hidden|(xml|csv)-external)$/;
const MOST_NOTES_WAITING = 20;
const PLACEHOLDER = /\$\{[^${}]*\}/g;

/** Columns that change what a question does, and that a template has no place for. */
export const DROPPED = [
  'default',
  'calculation',
  'read_only',
  'choice_filter',
  'image',
  'audio',
  'video',
];

interface Note {
  label: string;
  hint: string;
  scope: Scope;
  lose: Lose;
}

const paragraphs = (...texts: string[]) => [...new Set(texts)].filter(Boolean).join('\n');
const conditionId = ({ clauses }: Scope) => clauses.map(({ id }) => id).join();

function wordsIn({ cells }: SheetRow, column: string, lose: Lose) {
  const text = plainText(cells.get(column));
  const placeholders = text.match(PLACEHOLDER);
  if (placeholders) lose('placeholder', placeholders.join(', '));
  return text.replace(PLACEHOLDER, '…');
}

/** Turns the rows of a survey sheet into an outline's questions. */
export class Survey {
  private readonly sources = new Map<string, Source>();
  private readonly timesNamed = new Map<string | undefined, number>();
  /** They wait to see whether the next question can carry them. */
  private readonly notes: Note[] = [];

  constructor(
    private readonly outline: Outline,
    private readonly findList: ListFinder,
    private readonly words: Words,
  ) {}

  async read(rows: readonly SheetRow[]) {
    for (const { cells } of rows.filter(
      (row) => !/^(begin|end)[ _]/i.test(row.cells.get('type') ?? ''),
    )) {
      this.timesNamed.set(cells.get('name'), (this.timesNamed.get(cells.get('name')) ?? 0) + 1);
    }
    const titleOf = (row: SheetRow) => wordsIn(row, 'label', this.at(row));
    for (const row of scopedRows(rows, titleOf)) {
      this.readRow(row, this.at(row));
      if (this.notes.length > MOST_NOTES_WAITING) this.addNotes();
      await breathe();
    }
    this.addNotes();
  }

  private at({ row, cells }: SheetRow) {
    const text = plainText(cells.get('label')) || (cells.get('name') ?? '');
    return this.outline.at({ sheet: 'survey', row, text });
  }

  private readRow(row: ScopedRow, lose: Lose) {
    const { cells, scope, edge } = row;
    const type = cells.get('type')?.toLowerCase();
    if (edge === 'end') return this.addNotes();
    if (!type) return lose('no_question');
    if (scope.switchedOff) return lose('never_shown');
    if (METADATA.test(type)) return lose('metadata');
    // With a trigger, a calculation only suggests an answer.
    if (WORKED_OUT.test(type) || (cells.has('calculation') && !cells.has('trigger'))) {
      return lose('calculated');
    }

    const isNote = edge !== null || type === 'note' || truthIn(cells.get('read_only'));
    const asking = isNote ? undefined : askingOf(row, this.findList, this.words, lose);
    if (!isNote && !asking) return;
    if (edge === 'repeat') lose('repeat_once');
    if (row.untranslated) lose('untranslated');
    const isStyled = cells.has('appearance') || cells.has('parameters');
    if (isStyled && asking?.answering.type !== 'signature') lose('appearance');
    for (const column of DROPPED.filter((each) => cells.has(each))) {
      const isSettled = column === 'read_only' && truthIn(cells.get(column)) !== null;
      if (!isSettled) lose('setting_dropped', `${column}: ${cells.get(column)}`);
    }

    const label = edge ? '' : wordsIn(row, 'label', lose);
    const hint = paragraphs(wordsIn(row, 'hint', lose), wordsIn(row, 'guidance_hint', lose));
    const words = label ? { label, hint } : { label: hint, hint: '' };
    if (asking) this.addQuestion(row, asking, { ...words, scope, lose });
    else if (words.label) this.notes.push({ ...words, scope, lose });
    else if (!edge) lose('no_question');
  }

  private placing(scope: Scope) {
    const carried = carry(scope.clauses, this.sources);
    const joined = scope.titles.join(' – ');
    const title = joined.length > limits.nameCharacters ? scope.titles.at(-1) : joined;
    return {
      ...carried,
      exact: carried.whole && (carried.source?.exact ?? true),
      // A section runs until the next one, so questions after a group need a heading of their own.
      section: title || (this.outline.inSection ? this.words.t('imports.afterGroup') : null),
    };
  }

  /** A warning that is shown at the wrong time misleads, so it needs its whole condition. */
  private addNotes() {
    for (const { label, hint, scope, lose } of this.notes.splice(0)) {
      const { showIf, section, exact } = this.placing(scope);
      lose(exact ? 'note_as_question' : 'conditional_note', scope.relevant);
      const field = { key: '', label, guidance: hint, required: false, showIf, section };
      if (exact) this.outline.add({ ...ACKNOWLEDGE.answering, ...field }, lose);
    }
  }

  private guidanceFor({ hint, scope }: Note) {
    let guidance = hint;
    for (const note of this.notes.toReversed()) {
      const longer = paragraphs(note.label, note.hint, guidance);
      const isShownAlike =
        note.scope.relevant === scope.relevant && conditionId(note.scope) === conditionId(scope);
      if (!isShownAlike || longer.length > limits.noteCharacters) break;
      guidance = longer;
      note.lose('note_as_guidance');
      this.notes.pop();
    }
    this.addNotes();
    return guidance;
  }

  private addQuestion(row: SheetRow, { answering, choices, other }: Asking, words: Note) {
    const { cells } = row;
    const { scope, lose } = words;
    const name = cells.get('name') ?? '';
    const label = words.label || name;
    if (!label) return lose('no_question');

    const guidance = this.guidanceFor(words);
    const { showIf, source, whole, exact, section } = this.placing(scope);
    const wanted = truthIn(cells.get('required'));
    if (wanted === null) lose('required_unclear', cells.get('required'));
    // A repeat can be filled in no times at all.
    const required = wanted === true && !scope.repeated;
    if (!whole) lose(showIf ? 'condition_widened' : 'condition_dropped', scope.relevant);
    else if (!exact) lose('follows_changed', String(source?.row));

    const isNumber = answering.type === 'number';
    if (!isNumber && cells.has('constraint')) lose('constraint_dropped', cells.get('constraint'));
    const names = new Map(choices.map((choice) => [choice.option, choice.name]));
    const given: Field = {
      ...answering,
      ...(isNumber && boundsOf(row, lose)),
      key: name,
      label,
      guidance,
      section,
      showIf,
      required: required && exact,
      failOn: usualFailures(this.outline.kind, { ...answering, label }, lose, names),
    };
    const field = this.outline.add(given, lose);
    if (other) this.addOtherBox(field, other, lose);
    if (this.timesNamed.get(name) === 1) {
      const clauses = new Set(scope.clauses.map(({ id }) => id));
      this.sources.set(name, { field, choices, row: row.row, clauses, exact, source });
    }
  }

  private addOtherBox({ key, label }: Field, option: string, lose: Lose) {
    const box: Field = {
      key: `${key}_other`,
      label: `${cut(label)} (${option})`,
      type: 'text',
      required: false,
      showIf: { key, test: 'oneOf', options: [option] },
    };
    this.outline.add(box, lose);
  }
}
