import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { limits } from '@toeboard/domain';
import {
  checklistUseSchema,
  type TemplateImport,
  type TemplateImportOptions,
} from '@toeboard/domain/admin';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { codeOf, isPassing } from '../api/failure';
import { useChange } from '../api/queries';
import { ColumnMatcher } from '../imports/column-matcher';
import { FileOptions } from '../imports/file-options';
import { BesidePreview } from '../templates/preview/phone-preview';
import { TemplateContents } from '../templates/template-contents';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Loaded } from '../ui/loaded';
import { FailureNotice, Notice } from '../ui/notice';
import { PageFoot } from '../ui/page';
import { DraftOptions } from './draft-options';
import { LossesCard } from './losses-card';

export interface Source {
  id: string;
  /** What was pasted has no name. */
  file: File;
  isText: boolean;
}

// Typing the title would otherwise redraw up to a thousand questions at each key.
const Outcome = memo(function Outcome({ report }: { report: TemplateImport }) {
  const { t } = useTranslation();
  const { format, kind, draft, losses } = report;
  if (draft.fields.length === 0) {
    return (
      <>
        <Notice tone="warning" title={t('templateImports.none.title')}>
          {t(`templateImports.none.${format}`)}
        </Notice>
        {losses.length > 0 && <LossesCard report={report} />}
      </>
    );
  }
  return (
    <>
      {losses.length > 0 ? (
        <LossesCard report={report} />
      ) : (
        <Notice tone="success">{t('templateImports.losses.none')}</Notice>
      )}
      <BesidePreview kind={kind} draft={draft}>
        {(format !== 'xlsform' || kind !== 'form') && (
          <Notice>{t('templateImports.checkGuesses')}</Notice>
        )}
        <TemplateContents draft={draft} />
      </BesidePreview>
    </>
  );
});

export function ImportPreview({
  source: { id, file, isText },
  onDone,
}: {
  source: Source;
  onDone: (templateId: string) => void;
}) {
  const { t } = useTranslation();
  const [options, setOptions] = useState<TemplateImportOptions>({ pasted: isText });
  const [typedTitle, setTypedTitle] = useState<string>();
  const change = (changes: TemplateImportOptions) => setOptions({ ...options, ...changes });
  const name = file.name || t('templateImports.paste.name');

  const preview = useQuery({
    queryKey: ['previewTemplateImport', id, options],
    async queryFn({ signal }) {
      const read = await call('previewTemplateImport', { body: file, query: options }, { signal });
      const title = read.draft.title || name.replace(/\.\w+$/, '').slice(0, limits.nameCharacters);
      return { ...read, draft: { ...read.draft, title } };
    },
    placeholderData: keepPreviousData,
    staleTime: 'static',
  });
  const { data, error } = preview;
  const create = useChange(
    ({ kind, draft }: TemplateImport) =>
      call('importTemplate', {
        body: { kind, draft: { ...draft, title: typedTitle ?? draft.title } },
      }),
    (template) => onDone(template.id),
  );

  // After a refusal there must still be a way to undo the choice that led to it.
  const hasFileOptions =
    data?.layout ||
    options.encoding ||
    options.sheet ||
    options.headerRow !== undefined ||
    codeOf(error) === 'wrong_encoding';
  return (
    <>
      {(data || hasFileOptions) && (
        <Card title={name} description={data && t(`templateImports.readAs.${data.format}`)}>
          {data && (
            <DraftOptions
              report={data}
              options={options}
              onChange={change}
              title={typedTitle ?? data.draft.title}
              onTitle={setTypedTitle}
            />
          )}
          {hasFileOptions && (
            <FileOptions options={options} layout={data?.layout} onChange={change} />
          )}
        </Card>
      )}
      {error && !isPassing(error) ? (
        <FailureNotice error={error} />
      ) : (
        <Loaded query={preview}>
          {(report) => (
            <>
              {report.layout && (
                <ColumnMatcher
                  columns={report.layout.columns}
                  offered={checklistUseSchema.options}
                  nameOf={(use) => t(`templateImports.use.${use}`)}
                  uses={options.columns}
                  onChange={(columns) => change({ columns, headerRow: report.layout?.headerRow })}
                />
              )}
              <Outcome report={report} />
              <PageFoot
                error={create.error}
                summary={t('templateImports.summary', {
                  count: report.draft.fields.length,
                  ...report.counts,
                })}
              >
                <Button
                  variant="primary"
                  busy={create.isPending || preview.isPlaceholderData}
                  disabled={report.draft.fields.length === 0}
                  onClick={() => create.mutate(report)}
                >
                  {t('templateImports.confirm')}
                </Button>
              </PageFoot>
            </>
          )}
        </Loaded>
      )}
    </>
  );
}
