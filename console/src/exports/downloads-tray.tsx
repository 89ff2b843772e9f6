import { mdiClose } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { formatSize } from '../lib/format';
import { IconButton } from '../ui/button';
import { Spinner } from '../ui/icon';
import { useDownloads } from './downloads';

export function DownloadsTray() {
  const { t } = useTranslation();
  const downloads = useDownloads();
  if (downloads.length === 0) return null;
  return (
    <aside
      aria-label={t('exports.downloads')}
      className="fixed bottom-4 right-4 z-30 w-[23em] max-w-[calc(100%-2rem)] divide-y rounded-xl border bg-card shadow-lg print:hidden"
    >
      {downloads.map(({ url, label, bytes, cancel }) => (
        <div key={url} className="flex items-center gap-3 py-2 pl-4 pr-1.5 text-primary">
          <Spinner />
          <div className="min-w-0 flex-1">
            <p className="font-semibold">{label}</p>
            <p className="text-muted-foreground">
              {bytes > 0
                ? t('exports.received', { size: formatSize(bytes) })
                : t('exports.preparing')}
            </p>
          </div>
          <IconButton icon={mdiClose} label={t('exports.cancel', { label })} onClick={cancel} />
        </div>
      ))}
    </aside>
  );
}
