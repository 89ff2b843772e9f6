import { limits } from '@toeboard/domain';
import { mimeSchema, UPLOAD_TYPE, type ManagedDocument } from '@toeboard/domain/admin';
import pLimit from 'p-limit';
import { useEffect, useRef, useState } from 'react';
import { call, type Transfer } from '../api/client';
import { Failure } from '../api/failure';

const AT_ONCE = 3;

export interface Upload {
  file: File;
  state: 'chosen' | 'sending' | 'sent' | 'failed';
  fraction: number;
  error?: unknown;
}

interface Destination {
  projectId: string;
  folder: string;
  /** The document that a file is the next revision of, if any. */
  revises: (file: File) => ManagedDocument | undefined;
}

async function sendFile(
  body: File,
  { projectId, folder, revises }: Destination,
  transfer: Transfer,
) {
  if (body.size > limits.documentBytes) throw new Failure('document_too_large');
  const mime = mimeSchema.catch(UPLOAD_TYPE).parse(body.type);
  const id = revises(body)?.id;
  await (id
    ? call('reviseDocument', { params: { id }, query: { mime }, body }, transfer)
    : call(
        'addDocument',
        { params: { projectId }, query: { mime, folder, name: body.name }, body },
        transfer,
      ));
}

export function useUploads() {
  const [uploads, setUploads] = useState<Upload[]>([]);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const update = (file: File, changes: Partial<Upload>) =>
    setUploads((all) =>
      all.map((upload) => (upload.file === file ? { ...upload, ...changes } : upload)),
    );
  const unsent = uploads.filter(({ state }) => state !== 'sent');

  return {
    uploads,
    unsent,
    /** A file takes the place of one with the same name or, when `alone`, of all the others. */
    choose(files: File[], alone: boolean) {
      const kept = uploads.filter(
        ({ file }) => !alone && !files.some(({ name }) => name === file.name),
      );
      setUploads([
        ...kept,
        ...files.map((file): Upload => ({ file, state: 'chosen', fraction: 0 })),
      ]);
    },
    remove: (upload: Upload) => setUploads(uploads.filter((each) => each !== upload)),
    /** One file's failure holds up no other. Says whether all of them arrived. */
    async sendAll(destination: Destination) {
      const { signal } = (running.current = new AbortController());
      const arrived = await pLimit(AT_ONCE).map(unsent, async ({ file }) => {
        update(file, { state: 'sending', fraction: 0 });
        try {
          await sendFile(file, destination, {
            signal,
            onUploadProgress: ({ progress = 0 }) => update(file, { fraction: progress }),
          });
          update(file, { state: 'sent' });
          return true;
        } catch (error) {
          update(file, { state: 'failed', error });
          return false;
        }
      });
      return arrived.every(Boolean);
    },
  };
}
