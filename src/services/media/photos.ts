import { limits, type Media } from '@toeboard/domain';
import { createStore } from 'zustand/vanilla';
import { failAs, Failure } from '~/api/failure';
import { keys } from '~/models/keys';
import type { Draft } from '~/models/outbox';
import type { PhotoTarget } from '~/models/unfinished';
import type { Context } from '../context';
import type { Drafts } from '../drafts';
import type { MediaFiles } from './media-files';

const JPEG_QUALITY = 0.7;

/** Only the longer edge is given, and a small photo is left alone: the library would enlarge it. */
export function resizeFor({ width, height }: { width: number; height: number }) {
  const edge = limits.photoLongEdgePx;
  if (Math.max(width, height) <= edge) return null;
  return width >= height ? { width: edge } : { height: edge };
}

/** The draft with one more photo. A record's goes into the field named, or into its remark. */
export function withPhoto<Edited extends Draft>(
  draft: Edited,
  fieldKey: string | null,
  photo: Media,
  asRemark = false,
): Edited {
  const value = { ...draft.value, media: [...draft.value.media, photo] };
  if (fieldKey === null || !('answers' in value)) return { ...draft, value };
  if (asRemark) {
    const remark = value.remarks?.[fieldKey];
    const photos = [...(remark?.photos ?? []), photo.id];
    const remarks = { ...value.remarks, [fieldKey]: { ...remark, photos } };
    return { ...draft, value: { ...value, remarks } };
  }
  const taken = value.answers[fieldKey];
  const answers = {
    ...value.answers,
    [fieldKey]: [...(Array.isArray(taken) ? taken : []), photo.id],
  };
  return { ...draft, value: { ...value, answers } };
}

export interface PhotoRequest extends Omit<PhotoTarget, 'subjectId'> {
  /** As it is on screen. It is saved before the camera opens. */
  draft: Draft;
  source: 'camera' | 'gallery';
  /** The camera has closed, and its photos are about to be resized. */
  onTaken?(): void;
  /** Adds one photo to the form and saves it. */
  onPhoto(photo: Media): Promise<void>;
}

/** What became of a photo that was being taken when the system killed the app. */
export interface InterruptedPhoto {
  draft: Draft;
  recovered: boolean;
}

export function createPhotos(
  { device, store, outbox }: Context,
  drafts: Drafts,
  media: MediaFiles,
) {
  const { camera, images, files } = device;
  const interrupted = createStore<{ photo: InterruptedPhoto | null }>(() => ({ photo: null }));
  let latestTarget: PhotoTarget | undefined;

  async function compress(uri: string) {
    const image = await images.open(uri).catch(failAs('photo_unreadable'));
    try {
      const jpeg = await image.saveJpeg(resizeFor(image), JPEG_QUALITY).catch(failAs('not_saved'));
      return await media.keep({ kind: 'photo', mime: 'image/jpeg' }, (name) =>
        files.adopt(jpeg, name),
      );
    } finally {
      image.release();
    }
  }

  return {
    interrupted,
    dismissInterrupted: () => interrupted.setState({ photo: null }),

    /** Rejects `camera_denied` when the screen should explain and offer the settings. */
    async add({ draft, source, fieldKey, asRemark, room, ...request }: PhotoRequest) {
      if (room < 1) return;
      if (source === 'camera' && !(await camera.requestPermission()))
        throw new Failure('camera_denied');
      await drafts.save(draft);
      const target = (latestTarget = { subjectId: draft.subject.id, fieldKey, asRemark, room });
      await store.set(keys.photoTarget, target);
      try {
        const uris =
          source === 'camera' ? [await camera.takePhoto()] : await camera.pickPhotos(room);
        request.onTaken?.();
        // One at a time, since a decoded photo can take 200 MB.
        for (const uri of uris.slice(0, room)) if (uri) await request.onPhoto(await compress(uri));
      } finally {
        // The camera may since have opened for another field.
        if (target === latestTarget) {
          // The photo is in the draft by now, so this failing must not be shown as "not saved".
          await store.remove([keys.photoTarget]).catch(() => undefined);
        }
      }
    },

    /** Runs as the screens open, before any form is open. */
    async recover() {
      const target = await store.get<PhotoTarget>(keys.photoTarget);
      if (!target) return;
      let draft = outbox.items().get(target.subjectId)?.draft;
      await store.remove([keys.photoTarget]);
      if (!draft) return;
      interrupted.setState({ photo: { draft, recovered: false } });
      for (const uri of (await camera.pendingPhotos()).slice(0, target.room)) {
        draft = withPhoto(draft, target.fieldKey, await compress(uri), target.asRemark);
        await drafts.save(draft);
        interrupted.setState({ photo: { draft, recovered: true } });
      }
    },
  };
}
