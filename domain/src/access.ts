import type { Module, Role, User } from './accounts';
import type { ErrorCode } from './errors';
import type { Grant } from './projects';
import { recordKindSchema, type RecordKind } from './records/schemas';

/** One member's standing on one project. Rules take null for someone who is not a member. */
export interface Access {
  userId: string;
  role: Role;
  modules: readonly Module[];
  grants: readonly Grant[];
}

export function accessOf(
  user: Pick<User, 'id' | 'role' | 'modules'>,
  membership: { grants: readonly Grant[] } | null | undefined,
): Access | null {
  if (!membership) return null;
  return { userId: user.id, role: user.role, modules: user.modules, grants: membership.grants };
}

export const captureKinds = [...recordKindSchema.options, 'defect', 'clock'] as const;
export type CaptureKind = (typeof captureKinds)[number];

export const moduleOfKind: Record<CaptureKind, Module> = {
  form: 'forms',
  inspection: 'forms',
  briefing: 'briefings',
  diary: 'diary',
  daywork: 'daywork',
  assetCheck: 'assets',
  defect: 'defects',
  clock: 'clock',
};

const supervisorKinds: readonly CaptureKind[] = ['briefing', 'diary', 'daywork'];

interface Need {
  module: Module;
  supervisor?: boolean;
  grant?: Grant;
}

/** Why this is refused, or null when it is allowed. */
export function accessRefusal(access: Access | null, need: Need): ErrorCode | null {
  if (!access) return 'not_member';
  if (!access.modules.includes(need.module)) return 'module_off';
  if ((need.supervisor || need.grant) && access.role !== 'supervisor') return 'supervisor_only';
  if (need.grant && !access.grants.includes(need.grant)) return 'grant_missing';
  return null;
}

export const viewRefusal = (access: Access | null, kind: CaptureKind) =>
  accessRefusal(access, { module: moduleOfKind[kind] });

export const captureRefusal = (access: Access | null, kind: CaptureKind) =>
  accessRefusal(access, { module: moduleOfKind[kind], supervisor: supervisorKinds.includes(kind) });

export const reviewRefusal = (access: Access | null, kind: CaptureKind) =>
  accessRefusal(access, { module: moduleOfKind[kind], grant: 'approve' });

export const documentRefusal = (access: Access | null) =>
  accessRefusal(access, { module: 'documents' });

export const mayView = (access: Access | null, kind: CaptureKind) => !viewRefusal(access, kind);

export const mayCapture = (access: Access | null, kind: CaptureKind) =>
  !captureRefusal(access, kind);

export const visibleRecordKinds = (access: Access | null): RecordKind[] =>
  recordKindSchema.options.filter((kind) => mayView(access, kind));

/** For reading other people's hours, and for correcting them. */
export const crewClockRefusal = (access: Access | null) =>
  accessRefusal(access, { module: 'clock', supervisor: true });

export const seesCrewClockEvents = (access: Access | null) => !crewClockRefusal(access);

export const visibleTabs = (access: Access | null) => ({
  capture: captureKinds.some((kind) => mayCapture(access, kind)),
  records: captureKinds.some((kind) => kind !== 'clock' && mayView(access, kind)),
  documents: !documentRefusal(access),
});
