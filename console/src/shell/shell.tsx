import { mdiCloudOffOutline } from '@mdi/js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration, useLocation, useNavigation } from 'react-router';
import { DownloadsTray } from '../exports/downloads-tray';
import { useOnline } from '../lib/use-online';
import { Button } from '../ui/button';
import { DialogHost } from '../ui/dialog-host';
import { Icon } from '../ui/icon';
import { Skeleton } from '../ui/loaded';
import { LeaveGuard } from './leave-guard';
import { Sidebar } from './sidebar';
import { TopBar } from './top-bar';
import { usePageFocus } from './use-page-focus';

export function Shell() {
  const { t } = useTranslation();
  const { pathname } = useLocation();
  const awaited = useNavigation().location?.pathname ?? pathname;
  const online = useOnline();
  const main = useRef<HTMLElement>(null);
  usePageFocus(main);

  return (
    <div className="flex min-h-dvh print:block print:min-h-0">
      <Button
        className="fixed left-3 top-3 z-50 -translate-y-40 focus:translate-y-0 print:hidden"
        onClick={() => main.current?.focus({ preventScroll: true })}
      >
        {t('shell.skip')}
      </Button>
      <Sidebar />
      <div className="min-w-0 flex-1">
        <TopBar />
        <div aria-live="polite" className="top-0 z-20 tall:sticky print:hidden">
          {!online && (
            <p className="flex items-center justify-center gap-2 border-b border-accent/40 bg-accent-tint p-2.5 font-medium text-accent-strong">
              <Icon icon={mdiCloudOffOutline} />
              {t('shell.offline')}
            </p>
          )}
        </div>
        <main
          ref={main}
          tabIndex={-1}
          className="mx-auto max-w-[92em] px-3 pb-20 pt-5 !outline-none [container-type:inline-size] tablet:px-8 tablet:pt-7 print:!p-0"
        >
          {awaited === pathname ? <Outlet key={pathname} /> : <Skeleton />}
        </main>
      </div>
      <DownloadsTray />
      <DialogHost />
      <LeaveGuard />
      <ScrollRestoration />
    </div>
  );
}
