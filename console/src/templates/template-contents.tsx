import { sectionsOf } from '@toeboard/domain';
import type { TemplateDraft } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/card';
import { FieldSummary } from './field-summary';
import { sourceOf } from './field-words';
import { Topic } from './topic';

/** All that a template says, for reading through. */
export function TemplateContents({ draft }: { draft: TemplateDraft }) {
  const { t } = useTranslation();
  return (
    <>
      {draft.content && (
        <Card title={t('builder.content')}>
          <Topic content={draft.content} />
        </Card>
      )}
      {sectionsOf(draft.fields).map(({ key, title, fields }) => (
        <Card flush key={key} title={title ?? t('templates.questions')}>
          <ol className="divide-y">
            {fields.map((field) => (
              <li key={field.key} className="px-5 py-2.5">
                <FieldSummary
                  field={field}
                  number={draft.fields.indexOf(field) + 1}
                  source={sourceOf(field, draft.fields)}
                />
                <div className="mt-1 sm:ml-12 space-y-1 text-detail empty:hidden">
                  {field.options && <p className="line-clamp-3">{field.options.join(' / ')}</p>}
                  {field.guidance && (
                    <p className="whitespace-pre-wrap border-l-2 pl-2 text-muted-foreground">
                      {field.guidance}
                    </p>
                  )}
                </div>
              </li>
            ))}
          </ol>
        </Card>
      ))}
    </>
  );
}
