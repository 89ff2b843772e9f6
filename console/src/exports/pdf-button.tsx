import { mdiTrayArrowDown } from '@mdi/js';
import type { Printable } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { formatReference } from '../lib/format';
import { Button } from '../ui/button';
import { download, useDownloads } from './downloads';

export function PdfButton({ item }: { item: Printable }) {
  const { t } = useTranslation();
  const url = `/${item.kind === 'defect' ? 'defects' : 'records'}/${item.id}/pdf`;
  const label = t('exports.as.pdf', { name: formatReference(item.kind, item.reference) });
  const busy = useDownloads((downloads) => downloads.some((each) => each.url === url));
  return (
    <Button icon={mdiTrayArrowDown} busy={busy} onClick={() => void download(url, label)}>
      {t('exports.pdf')}
    </Button>
  );
}
