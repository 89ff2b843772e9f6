import { mdiAlertOutline, mdiCloudOffOutline, mdiHelp, mdiRefresh } from '@mdi/js';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { codeOf, wordsForError } from '../api/failure';
import { Button, ButtonLink } from './button';
import { EmptyState } from './empty-state';
import { Notice } from './notice';

export function Skeleton() {
  const { t } = useTranslation();
  return (
    <div
      role="progressbar"
      aria-label={t('common.loading')}
      className="divide-y rounded-2xl border [section_&]:border-0"
    >
      {['w-56', 'w-40', 'w-64', 'w-48', 'w-52'].map((width) => (
        <div key={width} className="flex items-center gap-3 px-5 py-3 motion-safe:animate-pulse">
          <div className="size-9 shrink-0 rounded-lg bg-muted" />
          <div className="min-w-0 flex-1 space-y-2">
            <div className={`h-3 max-w-full rounded bg-border ${width}`} />
            <div className="h-2.5 w-28 rounded bg-muted" />
          </div>
          <div className="h-5 w-20 rounded-full bg-muted" />
        </div>
      ))}
    </div>
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A query's loading, offline and error states. A failed refresh leaves what is shown in place. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  const { t } = useTranslation();
  const { data, error, isPaused, isPlaceholderData, isFetching, refetch } = query;
  const retry = (
    <Button icon={mdiRefresh} busy={isFetching} onClick={() => void refetch()}>
      {t('common.tryAgain')}
    </Button>
  );

  if (data !== undefined && !(isPaused && isPlaceholderData)) {
    return (
      <>
        {error && (
          <Notice tone="warning" title={t('common.outOfDate')} action={retry}>
            {wordsForError(error)}
          </Notice>
        )}
        {children(data)}
      </>
    );
  }
  if (isPaused)
    return (
      <EmptyState
        icon={mdiCloudOffOutline}
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  if (!error) return <Skeleton />;
  if (codeOf(error) === 'not_found') return <NotFound />;
  return (
    <div role="alert">
      <EmptyState
        icon={mdiAlertOutline}
        title={t('common.notLoaded')}
        message={wordsForError(error)}
      >
        {retry}
      </EmptyState>
    </div>
  );
}

export function NotFound() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={mdiHelp}
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
    >
      <ButtonLink to="/">{t('common.goHome')}</ButtonLink>
    </EmptyState>
  );
}
