import { mdiFileDelimitedOutline, mdiFileTableOutline, mdiTrayArrowDown } from '@mdi/js';
import { exportUrl, tableFormats, type ExportName, type QueryValues } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { Menu } from '../ui/menu';
import { download } from './downloads';

const formatIcons = { xlsx: mdiFileTableOutline, csv: mdiFileDelimitedOutline };

interface ExportButtonProps {
  lists: ExportName[];
  /** Those in force on the page, so that the file holds what the list shows. */
  filters: QueryValues;
}

export function ExportButton({ lists, filters }: ExportButtonProps) {
  const { t } = useTranslation();
  const items = lists.flatMap((name) =>
    tableFormats.map((format) => {
      const label = t(`exports.as.${format}`, { list: t(`exports.list.${name}`) });
      const run = () => void download(exportUrl(name, format, filters), label);
      return { label, icon: formatIcons[format], run };
    }),
  );
  return (
    <Menu items={items} trigger={<Button icon={mdiTrayArrowDown}>{t('exports.export')}</Button>} />
  );
}
