import multipart from '@fastify/multipart';
import {
  limits,
  mediaExtensions,
  uploadFieldsSchema,
  uploadReplySchema,
  viewRefusal,
} from '@toeboard/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { FileStore } from '../files/file-store';
import { sendFile } from '../files/send-file';
import { checkedByHandler, fileRouteSchema, replies, type Routes } from '../http/routes';
import { checkViewAccess } from '../projects/view-access';
import { found, parseOrRefuse, Refusal } from '../refusal';
import { createAttacher } from './attach';
import { receiveMedia, type ReceivedMedia } from './receive';
import { selectMedia } from './sql';

const badForm = () =>
  new Refusal('invalid', 'Send multipart/form-data with the fields id, ownerId and file.');

/** A fault in reading the form is the sender's, unlike one in storing it. */
async function* fromSender<Part>(read: () => AsyncIterable<Part>) {
  try {
    yield* read();
  } catch {
    throw badForm();
  }
}

async function readForm(request: FastifyRequest, files: FileStore) {
  const fields: Record<string, unknown> = {};
  let file: ReceivedMedia | undefined;
  try {
    for await (const part of fromSender(() => request.parts())) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else
        file = await receiveMedia(
          files,
          fromSender<Buffer>(() => part.file),
        );
    }
    if (!file) throw badForm();
    return { ...parseOrRefuse(uploadFieldsSchema, fields), file };
  } catch (error) {
    // Many clients read no reply until they have sent everything.
    request.raw.unpipe().resume();
    if (file) await files.remove(file.remote_key);
    throw error;
  }
}

export const mediaRoutes: Routes = (app, services, guards) => {
  const { pool, files } = services;
  const attach = createAttacher(services);

  void app.register(multipart, {
    isPartAFile: (name) => name === 'file',
    // One byte over lets `receiveMedia` see that the limit was passed, and say so.
    limits: { files: 1, fileSize: limits.mediaBytes + 1, fields: 20, fieldSize: 1_000 },
  });

  app.post(
    '/media',
    {
      onRequest: guards.signedInOrHandingOver,
      validatorCompiler: checkedByHandler,
      schema: {
        summary: 'Upload a photo or a signature',
        consumes: ['multipart/form-data'],
        body: uploadFieldsSchema.extend({ file: z.file() }),
        response: replies(uploadReplySchema),
      },
    },
    async (request) => attach({ author: request.caller, ...(await readForm(request, files)) }),
  );

  app.get(
    '/media/:id',
    {
      onRequest: guards.orInConsole(guards.signedIn),
      compress: false,
      schema: fileRouteSchema('Download a photo or a signature'),
    },
    async ({ caller, params }, reply) => {
      const media = found((await selectMedia(pool, params.id))[0]);
      const { id, project_id, owner_kind, remote_key, mime, bytes, sha256 } = media;
      await checkViewAccess(pool, caller, project_id, (access) => viewRefusal(access, owner_kind));
      if (!media.shared && media.author_id !== caller.user.id) throw new Refusal('not_author');
      if (media.erased_by) throw new Refusal('not_found');
      if (!remote_key || !mime || !bytes) throw new Refusal('not_uploaded');
      const name = `${id}.${mediaExtensions[mime]}`;
      return sendFile(reply, files, { name, remote_key, mime, bytes, sha256 });
    },
  );
};
