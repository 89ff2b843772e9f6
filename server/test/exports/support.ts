import { expect } from 'vitest';
import { idsOf, signature } from '../support';

export async function download(who, url: string): Promise<Buffer> {
  const reply = await who.get(url);
  expect(reply.statusCode, reply.statusCode === 200 ? url : reply.body).toBe(200);
  return reply.rawPayload;
}

/** Sends a write that names these files, and then the files. */
export async function submit(who, body, files = [], type = 'record') {
  const result = await who.write(type, { ...body, media: files.map(({ media }) => media) });
  expect(result.status, result.message).toBe(200);
  for (const file of files.filter(({ content }) => content))
    await who.upload(body.defectId ?? body.id, file);
  return result;
}

export function submitDaywork({ sam, diary }, lines, answers = {}, photos = []) {
  const signed = signature();
  const all = {
    description: 'Dug a trial pit',
    signature: signed.id,
    photos: idsOf(photos),
    ...answers,
  };
  return submit(sam, diary({ kind: 'daywork', answers: all, lines }), [signed, ...photos]);
}

export async function submitBriefing(
  server,
  { by, sam, inspection },
  people,
  content = 'Clip on.',
) {
  const topic = await server.setUp.publishTemplate(by, {
    kind: 'briefing',
    title: 'Working at height',
    fields: [],
    content,
  });
  const files = people.map(signature);
  const attendees = people.map((person, index) => ({
    ...person,
    signatureMediaId: files[index].id,
    signedAt: '2026-07-01T06:30:00Z',
  }));
  return submit(
    sam,
    inspection({}, { kind: 'briefing', templateId: topic.id, answers: {}, attendees }),
    files,
  );
}
