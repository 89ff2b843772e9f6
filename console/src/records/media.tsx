import { mdiCameraOutline, mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { createContext, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mediaUrl } from '../api/client';
import { cn } from '../lib/cn';
import { useOnline } from '../lib/use-online';
import { IconButton } from '../ui/button';
import { ViewDialog } from '../ui/dialog';
import { openDialog } from '../ui/dialog-host';

/** The files that a phone has named and not yet uploaded. */
export const MissingMedia = createContext<string[]>([]);

function MediaImage({ id, label, className }: { id: string; label: string; className: string }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [failedWhileOnline, setFailedWhileOnline] = useState<boolean>();
  const missing = use(MissingMedia).includes(id);
  if (missing || failedWhileOnline === online) {
    return (
      <span
        className={cn(
          className,
          'grid min-h-16 place-items-center bg-muted p-2 text-center text-[13px] font-normal text-muted-foreground',
        )}
      >
        {t(missing ? 'records.media.notUploaded' : 'records.media.notLoaded')}
      </span>
    );
  }
  return (
    <img
      src={mediaUrl(id)}
      alt={label}
      loading="lazy"
      className={className}
      onError={() => setFailedWhileOnline(online)}
    />
  );
}

export const Signature = (props: { id: string; label: string }) => (
  <MediaImage {...props} className="h-16 w-44 rounded-lg border object-contain p-1" />
);

function PhotoDialog({ ids, first, title }: { ids: string[]; first: number; title: string }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(first);
  const turn = (step: number) => setIndex((index + step + ids.length) % ids.length);
  const id = ids[index];
  const label = t('records.media.photo', { number: index + 1, total: ids.length });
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
            label={label}
            className="h-[55dvh] w-full rounded-xl bg-muted object-contain"
          />
        </a>
      )}
      {ids.length > 1 && (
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

export function Photos({ ids, title }: { ids: string[]; title: string }) {
  const { t } = useTranslation();
  const missing = use(MissingMedia);
  const arrived = ids.filter((id) => !missing.includes(id));
  return (
    <div className="flex flex-wrap gap-2 empty:hidden">
      {ids.map((id, index) => (
        <button
          key={id}
          type="button"
          disabled={missing.includes(id)}
          className="overflow-hidden rounded-xl border enabled:hover:opacity-90"
          onClick={() =>
            openDialog(<PhotoDialog ids={arrived} first={arrived.indexOf(id)} title={title} />)
          }
        >
          <MediaImage
            id={id}
            label={t('records.media.photo', { number: index + 1, total: ids.length })}
            className="h-32 w-44 object-cover"
          />
        </button>
      ))}
    </div>
  );
}
