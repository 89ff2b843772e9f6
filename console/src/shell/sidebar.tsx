import { mdiEmailOutline, mdiFlagOutline, mdiLogout, mdiUnfoldMoreHorizontal } from '@mdi/js';
import { audienceRefusal } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { NavLink, useNavigate } from 'react-router';
import { askToSignOut } from '../auth/sign-out';
import { useSession } from '../auth/use-session';
import { useFirstSteps } from '../first-steps/use-first-steps';
import { Avatar } from '../ui/avatar';
import { Icon } from '../ui/icon';
import { Mark } from '../ui/mark';
import { Menu } from '../ui/menu';
import { sectionGroups, sectionIcons } from './sections';

function SectionLink({ to, icon, label }: { to: string; icon: string; label: string }) {
  return (
    <NavLink
      to={to}
      className="group flex min-h-control items-center rounded-lg font-medium text-primary-foreground/80 hover:bg-primary-foreground/10 aria-[current]:bg-primary-foreground/15 aria-[current]:text-primary-foreground max-xl:flex-col max-xl:justify-center max-xl:py-1.5 max-xl:text-center max-xl:text-xs xl:gap-3 xl:px-3 [@media(pointer:fine)_and_(max-height:900px)]:min-h-8"
    >
      <Icon icon={icon} className="group-aria-[current]:text-accent" />
      {label}
    </NavLink>
  );
}

function Account() {
  const { t } = useTranslation();
  const { user } = useSession();
  const navigate = useNavigate();
  return (
    <Menu
      items={[
        { label: t('mail.title'), icon: mdiEmailOutline, run: () => void navigate('/mail') },
        { label: t('auth.signOut'), icon: mdiLogout, run: askToSignOut },
      ]}
      trigger={
        <button className="relative m-2 flex items-center justify-center gap-3 rounded-lg p-2 text-left hover:bg-primary-foreground/10">
          <Avatar name={user.name} />
          <span className="min-w-0 flex-1 max-xl:sr-only">
            <span className="block truncate font-semibold">{user.name}</span>
            <span className="block text-xs text-primary-foreground/70">
              {t(`common.role.${user.admin ? 'admin' : user.role}`)}
            </span>
          </span>
          <Icon
            icon={mdiUnfoldMoreHorizontal}
            className="text-primary-foreground/70 max-xl:hidden"
          />
        </button>
      }
    />
  );
}

export function Sidebar() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { left } = useFirstSteps();
  return (
    <header className="sticky top-0 flex h-dvh w-24 shrink-0 flex-col border-b-[6px] border-accent bg-primary text-primary-foreground xl:w-56 print:hidden [&_:focus-visible]:-outline-offset-2 [&_:focus-visible]:outline-primary-foreground">
      <div className="flex items-center justify-center gap-1.5 px-3 pb-3 pt-5">
        <Mark className="size-11" />
        <div className="min-w-0 flex-1 max-xl:sr-only">
          <p className="text-lg font-bold leading-5 tracking-tight">{t('common.appName')}</p>
          <p title={user.orgName} className="truncate text-xs text-primary-foreground/70">
            {user.orgName}
          </p>
        </div>
      </div>
      <nav
        aria-label={t('shell.sections')}
        className="relative flex-1 overflow-y-auto px-1.5 xl:px-3"
      >
        {left > 0 && (
          <SectionLink to="/first-steps" icon={mdiFlagOutline} label={t('firstSteps.title')} />
        )}
        {sectionGroups
          .filter(({ who }) => !audienceRefusal(user, who))
          .map(({ name, sections }) => (
            <div key={name} className="mt-2 xl:mt-4">
              <p className="px-3 pb-1 text-xs font-semibold text-primary-foreground/60 max-xl:sr-only">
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
      <Account />
    </header>
  );
}
