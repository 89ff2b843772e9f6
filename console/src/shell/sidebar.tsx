import {
  mdiEmailOutline,
  mdiFlagOutline,
  mdiLogout,
  mdiTuneVariant,
  mdiUnfoldMoreHorizontal,
} from '@mdi/js';
import { audienceRefusal } from '@toeboard/domain/admin';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, useMatch, useNavigate } from 'react-router';
import { askToSignOut } from '../auth/sign-out';
import { useSession } from '../auth/use-session';
import { useFirstSteps } from '../first-steps/use-first-steps';
import { cn } from '../lib/cn';
import { Avatar } from '../ui/avatar';
import { Icon } from '../ui/icon';
import { Mark } from '../ui/mark';
import { Menu } from '../ui/menu';
import { sectionGroups, sectionIcons } from './sections';

/** Navy in both themes, with a focus ring that shows on it. */
export const navyStyle =
  'border-accent bg-primary text-paper dark:bg-primary-tint print:hidden [&_:focus-visible]:-outline-offset-2 [&_:focus-visible]:outline-paper';

function SectionLink({ to, icon, label }: { to: string; icon: string; label: string }) {
  const link = useRef<HTMLAnchorElement>(null);
  const current = useMatch(`${to}/*`) !== null;
  useEffect(() => {
    if (current) link.current?.scrollIntoView({ block: 'nearest' });
  }, [current]);
  return (
    <NavLink
      ref={link}
      to={to}
      className="group flex min-h-control items-center gap-3 rounded-lg px-3 py-1 font-medium text-paper/80 hover:bg-paper/10 aria-[current]:bg-paper/15 aria-[current]:text-paper"
    >
      <Icon icon={icon} className="group-aria-[current]:text-accent" />
      {label}
    </NavLink>
  );
}

export function Sections() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { left } = useFirstSteps();
  return (
    <nav
      aria-label={t('shell.sections')}
      className="flex-1 scroll-py-8 space-y-3 overflow-y-auto px-3 py-2 [scrollbar-color:theme(colors.paper/40%)_transparent] [scrollbar-width:thin]"
    >
      {left > 0 && (
        <SectionLink to="/first-steps" icon={mdiFlagOutline} label={t('firstSteps.title')} />
      )}
      {sectionGroups
        .filter(({ who }) => !audienceRefusal(user, who))
        .map(({ name, sections }) => (
          <div key={name}>
            <p className="px-3 pb-1 text-xs font-semibold text-paper/60">
              {t(`shell.group.${name}`)}
            </p>
            {sections.map((section) => (
              <SectionLink
                key={section}
                to={`/${section}`}
                icon={sectionIcons[section]}
                label={t(`${section}.title`)}
              />
            ))}
          </div>
        ))}
    </nav>
  );
}

export function Brand() {
  const { t } = useTranslation();
  const { orgName } = useSession().user;
  return (
    <div className="flex min-w-0 items-center gap-1.5 p-3">
      <Mark className="size-11" />
      <div className="min-w-0">
        <p className="text-lg font-bold leading-5 tracking-tight">{t('common.appName')}</p>
        <p title={orgName} className="line-clamp-2 text-xs text-paper/70">
          {orgName}
        </p>
      </div>
    </div>
  );
}

export function AccountMenu({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <Menu
      trigger={children}
      items={[
        {
          label: t('preferences.title'),
          icon: mdiTuneVariant,
          run: () => void navigate('/preferences'),
        },
        { label: t('mail.title'), icon: mdiEmailOutline, run: () => void navigate('/mail') },
        { label: t('auth.signOut'), icon: mdiLogout, run: askToSignOut },
      ]}
    />
  );
}

export function Sidebar() {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <header
      className={cn(
        navyStyle,
        'sticky top-0 hidden h-dvh w-[calc(5.25rem+10em)] shrink-0 flex-col border-b-[6px] desk:flex print:!hidden',
      )}
    >
      <Brand />
      <Sections />
      <AccountMenu>
        <button className="flex items-center gap-3 border-t border-paper/15 px-4 py-2.5 text-left hover:bg-paper/10">
          <Avatar name={user.name} />
          <span className="min-w-0 flex-1">
            <span className="line-clamp-2 font-semibold">{user.name}</span>
            <span className="block text-xs text-paper/70">
              {t(`terms.role.${user.admin ? 'admin' : user.role}`)}
            </span>
          </span>
          <Icon icon={mdiUnfoldMoreHorizontal} className="text-paper/70" />
        </button>
      </AccountMenu>
    </header>
  );
}
