import { mdiCameraOutline, mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { markupFrame, markupPaths, type Media } from '@toeboard/domain';
import { createContext, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mediaUrl } from '../api/client';
import { cn } from '../lib/cn';
import { useOnline } from '../lib/use-online';
import { IconButton } from '../ui/button';
import { ViewDialog } from '../ui/dialog';
import { openDialog } from '../ui/dialog-host';
import { Tick } from '../ui/inputs';

/** The files that a phone has named and not yet uploaded. */
export const MissingMedia = createContext<string[]>([]);

/** The signatures of people who were anonymised. */
export const ErasedMedia = createContext<string[]>([]);

type Photo = Pick<Media, 'id' | 'markup'>;

interface MediaImageProps extends Photo {
  label: string;
  fit?: 'cover' | 'contain';
  className: string;
}

function MediaImage({ id, markup, label, fit = 'contain', className }: MediaImageProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const [failedWhileOnline, setFailedWhileOnline] = useState<boolean>();
  const missing = use(MissingMedia).includes(id);
  const erased = use(ErasedMedia).includes(id);
  const fault = missing ? 'notUploaded' : 'notLoaded';
  if (erased || missing || failedWhileOnline === online) {
    return (
      <span
        className={cn(
          className,
          'grid min-h-[5em] place-items-center bg-muted p-2 text-center text-detail font-normal text-muted-foreground',
        )}
      >
        {t(erased ? 'privacy.signatureRemoved' : `records.media.${fault}`)}
      </span>
    );
  }
  return (
    <span className={cn('relative block overflow-hidden', className)}>
      <img
        src={mediaUrl(id)}
        alt={label}
        loading="lazy"
        className={cn('size-full', fit === 'cover' ? 'object-cover' : 'object-contain')}
        onError={() => setFailedWhileOnline(online)}
      />
      {markup && (
        <svg
          aria-hidden
          data-testid="marks"
          className="absolute inset-0 size-full"
          {...markupFrame(markup, fit)}
        >
          {markupPaths(markup).map((path) => (
            <path key={path.stroke} {...path} />
          ))}
        </svg>
      )}
    </span>
  );
}

export const Signature = (props: { id: string; label: string }) => (
  <MediaImage {...props} className="h-16 w-44 rounded-lg border bg-paper p-1" />
);

function PhotoDialog({ photos, first, title }: { photos: Photo[]; first: number; title: string }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(first);
  const [marked, setMarked] = useState(true);
  const turn = (step: number) => setIndex((index + step + photos.length) % photos.length);
  const { id, markup } = photos[index] ?? {};
  const label = t('records.media.photo', { number: index + 1, total: photos.length });
  return (
    <ViewDialog wide icon={mdiCameraOutline} title={title} description={label}>
      {id && (
        <a
          href={mediaUrl(id)}
          target="_blank"
          rel="noreferrer"
          title={t('records.media.original')}
          className="block rounded-xl"
        >
          <MediaImage
            key={id}
            id={id}
            markup={marked ? markup : null}
            label={label}
            className="h-[55dvh] w-full rounded-xl bg-muted"
          />
        </a>
      )}
      {markup && (
        <Tick
          label={t('records.media.showMarks')}
          className="mx-auto w-fit"
          checked={marked}
          onChange={({ target }) => setMarked(target.checked)}
        />
      )}
      {photos.length > 1 && (
        <div className="flex justify-center gap-2">
          <IconButton
            variant="outline"
            icon={mdiChevronLeft}
            label={t('records.media.previous')}
            onClick={() => turn(-1)}
          />
          <IconButton
            variant="outline"
            icon={mdiChevronRight}
            label={t('records.media.next')}
            onClick={() => turn(1)}
          />
        </div>
      )}
    </ViewDialog>
  );
}

export function Photos({ photos, title }: { photos: Photo[]; title: string }) {
  const { t } = useTranslation();
  const missing = use(MissingMedia);
  const arrived = photos.filter(({ id }) => !missing.includes(id));
  return (
    <div className="flex flex-wrap gap-2 empty:hidden">
      {photos.map(({ id, markup }, index) => (
        <button
          key={id}
          type="button"
          disabled={missing.includes(id)}
          className="overflow-hidden rounded-xl border enabled:hover:opacity-90"
          onClick={() =>
            openDialog(
              <PhotoDialog
                photos={arrived}
                first={arrived.findIndex((photo) => photo.id === id)}
                title={title}
              />,
            )
          }
        >
          <MediaImage
            id={id}
            label={t('records.media.photo', { number: index + 1, total: photos.length })}
            markup={markup}
            fit="cover"
            className="h-32 w-44 max-w-full"
          />
        </button>
      ))}
    </div>
  );
}
