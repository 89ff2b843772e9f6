import { limits, signatureSvg, type Media, type Stroke } from '@toeboard/domain';
import pLimit from 'p-limit';
import { failAs, Failure } from '~/api/failure';
import { folders, mediaFileName, ownMediaPath } from '~/models/keys';
import type { Context } from '../context';
import { downloadVerified } from '../download';
import { newId, nowIso } from '../ids';
import { mediaOf } from '../outbox/delivery';
import { readSent } from '../outbox/sent';
import { writeText } from '../storage/text-files';

const DOWNLOADS_AT_ONCE = 3;

export type MediaFiles = ReturnType<typeof createMediaFiles>;

/** Photos and signatures on this phone: the user's own, and those fetched to be looked at. */
export function createMediaFiles(context: Context) {
  const { device, scope, store, outbox } = context;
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

  return {
    keep,

    keepSignature: (strokes: readonly Stroke[]) =>
      keep({ kind: 'signature', mime: 'image/svg+xml' }, (name) =>
        writeText(files, name, signatureSvg(strokes)),
      ),

    /** An address to show, after a download if need be. Rejects `not_uploaded` or `unreachable`. */
    async uri(projectId: string, media: Media): Promise<string> {
      const own = ownMediaPath(scope, media);
      if ((await files.size(own)) !== null) return files.uri(own, media.mime);
      const fetched = `${folders.fetchedMedia(scope, projectId)}/${mediaFileName(media)}`;
      if ((await files.size(fetched)) === null) await fetchOnce(media, fetched);
      return files.uri(fetched, media.mime);
    },

    /** Removes the user's own files that no draft, queued write or kept copy names any more. */
    async sweep() {
      const present = await files.list(folders.ownMedia(scope));
      if (present.length === 0) return;
      // The outbox is read first, since writes move from there to the kept copies.
      const unsent = [...outbox.items().values()].flatMap(({ draft, writes }) => [
        ...(draft?.value.media ?? []),
        ...writes.flatMap(mediaOf),
      ]);
      const kept = (await readSent(store)).flatMap(({ write }) => mediaOf(write));
      const named = new Set([...madeSinceLaunch, ...[...unsent, ...kept].map(mediaFileName)]);
      store.assertOpen();
      for (const file of present.filter((each) => !named.has(each))) {
        await files.remove(`${folders.ownMedia(scope)}/${file}`);
      }
    },
  };
}
