import { randomUUID } from 'node:crypto';
import {
  assetDetailsSchema,
  personDetailsSchema,
  type ImportField,
  type ImportOptions,
  type ImportRow,
  type NewAsset,
} from '@toeboard/domain/admin';
import { storeAssets } from '../assets/operations';
import { lookup, type Db } from '../database/statements';
import type { Actor, SetUpScope } from '../journal/set-up-change';
import { enrol, type Recruit } from '../people/invitations';
import type { RowCheck } from './cells';
import { roleNamed } from './vocabulary';

/** What differs between importing people and importing assets. */
export interface Register<Item> {
  /** The field by which a row is known again. */
  key: ImportField;
  /** Each needs a column or a default for one of its fields, and is reported by its first. */
  needs: [ImportField, ...ImportField[]][];
  /** Gives nothing for a row in which the check has found a problem. */
  read(values: ImportRow['values'], check: RowCheck, options: ImportOptions): Item | null;
  /** Which of these keys are in use, and by which organisation. */
  findOwners(db: Db, keys: Owned[]): Promise<Owned[]>;
  projectsOf(item: Item): string[];
  store(scope: SetUpScope, by: Actor, items: Item[], options: ImportOptions): Promise<unknown>;
}

interface Owned {
  key: string;
  org_id: string;
}

const ownersBy = (select: string) => lookup<Owned, Owned>('key text, org_id uuid', select);

export const peopleRegister: Register<Recruit> = {
  key: 'email',
  needs: [['name', 'firstName', 'lastName'], ['email']],

  read(values, check, options) {
    const { shape } = personDetailsSchema;
    const parts = [values.firstName, values.lastName, values.secondLastName].filter(Boolean);
    const roleText = values.role
      ? (roleNamed(values.role) ?? values.role)
      : (options.role ?? 'worker');
    const name = check.required('name', values.name || parts.join(' '), shape.name);
    const email = check.required('email', values.email, shape.email, 'bad_email');
    const role = check.required('role', roleText, shape.role, 'unknown_role');
    const projectId = values.project && check.projectId(values.project);
    const memberships = projectId ? [{ projectId, grants: [] }] : [];
    if (!name || !email || !role) return null;
    return { id: randomUUID(), name, email, role, admin: false, memberships };
  },

  findOwners: ownersBy('select wanted.key, org_id from users where email = wanted.key'),
  projectsOf: ({ memberships }) => memberships.map(({ projectId }) => projectId),
  store: (scope, by, people, { invite }) => enrol(scope, by, people, invite ? 'mail' : undefined),
};

const ASSET_FIELDS = ['tag', 'name', 'type'] as const;

export const assetRegister: Register<NewAsset & { id: string }> = {
  key: 'tag',
  needs: [['tag'], ['name'], ['type'], ['project']],

  read(values, check) {
    const [tag, name, type] = ASSET_FIELDS.map((field) =>
      check.required(field, values[field], assetDetailsSchema.shape[field]),
    );
    const projectId = check.projectId(values.project);
    return tag && name && type && projectId
      ? { id: randomUUID(), tag, name, type, projectId }
      : null;
  },

  // A register that was typed again in capitals is still the same plant.
  findOwners: ownersBy(`
    select wanted.key, org_id from assets
    where org_id = wanted.org_id and lower(tag) = lower(wanted.key)`),
  projectsOf: ({ projectId }) => [projectId],
  store: storeAssets,
};
