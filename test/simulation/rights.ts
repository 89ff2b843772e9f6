// Who may do and see what, written again from the product's rules. The checks must not ask the
// domain, or they would agree with its mistakes.

export interface Rights {
  modules: string[];
  /** `grants` has an entry for each project that the person is on. */
  people: Record<string, { active: boolean; role: string; grants: Record<string, string[]> }>;
}

/** What an act needs, besides its project and its kind's module. */
export interface Need {
  supervisor?: boolean;
  grant?: string;
}

const moduleOf = {
  form: 'forms',
  inspection: 'forms',
  briefing: 'briefings',
  diary: 'diary',
  daywork: 'daywork',
  assetCheck: 'assets',
  asset: 'assets',
  defect: 'defects',
  clock: 'clock',
  document: 'documents',
};

export const ALL_MODULES = [...new Set(Object.values(moduleOf))];
export const ALL_GRANTS = ['approve', 'closeDefect'];

/** Every reason that the server could rightly give for refusing this person. */
export function groundsAgainst(
  { modules, people }: Rights,
  personId: string,
  { projectId, kind, need = {} }: { projectId: string; kind: string; need?: Need },
): string[] {
  const { active, role, grants } = people[personId];
  const grounds = {
    account_disabled: !active,
    not_member: !grants[projectId],
    module_off: !modules.includes(moduleOf[kind]),
    supervisor_only: (need.supervisor || need.grant) && role !== 'supervisor',
    grant_missing: need.grant && !grants[projectId]?.includes(need.grant),
  };
  return Object.keys(grounds).filter((code) => grounds[code]);
}

export function maySee(
  rights: Rights,
  personId: string,
  thing: { projectId: string; kind: string; authorId?: string },
) {
  const need = { supervisor: thing.kind === 'clock' && thing.authorId !== personId };
  return groundsAgainst(rights, personId, { ...thing, need }).length === 0;
}
