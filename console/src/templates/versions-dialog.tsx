import { joinDetails } from '@toeboard/domain';
import { mdiHistory } from '@mdi/js';
import type { TemplateDetail } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { formatInstant } from '../lib/format';
import { ViewDialog } from '../ui/dialog';
import { LinkRow } from '../ui/table';

export function VersionsDialog({ template }: { template: TemplateDetail }) {
  const { t } = useTranslation();
  return (
    <ViewDialog
      icon={mdiHistory}
      title={t('templates.versions.title')}
      description={t('templates.versions.lead')}
    >
      <div className="overflow-hidden rounded-xl border">
        {template.versions.map(
          ({ version, published, publishedAt, publishedByName, fieldCount }) => (
            <LinkRow
              key={version}
              to={`/templates/${template.id}/versions/${version}`}
              title={joinDetails(
                t('templates.versionNumber', { version }),
                published && t('templates.versions.live'),
              )}
              detail={joinDetails(
                formatInstant(publishedAt),
                publishedByName,
                t('templates.questionCount', { count: fieldCount }),
              )}
            />
          ),
        )}
      </div>
    </ViewDialog>
  );
}
