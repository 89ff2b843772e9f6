import { mdiCheck } from '@mdi/js';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { importFields, type ImportOptions, type ImportSubject } from '@toeboard/domain/admin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { isPassing } from '../api/failure';
import { useChange } from '../api/queries';
import { useLiveProjects } from '../auth/use-session';
import { formatSize } from '../lib/format';
import { useUnsavedWork } from '../lib/unsaved-work';
import { Button, ButtonLink } from '../ui/button';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { Tick } from '../ui/inputs';
import { Loaded } from '../ui/loaded';
import { FailureNotice, Notice } from '../ui/notice';
import { PageFoot } from '../ui/page';
import { ColumnMatcher } from './column-matcher';
import { ReadingOptions } from './reading-options';
import { RowsCard } from './rows-card';

export function FileImport({
  subject,
  id,
  file,
}: {
  subject: ImportSubject;
  id: string;
  file: File;
}) {
  const { t } = useTranslation();
  const [only, ...others] = useLiveProjects();
  const [options, setOptions] = useState<ImportOptions>({
    projectId: subject === 'assets' && others.length === 0 ? only?.id : undefined,
  });
  const [invite, setInvite] = useState(true);
  const change = (changes: ImportOptions) => setOptions({ ...options, ...changes });
  const upload = { params: { subject }, body: file };

  const preview = useQuery({
    queryKey: ['previewImport', id, options],
    queryFn: ({ signal }) => call('previewImport', { ...upload, query: options }, { signal }),
    placeholderData: keepPreviousData,
    staleTime: 'static',
  });
  const commit = useChange(() =>
    call('commitImport', { ...upload, query: { ...options, invite } }),
  );
  useUnsavedWork(!commit.data && (commit.isPending || options.columns !== undefined));

  if (commit.data) {
    const { counts } = commit.data;
    return (
      <>
        <EmptyState
          icon={mdiCheck}
          title={t(`imports.${subject}.done`, { count: counts.new })}
          message={t(counts.wrong > 0 ? 'imports.mendTheRest' : 'imports.allIn')}
        >
          <ButtonLink to={`/${subject}`} variant="primary">
            {t(`imports.${subject}.view`)}
          </ButtonLink>
        </EmptyState>
        {counts.wrong > 0 && (
          <RowsCard subject={subject} report={commit.data} outcomes={['wrong']} />
        )}
      </>
    );
  }
  return (
    <>
      <Card title={file.name} description={formatSize(file.size)}>
        <ReadingOptions
          subject={subject}
          options={options}
          report={preview.data}
          onChange={change}
        />
      </Card>
      {preview.error && !isPassing(preview.error) ? (
        <FailureNotice error={preview.error} />
      ) : (
        <Loaded query={preview}>
          {(report) => (
            <>
              <ColumnMatcher
                columns={report.columns}
                offered={['skip', ...importFields[subject]]}
                nameOf={(use) => t(`imports.field.${use}`)}
                uses={options.columns}
                onChange={(columns) => change({ columns, headerRow: report.headerRow })}
              />
              {report.missing.length > 0 ? (
                <Notice
                  tone="warning"
                  title={t('imports.missing', {
                    fields: report.missing.map((field) => t(`imports.field.${field}`)),
                  })}
                >
                  {t(
                    report.missing.includes('project')
                      ? 'imports.missingProject'
                      : 'imports.missingHint',
                  )}
                </Notice>
              ) : (
                <>
                  <RowsCard
                    subject={subject}
                    report={report}
                    outcomes={['wrong', 'new', 'present']}
                  />
                  <PageFoot error={commit.error} summary={t('imports.summary', report.counts)}>
                    {subject === 'people' && (
                      <Tick
                        label={t('imports.invite')}
                        checked={invite}
                        onChange={({ target }) => setInvite(target.checked)}
                      />
                    )}
                    <Button
                      variant="primary"
                      busy={commit.isPending || preview.isPlaceholderData}
                      disabled={report.counts.new === 0}
                      onClick={() => commit.mutate()}
                    >
                      {t(`imports.${subject}.confirm`, { count: report.counts.new })}
                    </Button>
                  </PageFoot>
                </>
              )}
            </>
          )}
        </Loaded>
      )}
    </>
  );
}
