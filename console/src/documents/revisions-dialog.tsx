import { joinDetails } from '@toeboard/domain';
import { mdiHistory, mdiTrayArrowDown } from '@mdi/js';
import { urlOf, type ManagedDocument } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useRead } from '../api/queries';
import { formatInstant, formatSize } from '../lib/format';
import { ViewDialog } from '../ui/dialog';
import { Icon } from '../ui/icon';
import { Loaded } from '../ui/loaded';
import { Subject } from '../ui/table';

export function DownloadLink({
  document: { id, name },
  revision,
}: {
  document: ManagedDocument;
  revision: number;
}) {
  const { t } = useTranslation();
  const label = t('documents.download', { name, revision });
  return (
    <a
      download
      href={urlOf('getRevisionFile', { params: { id, revision } })}
      aria-label={label}
      title={label}
      className="grid size-control shrink-0 place-items-center rounded-lg text-muted-foreground hover:bg-primary/10"
    >
      <Icon icon={mdiTrayArrowDown} className="size-[18px]" />
    </a>
  );
}

export function RevisionsDialog({ document }: { document: ManagedDocument }) {
  const { t } = useTranslation();
  const query = useRead('listRevisions', { params: { id: document.id } });
  return (
    <ViewDialog icon={mdiHistory} title={document.name} description={t('documents.revisions.lead')}>
      <Loaded query={query}>
        {(revisions) => (
          <ul className="divide-y rounded-xl border">
            {revisions.map(({ revision, updatedAt, uploadedByName, bytes }) => (
              <li key={revision} className="flex items-center justify-between py-2.5 pl-4 pr-2">
                <Subject
                  title={t('documents.revisionNumber', { revision })}
                  detail={joinDetails(formatInstant(updatedAt), uploadedByName, formatSize(bytes))}
                />
                <DownloadLink document={document} revision={revision} />
              </li>
            ))}
          </ul>
        )}
      </Loaded>
    </ViewDialog>
  );
}
