import { randomUUID } from 'node:crypto';
import { sha256Hex, type PullPage, type WriteType } from '@toeboard/domain';
import { createHardware, jpegBytes, startProcess } from './device';

/** The bare client, with none of the phone's services on top. */
export function clientOf(site) {
  const hardware = createHardware(site.clock, 'android');
  return { hardware, api: site.connect(startProcess(hardware).device) };
}

export async function signIn(site, { email, password }) {
  const { api, hardware } = clientOf(site);
  const { files } = hardware.disk;
  const session = await api.login({ email, password });
  let since: string | undefined;

  const caller = {
    api,
    hardware,
    ...session,
    token: session.accessToken,
    send: async (type: WriteType, body) => (await api.send(caller.token, type, [body]))[0],
    /** The next page. */
    async pull(query = {}): Promise<PullPage> {
      const page = await api.pull(caller.token, { since, ...query });
      since = page.cursor;
      return page;
    },
    newPhoto() {
      const [id, bytes] = [randomUUID(), jpegBytes()];
      files.set(id, bytes);
      return {
        id,
        kind: 'photo',
        mime: 'image/jpeg',
        bytes: bytes.length,
        sha256: sha256Hex(bytes),
      };
    },
    upload: (media, ownerId: string, name = media.id) =>
      api.upload(caller.token, { media, ownerId, name }),
    /** Resolves with the file's SHA-256. */
    async download(of: 'media' | 'document', id: string) {
      await api.download(caller.token, { of, id, name: 'download' });
      return sha256Hex(files.get('download'));
    },
  };
  return caller;
}

export function bodiesFor({ projectId, inspection, clock }) {
  const record = (more = {}) => ({
    id: randomUUID(),
    projectId,
    createdAt: clock.iso(),
    updatedAt: clock.iso(),
    ...more,
  });
  const withId = (body) => ({ id: randomUUID(), ...body });
  return {
    inspection: (more = {}) =>
      record({
        kind: 'inspection',
        templateId: inspection.id,
        templateVersion: 1,
        answers: { secure: 'yes' },
        ...more,
      }),
    diary: (notes: string, more = {}) =>
      record({ kind: 'diary', answers: { weather: 'Rain', labourCount: 4, notes }, ...more }),
    review: ({ id, revision }, decision: string) =>
      withId({ recordId: id, revision, decision, comment: 'Seen' }),
    defect: (more = {}) =>
      withId({ projectId, title: 'Gap', severity: 'high', createdAt: clock.iso(), ...more }),
    step: ({ id }, action: string, more = {}) =>
      withId({ defectId: id, action, at: clock.iso(), ...more }),
    punch: (more = {}) => withId({ projectId, type: 'in', at: clock.iso(), ...more }),
  };
}

export const withPhoto = (photo) => ({
  answers: { secure: 'yes', photos: [photo.id] },
  media: [photo],
});
