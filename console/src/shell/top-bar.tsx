import { mdiClose, mdiMenu } from '@mdi/js';
import { Dialog } from 'radix-ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';
import { useSession } from '../auth/use-session';
import { cn } from '../lib/cn';
import { Avatar } from '../ui/avatar';
import { IconButton } from '../ui/button';
import { AccountMenu, Brand, navyStyle, Sections } from './sidebar';

function SectionsDrawer() {
  const { t } = useTranslation();
  const location = useLocation();
  // Following any link closes it.
  const [openedAt, setOpenedAt] = useState<typeof location>();
  return (
    <Dialog.Root
      open={openedAt === location}
      onOpenChange={(open) => setOpenedAt(open ? location : undefined)}
    >
      <Dialog.Trigger asChild>
        <IconButton icon={mdiMenu} label={t('shell.menu')} className="text-paper [&>svg]:size-7" />
      </Dialog.Trigger>
      <Dialog.Portal>
        <div data-backdrop className="pointer-events-auto fixed inset-0 z-30 bg-scrim/60">
          <Dialog.Content
            aria-modal
            aria-describedby={undefined}
            className={cn(
              navyStyle,
              'flex h-full w-80 max-w-[90%] flex-col border-b-[6px] outline-none',
            )}
          >
            <Dialog.Title className="sr-only">{t('shell.menu')}</Dialog.Title>
            <div className="flex items-center justify-between pr-2">
              <Brand />
              <Dialog.Close asChild>
                <IconButton icon={mdiClose} label={t('common.close')} className="text-paper" />
              </Dialog.Close>
            </div>
            <Sections />
          </Dialog.Content>
        </div>
      </Dialog.Portal>
    </Dialog.Root>
  );
}

/** Stands in for the sidebar in a narrow window. */
export function TopBar() {
  const { t } = useTranslation();
  const { name } = useSession().user;
  return (
    <header className={cn(navyStyle, 'flex items-center gap-1 border-b-4 px-1.5 py-1 desk:hidden')}>
      <SectionsDrawer />
      <p className="flex-1 text-lg font-bold tracking-tight">{t('common.appName')}</p>
      <AccountMenu>
        <button
          aria-label={name}
          className="grid size-control place-items-center rounded-lg hover:bg-paper/10"
        >
          <Avatar name={name} />
        </button>
      </AccountMenu>
    </header>
  );
}
