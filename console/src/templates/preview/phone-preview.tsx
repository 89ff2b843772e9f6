import { mdiChevronLeft } from '@mdi/js';
import type { TemplateKind } from '@toeboard/domain';
import type { TemplateDraft } from '@toeboard/domain/admin';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../ui/icon';
import { Topic } from '../topic';
import { PreviewForm } from './preview-form';

interface PreviewProps {
  kind: TemplateKind;
  draft: TemplateDraft;
  /** The key of the question to keep in view. */
  selected?: string | null;
}

function PhonePreview({ kind, draft: { title, content, fields }, selected }: PreviewProps) {
  const { t } = useTranslation();
  const screen = useRef<HTMLDivElement>(null);
  const place = fields.findIndex(({ key }) => key === selected);
  useEffect(() => {
    const field = screen.current?.querySelector<HTMLElement>('[data-selected=true]');
    if (field) screen.current?.scrollTo({ top: field.offsetTop - screen.current.clientHeight / 4 });
  }, [selected, place]);

  return (
    <aside
      aria-label={t('builder.preview.title')}
      className="mx-auto w-[23em] max-w-full lg:sticky lg:top-5"
    >
      <div className="flex h-[clamp(30em,100dvh-12rem,48em)] flex-col overflow-hidden rounded-[2.5rem] border-8 border-ink dark:border-input bg-background">
        <div className="flex items-center gap-2 border-b py-3 pl-3 pr-3 sm:pr-14">
          <IconBadge icon={mdiChevronLeft} tone="neutral" className="rounded-full text-primary" />
          <div className="min-w-0 flex-1 text-center">
            <p className="line-clamp-2 text-base font-semibold text-primary">
              {title.trim() || t('templates.untitled')}
            </p>
            <p className="text-xs text-muted-foreground">{t(`terms.kind.${kind}`)}</p>
          </div>
        </div>
        <div
          ref={screen}
          tabIndex={0}
          className="relative flex-1 overflow-y-auto overscroll-contain py-1 !-outline-offset-2 [scrollbar-width:thin]"
        >
          {content && <Topic content={content} className="px-4 py-3 text-lg" />}
          <PreviewForm fields={fields} selected={selected} />
          {kind === 'briefing' && (
            <p className="m-4 rounded-xl bg-muted p-3 text-center text-muted-foreground">
              {t('builder.preview.attendees')}
            </p>
          )}
          {kind !== 'briefing' && fields.length === 0 && (
            <p className="px-8 py-24 text-center text-muted-foreground">
              {t('builder.preview.empty')}
            </p>
          )}
        </div>
        <div
          aria-hidden
          className="flex flex-wrap gap-2 border-t p-3 pb-4 text-center font-semibold *:grow *:px-3"
        >
          <span className="rounded-xl bg-muted py-3 text-primary">
            {t('builder.preview.saveDraft')}
          </span>
          <span className="rounded-xl bg-primary py-3 text-primary-foreground">
            {t('builder.preview.submit')}
          </span>
        </div>
      </div>
      <p className="mt-2 text-center text-detail text-muted-foreground">
        {t('builder.preview.hint')}
      </p>
    </aside>
  );
}

export function BesidePreview({ children, ...preview }: PreviewProps & { children: ReactNode }) {
  return (
    <div className="grid grid-cols-1 items-start gap-6 lg:grid-cols-[minmax(0,1fr)_auto]">
      <div className="space-y-5">{children}</div>
      <PhonePreview {...preview} />
    </div>
  );
}
