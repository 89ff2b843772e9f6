import { hash, randomUUID } from 'node:crypto';
import { assetTypeKey, DEFAULT_GEOFENCE_M, newAsset } from '@toeboard/domain';
import type { ManualClock } from '../support/manual-clock';
import type { Admin } from '../support/server';
import { moveAsset } from './plant';
import { journal, type Tables } from './tables';

/** What an admin does in the console. */
export function fakeAdmin(tables: Tables, clock: ManualClock): Admin {
  const put = (table, row, key = row.id) => {
    table.set(key, { ...row, position: journal(tables) });
    return row;
  };
  const created = (input) => ({ id: randomUUID(), orgId: tables.org.id, ...input });

  function putDocument(document, { mime, content }) {
    const bytes = Buffer.concat(content);
    return put(tables.documents, {
      ...document,
      mime,
      content: bytes,
      revision: (document.revision ?? 0) + 1,
      remoteKey: randomUUID(),
      updatedAt: clock.iso(),
      bytes: bytes.length,
      sha256: hash('sha256', bytes),
      md5: hash('md5', bytes),
    });
  }

  const touchProject = (id) => put(tables.projects, tables.projects.get(id));

  async function schedule({ assetType = null, projectId = null, templateId = null, validDays }) {
    const key = [assetType, projectId, templateId].join();
    if (validDays) tables.schedules.set(key, { assetType, projectId, templateId, validDays });
    else tables.schedules.delete(key);
    for (const id of projectId ? [projectId] : tables.projects.keys()) touchProject(id);
  }

  return {
    async setModules(modules) {
      tables.org.modules = [...modules];
    },
    async addPerson(input) {
      const person = created({ admin: false, active: true, ...input });
      tables.users.set(person.id, person);
      return person;
    },
    async updatePerson(id, changes) {
      tables.users.set(id, { ...tables.users.get(id)!, ...changes });
      for (const project of tables.projects.values()) {
        if (project.members.has(id)) touchProject(project.id);
      }
    },
    async createProject(input) {
      const project = created({ geofenceM: DEFAULT_GEOFENCE_M, ...input });
      put(tables.projects, { ...project, members: new Map(), lastReference: 0 });
      return project;
    },
    async setMember({ projectId, userId, grants = [] }) {
      touchProject(projectId).members.set(userId, { grants });
    },
    async removeMember({ projectId, userId }) {
      touchProject(projectId).members.delete(userId);
    },
    async publishTemplate(input) {
      const putVersion = (each) => put(tables.templates, each, `${each.id} ${each.version}`);
      const latest = [...tables.templates.values()].findLast(({ id }) => id === input.id);
      if (latest) putVersion({ ...latest, published: false });
      const version = (latest?.version ?? 0) + 1;
      return putVersion(
        created({ content: null, assetType: null, ...input, version, published: true }),
      );
    },
    async addAsset(input) {
      const asset = newAsset({ id: randomUUID(), ...input });
      put(tables.assets, { ...asset, placedAtMs: clock.now() });
      return asset;
    },
    updateAsset: async (id, details) =>
      put(tables.assets, { ...tables.assets.get(id), ...details }),
    moveAsset: async (id, to) => moveAsset(tables, id, to, clock.now()),
    scheduleAssetType: ({ assetType, validDays }) =>
      schedule({ assetType: assetTypeKey(assetType), validDays }),
    scheduleTemplate: schedule,
    addDocument: async (input) => putDocument({ id: randomUUID(), folder: '', ...input }, input),
    reviseDocument: async (id, file) => putDocument(tables.documents.get(id), file),
    async withdrawDocument(id) {
      const { projectId } = tables.documents.get(id)!;
      tables.documents.delete(id);
      put(tables.removals, { type: 'document', id, projectId });
    },
    async correctShift(authorId, input) {
      const authorName = tables.users.get(authorId)!.name;
      put(tables.shiftCorrections, { ...input, authorId, authorName, madeAt: clock.iso() });
    },
    async decideHandover(userId, decisions) {
      for (const each of decisions) tables.decisions.set(`${userId} ${each.hash}`, each.decision);
    },
  };
}
