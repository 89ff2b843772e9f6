import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import {
  loginReplySchema,
  pullPageSchema,
  SENT_AT_HEADER,
  sha256Hex,
  signatureSvg,
  writeResultSchema,
  writeResultsSchema,
  writeRoutes,
  type WriteType,
} from '@toeboard/domain';
import sharp from 'sharp';
import { afterAll, expect } from 'vitest';
import { startServer, type TestServer } from './harness';

export const PASSWORD = 'a password for tests';
export const SITE = { siteLat: 53.48, siteLng: -2.24, timeZone: 'Europe/London' };

/** One server for a whole file. Each test makes its own company on it. */
export async function serverForFile(options?: Parameters<typeof startServer>[0]) {
  const server = await startServer(options);
  afterAll(server.close);
  return server;
}

export const times = <Made>(count: number, make: (index: number) => Made) =>
  Array.from({ length: count }, (_, index) => make(index));

export const idsOf = (list: { id: string | null }[]) => list.map(({ id }) => id);
export const verdictOf = (reply) => `${reply.statusCode} ${reply.json().code}`;
export const post = (server: TestServer, url: string, payload: object) =>
  server.app.inject({ method: 'POST', url, payload });

export async function storedFileCount({ folder }: TestServer) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

export function fileOf(content: Buffer, kind = 'photo', mime = 'image/jpeg') {
  const id = randomUUID();
  return {
    id,
    content,
    media: { id, kind, mime, bytes: content.length, sha256: sha256Hex(content) },
  };
}

let photosDrawn = 0;

export async function photo(format: 'jpeg' | 'png' | 'webp' = 'jpeg') {
  const create = {
    width: 16 + (photosDrawn += 1),
    height: 16,
    channels: 3 as const,
    background: 'orange',
  };
  return fileOf(await sharp({ create }).toFormat(format).toBuffer(), 'photo', `image/${format}`);
}

export function signature() {
  const stroke = times(9, (index) => [index * 10, (index % 2) * 30] as const);
  return fileOf(Buffer.from(signatureSvg([stroke])), 'signature', 'image/svg+xml');
}

/** Calls the API with one token, and checks replies against the domain's schemas. */
export function clientOf(server: TestServer, token: string) {
  const call = (url: string, options: object = {}, headers = {}) =>
    server.app.inject({
      url,
      ...options,
      headers: { authorization: `Bearer ${token}`, ...headers },
    });
  const send = (url: string, payload: unknown, headers = {}) =>
    call(url, { method: 'POST', payload }, headers);

  async function pull(query = {}) {
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    const reply = await call('/sync/pull', { query: Object.fromEntries(given) });
    expect(reply.statusCode, reply.body).toBe(200);
    return pullPageSchema.parse(reply.json());
  }

  return {
    get: (url: string, headers = {}) => call(url, {}, headers),
    post: send,
    pull,
    async pullPages(query = {}) {
      const pages = [await pull(query)];
      while (pages.at(-1).more) pages.push(await pull({ ...query, since: pages.at(-1).cursor }));
      return pages;
    },
    record: async (id: string) => (await pull()).records.find((each) => each.id === id),
    defect: async (id: string) => (await pull()).defects.find((each) => each.id === id),
    async write(type: WriteType, body: object, sentAt?: string) {
      const reply = await send(
        writeRoutes[type].path,
        body,
        sentAt ? { [SENT_AT_HEADER]: sentAt } : {},
      );
      const result = writeResultSchema.parse(reply.json());
      expect(reply.statusCode).toBe(result.status);
      return result;
    },
    async writeAll(type: WriteType, bodies: unknown[]) {
      const reply = await send(writeRoutes[type].path, bodies);
      expect(reply.statusCode, reply.body).toBe(200);
      return writeResultsSchema.parse(reply.json());
    },
    upload(ownerId: string, { id, content }, order = ['id', 'ownerId', 'file']) {
      const parts = { id, ownerId, file: new Blob([content]) };
      const form = new FormData();
      for (const name of order) form.append(name, parts[name]);
      return send('/media', form);
    },
  };
}

export async function signIn(server: TestServer, email: string) {
  const device = { id: randomUUID(), name: 'Site phone' };
  const reply = await post(server, '/auth/login', { email, password: PASSWORD, device });
  const { user, ...tokens } = loginReplySchema.parse(reply.json());
  return { ...user, ...tokens, device, ...clientOf(server, tokens.accessToken) };
}

export const inspectionFields = [
  { key: 'safe', label: 'Safe?', type: 'yesNoNa' as const, required: true },
  { key: 'depth', label: 'Depth', type: 'number' as const, required: false, min: 0, max: 10 },
  { key: 'notes', label: 'Notes', type: 'text' as const, required: false },
  { key: 'photos', label: 'Photos', type: 'photo' as const, required: false },
  { key: 'signed', label: 'Signed', type: 'signature' as const, required: false },
];

/** An organisation with one project, on which Wendy works and Sam supervises with both grants. */
export async function company(server: TestServer, sameOrgAs?: { orgId: string }) {
  const { setUp } = server;
  const orgId = sameOrgAs?.orgId ?? (await setUp.createOrganisation({ name: 'Acme Build' })).id;
  const by = { orgId, id: null };
  const addProject = (more = {}) =>
    setUp.createProject(by, { code: randomUUID(), name: 'Mill Street', ...SITE, ...more });
  const projectId = (await addProject()).id;
  const template = await setUp.publishTemplate(by, {
    kind: 'inspection',
    title: 'Trench',
    fields: inspectionFields,
  });

  async function hire(name: string, role: 'worker' | 'supervisor' = 'worker', grants = []) {
    const email = `${randomUUID()}@acme.example`;
    const { id } = await setUp.addPerson(by, { name, email, role, password: PASSWORD });
    await setUp.setMember(by, { projectId, userId: id, grants });
    return signIn(server, email);
  }

  const [wendy, sam] = await Promise.all([
    hire('Wendy'),
    hire('Sam', 'supervisor', ['approve', 'closeDefect']),
  ]);
  const ago = (minutes = 0) =>
    new Date(server.services.time.now() - minutes * 60_000).toISOString();
  const captured = () => ({ id: randomUUID(), projectId, createdAt: ago(60), updatedAt: ago() });

  const inspection = (answers = {}, more = {}) => ({
    ...captured(),
    kind: 'inspection',
    templateId: template.id,
    templateVersion: 1,
    answers: { safe: 'yes', ...answers },
    media: [],
    ...more,
  });

  return {
    by,
    projectId,
    template,
    wendy,
    sam,
    hire,
    addProject,
    ago,
    join: ({ id }, project = projectId) => setUp.setMember(by, { projectId: project, userId: id }),
    leave: ({ id }) => setUp.removeMember(by, { projectId, userId: id }),
    addAsset: (more = {}) =>
      setUp.addAsset(by, {
        projectId,
        tag: randomUUID(),
        name: 'Digger',
        type: 'Excavator',
        ...more,
      }),
    addDocument: (text = 'Revision A', more = {}) =>
      setUp.addDocument(by, {
        projectId,
        name: 'Plan.txt',
        mime: 'text/plain',
        content: [Buffer.from(text)],
        ...more,
      }),
    inspection,
    withPhotos: (files, more = {}) =>
      inspection({ photos: idsOf(files) }, { media: files.map(({ media }) => media), ...more }),
    edit: (record, baseRevision, notes: string, updatedAt = ago()) => ({
      ...record,
      baseRevision,
      updatedAt,
      answers: { ...record.answers, notes },
    }),
    diary: (more = {}) => ({
      ...captured(),
      kind: 'diary',
      date: '2027-03-14',
      answers: { weather: 'Rain', labourCount: 4 },
      media: [],
      ...more,
    }),
    review: ({ id: recordId, revision }, decision = 'approved', comment?: string) => ({
      id: randomUUID(),
      recordId,
      revision,
      decision,
      comment,
    }),
    defect: (more = {}) => ({
      ...captured(),
      title: 'Loose board',
      severity: 'high',
      media: [],
      ...more,
    }),
    step: ({ id: defectId }, action: string, more = {}) => ({
      id: randomUUID(),
      defectId,
      action,
      at: ago(),
      ...more,
    }),
    punch: (type = 'in', more = {}) => ({ id: randomUUID(), projectId, type, at: ago(), ...more }),
  };
}
