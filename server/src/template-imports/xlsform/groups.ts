import { Refusal } from '../../refusal';
import { cut } from '../outline';
import { clausesIn, type Clause } from './conditions';
import type { SheetRow } from './sheets';

/** What a row's own `relevant`, and the groups around it, mean for it. */
export interface Scope {
  /** The groups' labels, from the outermost. */
  titles: string[];
  clauses: Clause[];
  /** The clauses as the file spells them. */
  relevant: string;
  repeated: boolean;
  switchedOff: boolean;
}

export interface ScopedRow extends SheetRow {
  scope: Scope;
  edge: 'group' | 'repeat' | 'end' | null;
}

const OUTERMOST: Scope = {
  titles: [],
  clauses: [],
  relevant: '',
  repeated: false,
  switchedOff: false,
};
const EDGE = /^(begin|end)[ _](group|repeat|lgroup|looped group|loop)\b/i;
const MOST_DEPTH = 20;

/** Null for an expression. */
export function truthIn(cell = 'no') {
  if (/^(yes|true|true\(\)|1)$/i.test(cell)) return true;
  return /^(no|false|false\(\)|0)$/i.test(cell) ? false : null;
}

function narrowed(outer: Scope, { cells }: SheetRow): Scope {
  const relevant = cells.get('relevant') ?? 'yes';
  const fixed = truthIn(relevant);
  if (fixed === false || truthIn(cells.get('disabled'))) return { ...outer, switchedOff: true };
  if (fixed) return outer;
  return {
    ...outer,
    clauses: [...outer.clauses, ...clausesIn(relevant)],
    relevant: cut(outer.relevant ? `${relevant}; ${outer.relevant}` : relevant),
  };
}

// Guessing where a group ends would put its condition on the wrong questions.
const brokenAt = (row: number, fault: 'neverBegun' | 'neverEnds' | 'tooDeep') =>
  new Refusal('import_unreadable', ({ t }) =>
    t(`imports.group.${fault}`, { row, depth: MOST_DEPTH }),
  );

export function* scopedRows(rows: readonly SheetRow[], titleOf: (row: SheetRow) => string) {
  const open: ScopedRow[] = [];
  for (const row of rows) {
    const [, side, what] = EDGE.exec(row.cells.get('type')?.toLowerCase() ?? '') ?? [];
    const scoped: ScopedRow = {
      ...row,
      edge: null,
      scope: narrowed(open.at(-1)?.scope ?? OUTERMOST, row),
    };
    if (side === 'end') {
      if (!open.pop()) throw brokenAt(row.row, 'neverBegun');
      scoped.edge = 'end';
    } else if (side === 'begin') {
      const { titles, repeated } = scoped.scope;
      scoped.edge = what === 'group' ? 'group' : 'repeat';
      scoped.scope = {
        ...scoped.scope,
        titles: [...new Set([...titles, titleOf(row)])].filter(Boolean),
        repeated: repeated || scoped.edge === 'repeat',
      };
      if (open.push(scoped) > MOST_DEPTH) {
        throw brokenAt(row.row, 'tooDeep');
      }
    }
    yield scoped;
  }
  const unended = open.pop();
  if (unended) throw brokenAt(unended.row, 'neverEnds');
}
