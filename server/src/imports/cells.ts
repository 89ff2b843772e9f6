import { searchable } from '@toeboard/domain';
import type { ImportField, ImportProblem, ImportRow, VisibleProject } from '@toeboard/domain/admin';
import type { z } from 'zod';

// What a spreadsheet leaves of a failed formula, or of a long number such as a barcode.
export const SPOILT = /^(#N\/[AD]|#[¡¿]?[A-Z/0]+[!?]|#{3,}|\d([.,]\d+)?E\+\d+)$/i;

export type ProjectFinder = (text: string) => VisibleProject[];

/** A code wins over a name, and an exact code over one in another case. */
export function projectFinder(projects: readonly VisibleProject[]): ProjectFinder {
  const indexBy = (keyOf: (project: VisibleProject) => string) => {
    const index = new Map<string, VisibleProject[]>();
    for (const each of projects) index.set(keyOf(each), [...(index.get(keyOf(each)) ?? []), each]);
    return index;
  };
  const exact = indexBy(({ code }) => code);
  const byCode = indexBy(({ code }) => searchable(code));
  const byName = indexBy(({ name }) => searchable(name));
  return (text) =>
    exact.get(text) ?? byCode.get(searchable(text)) ?? byName.get(searchable(text)) ?? [];
}

/** Checks one row's cells. It gathers their problems, and their values as the preview shows them. */
export class RowCheck {
  readonly values: ImportRow['values'] = {};
  readonly problems: ImportProblem[] = [];

  constructor(private readonly findProjects: ProjectFinder) {}

  required<Value extends string>(
    field: ImportField,
    text = '',
    schema: z.ZodType<Value>,
    otherwise: ImportProblem['code'] = 'too_long',
  ): Value | undefined {
    const spoilt = SPOILT.test(text);
    const value = spoilt ? undefined : schema.safeParse(text).data;
    this.values[field] = value ?? text;
    if (value === undefined) {
      this.problems.push({ field, code: spoilt ? 'spoilt_value' : text ? otherwise : 'required' });
    }
    return value;
  }

  projectId(text = ''): string | undefined {
    const [project, other] = this.findProjects(text);
    this.values.project = project && !other ? project.name : text;
    if (project && !other) return project.id;
    const code = other ? 'ambiguous_project' : text ? 'unknown_project' : 'required';
    this.problems.push({ field: 'project', code });
    return undefined;
  }
}
