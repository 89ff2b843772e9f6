import { limits, signatureSvg, type Media, type Stroke } from '@toeboard/domain';
import pLimit from 'p-limit';
import { failAs, Failure } from '~/api/failure';
import { folders, mediaFileName, ownMediaPath } from '~/models/keys';
import type { Context } from '../context';
import { downloadVerified } from '../download';
import { newId, nowIso } from '../ids';
import { removeIfUnnamed } from '../outbox/own-files';
import { writeText } from '../storage/text-files';

const DOWNLOADS_AT_ONCE = 3;

export type MediaFiles = ReturnType<typeof createMediaFiles>;

/** Photos and signatures on this phone: the user's own, and those fetched to be looked at. */
export function createMediaFiles(context: Context) {
  const { device, scope } = context;
  const { files, crypto } = device;
  const withLane = pLimit(DOWNLOADS_AT_ONCE);
  const fetching = new Map<string, Promise<void>>();
  const madeSinceLaunch = new Set<string>();

  /** Stores a new file, which a draft may name only after this resolves. */
  async function keep(
    { kind, mime }: Pick<Media, 'kind' | 'mime'>,
    put: (name: string) => Promise<void>,
  ): Promise<Media> {
    const id = newId(device);
    const name = ownMediaPath(scope, { id, mime });
    madeSinceLaunch.add(mediaFileName({ id, mime }));
    const content = await put(name)
      .then(() => files.read(name))
      .catch(failAs('not_saved'));
    if (content.length > limits.mediaBytes) throw new Failure('file_too_large');
    return {
      id,
      kind,
      mime,
      bytes: content.length,
      sha256: await crypto.sha256(content),
      capturedAt: nowIso(device),
    };
  }

  function fetchOnce(media: Media, name: string) {
    const matches = async (part: string) =>
      (await crypto.sha256(await files.read(part))) === media.sha256;
    const download =
      fetching.get(name) ??
      withLane(() =>
        downloadVerified(
          context,
          { of: 'media', id: media.id, name },
          { bytes: media.bytes, matches },
        ),
      ).finally(() => fetching.delete(name));
    fetching.set(name, download);
    return download;
  }

  async function onPhone(projectId: string, media: Media): Promise<string> {
    const own = ownMediaPath(scope, media);
    if ((await files.size(own)) !== null) return own;
    const fetched = `${folders.fetchedMedia(scope, projectId)}/${mediaFileName(media)}`;
    if ((await files.size(fetched)) === null) await fetchOnce(media, fetched);
    return fetched;
  }

  return {
    keep,

    keepSignature: (strokes: readonly Stroke[]) =>
      keep({ kind: 'signature', mime: 'image/svg+xml' }, (name) =>
        writeText(files, name, signatureSvg(strokes)),
      ),

    /** An address to show, after a download if need be. Rejects `not_uploaded` or `unreachable`. */
    uri: async (projectId: string, media: Media) =>
      files.uri(await onPhone(projectId, media), media.mime),

    /** The same photo under a new id, since a file belongs to one record or defect. */
    async copy(projectId: string, media: Media): Promise<Media> {
      const content = await files.read(await onPhone(projectId, media));
      const { id } = await keep(media, (name) => files.write(name, content));
      return { ...media, id };
    },

    /** Removes the user's own files that no draft, queued write or kept copy names any more. */
    async sweep() {
      const present = await files.list(folders.ownMedia(scope));
      await removeIfUnnamed(
        context,
        present.filter((name) => !madeSinceLaunch.has(name)),
      );
    },
  };
}
