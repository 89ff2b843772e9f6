import { randomUUID } from 'node:crypto';
import {
  accessOf,
  moduleSchema,
  placeOfReceipt,
  receiptOf,
  type Asset,
  type ClockEvent,
  type Correction,
  type Defect,
  type ErrorCode,
  type Grant,
  type HandoverDecision,
  type Media,
  type Module,
  type Project,
  type PullPage,
  type Schedule,
  type SiteDocument,
  type SiteRecord,
  type Template,
  type User,
  type Write,
} from '@toeboard/domain';
import type { Subject } from '~/models/outbox';

/** `position` is that of the journal entry that last changed it. */
export type Row<Value> = Value & { position: number };

export type StoredWrite = Write & {
  hash: string;
  owner: Omit<Subject, 'title'>;
  code?: ErrorCode;
  reference?: number;
  receipt: string;
  voucher: string;
  receivedAt: string;
};

export type Tables = ReturnType<typeof emptyTables>;

/** One organisation's data. It is plain data, so a backup is a clone. */
export const emptyTables = () => ({
  org: { id: randomUUID(), name: 'Harbourline', modules: moduleSchema.options as Module[] },
  voucherKey: randomUUID(),
  /** A random mark for each entry stands in for the hash chain. */
  journal: [] as string[],
  users: new Map<string, Omit<User, 'orgName' | 'modules'> & { password: string }>(),
  tokens: new Map<
    string,
    { purpose: 'refresh' | 'access' | 'handover'; userId: string; untilMs: number; parent?: string }
  >(),
  projects: new Map<
    string,
    Row<Omit<Project, 'memberIds' | 'roster' | 'grants' | 'schedules'>> & {
      members: Map<string, { grants: Grant[] }>;
      lastReference: number;
    }
  >(),
  templates: new Map<string, Row<Template>>(),
  assets: new Map<string, Row<Asset> & { placedAtMs: number }>(),
  schedules: new Map<string, Schedule & { projectId: string | null }>(),
  documents: new Map<string, Row<SiteDocument> & { content: Uint8Array }>(),
  records: new Map<string, Row<SiteRecord>>(),
  defects: new Map<string, Row<Defect>>(),
  clockEvents: new Map<string, Row<ClockEvent>>(),
  shiftCorrections: new Map<string, Correction>(),
  removals: new Map<string, Row<PullPage['removals'][number]>>(),
  /** By author and hash. */
  writes: new Map<string, StoredWrite>(),
  usedIds: new Set<string>(),
  aliases: new Map<string, string>(),
  media: new Map<
    string,
    Media &
      Pick<StoredWrite, 'hash' | 'owner'> & {
        authorId: string;
        receipt?: string;
        content?: Uint8Array;
      }
  >(),
  /** By user and hash. */
  decisions: new Map<string, HandoverDecision>(),
});

/** Appends to the journal, and returns the new position. */
export const journal = (tables: Tables) => tables.journal.push(randomUUID().slice(-12));

export const latestReceipt = ({ journal }: Tables) =>
  receiptOf({ number: 0, position: journal.length, hash: journal.at(-1)! });

export function isInHistory({ journal }: Tables, receipt: string) {
  const place = placeOfReceipt(receipt);
  return place !== null && journal[place.position - 1] === place.hash;
}

export function userOf({ users, org }: Tables, id: string): User {
  const { password, ...user } = users.get(id)!;
  return { ...user, orgName: org.name, modules: org.modules };
}

export const accessTo = (tables: Tables, user: User, projectId: string) =>
  accessOf(user, tables.projects.get(projectId)?.members.get(user.id));

export const findRecord = ({ records, aliases }: Tables, id: string) =>
  records.get(aliases.get(id) ?? id);
