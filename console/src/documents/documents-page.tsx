import { mdiChevronRight, mdiTrayArrowUp } from '@mdi/js';
import { idSchema } from '@toeboard/domain';
import {
  flagSchema,
  folderSchema,
  searchSchema,
  type VisibleProject,
} from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { matches } from '../lib/lists';
import { useFilters } from '../lib/use-filters';
import { ModuleNotice } from '../organisation/module-notice';
import { ReportPage } from '../reports/report-page';
import { useReportProject } from '../reports/use-report-project';
import { Button, TextLink } from '../ui/button';
import { openDialog } from '../ui/dialog-host';
import { FilterBar, FlagFilter, SearchFilter } from '../ui/filters';
import { Icon } from '../ui/icon';
import { EmptySection, NoMatch } from '../ui/listing';
import { Loaded } from '../ui/loaded';
import { Table } from '../ui/table';
import { DocumentRow } from './document-row';
import { folderAddress, FolderRow } from './folder-row';
import { byName, nameOfFolder, parentOfFolder, pathsTo } from './folders';
import { UploadDialog } from './upload-dialog';
import { useDocuments } from './use-documents';

const filterSchema = z.object({
  projectId: idSchema,
  folder: folderSchema,
  search: searchSchema,
  withdrawn: flagSchema,
});

function Trail({ project, folder }: { project: VisibleProject; folder: string }) {
  const { t } = useTranslation();
  return (
    <nav aria-label={t('documents.folder')} className="-my-2 flex flex-wrap items-center">
      {['', ...pathsTo(parentOfFolder(folder))].map((path) => (
        <span key={path} className="flex items-center">
          <TextLink
            to={folderAddress(project.id, path)}
            className="flex min-h-control min-w-control items-center"
          >
            {nameOfFolder(path) || project.name}
          </TextLink>
          <Icon icon={mdiChevronRight} className="mx-1 text-muted-foreground" />
        </span>
      ))}
      <span aria-current="location" className="font-semibold">
        {nameOfFolder(folder)}
      </span>
    </nav>
  );
}

function Shelf({ project }: { project: VisibleProject }) {
  const { t } = useTranslation();
  const {
    values: { folder = '', search, withdrawn = false },
    set,
  } = useFilters(filterSchema);
  const { query, folders } = useDocuments(project.id);
  // A search, and the list of what was withdrawn, look through every folder.
  const filters = {
    active: Boolean(search) || withdrawn,
    clear: () => set({ search: undefined, withdrawn: undefined }),
  };
  const subfolders = filters.active
    ? []
    : folders.filter(({ path }) => parentOfFolder(path) === folder);
  return (
    <>
      <ModuleNotice module="documents" />
      <FilterBar filters={filters}>
        <SearchFilter
          label={t('documents.search')}
          value={search}
          onChange={(next) => set({ search: next })}
        />
        <FlagFilter
          label={t('documents.withdrawn')}
          value={withdrawn}
          onChange={(next) => set({ withdrawn: next })}
        />
      </FilterBar>
      {folder && !filters.active && <Trail project={project} folder={folder} />}
      <Loaded query={query}>
        {(documents) => {
          const shown = documents
            .filter(
              (each) =>
                each.withdrawn === withdrawn &&
                (filters.active ? matches(search, each.folder, each.name) : each.folder === folder),
            )
            .sort((a, b) => byName(a.name, b.name));
          if (shown.length + subfolders.length > 0) {
            return (
              <Table
                actions
                label={t('documents.title')}
                columns={[
                  t('common.name'),
                  t('documents.revision'),
                  t('documents.size'),
                  t('common.updated'),
                ]}
              >
                {subfolders.map((each) => (
                  <FolderRow key={each.path} projectId={project.id} folder={each} />
                ))}
                {shown.map((each) => (
                  <DocumentRow key={each.id} document={each} showFolder={filters.active} />
                ))}
              </Table>
            );
          }
          if (filters.active) return <NoMatch filters={filters} />;
          return <EmptySection section="documents" />;
        }}
      </Loaded>
    </>
  );
}

export default function DocumentsPage() {
  const { t } = useTranslation();
  const { values, set } = useFilters(filterSchema);
  const project = useReportProject(values.projectId);
  const upload = project && (
    <Button
      variant="primary"
      icon={mdiTrayArrowUp}
      onClick={() =>
        openDialog(<UploadDialog projectId={project.id} folder={values.folder ?? ''} />)
      }
    >
      {t('documents.upload.open')}
    </Button>
  );
  return (
    <ReportPage
      section="documents"
      project={project}
      action={upload}
      onProject={(projectId) => set({ projectId, folder: undefined })}
    >
      {project && <Shelf project={project} />}
    </ReportPage>
  );
}
