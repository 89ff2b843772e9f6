import { useTranslation } from 'react-i18next';
import { formatAgo, formatInstant } from '../lib/format';

export function Ago({ instant }: { instant: string | null }) {
  const { t } = useTranslation();
  if (!instant) return <span className="text-muted-foreground">{t('common.never')}</span>;
  return (
    <time
      dateTime={instant}
      title={formatInstant(instant)}
      className="inline-block whitespace-nowrap first-letter:uppercase"
    >
      {formatAgo(instant)}
    </time>
  );
}
