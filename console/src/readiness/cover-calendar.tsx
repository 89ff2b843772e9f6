import { mdiAlertCircle, mdiCheckBold, mdiCircleSmall, mdiMinus } from '@mdi/js';
import {
  daysBetween,
  daysIn,
  gapsIn,
  mondayOf,
  weekOf,
  type Cover,
  type RegisterDay,
} from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { cn } from '../lib/cn';
import { capitalised, formatDay, formatDayAs, formatDays } from '../lib/format';
import { Icon } from '../ui/icon';
import { Pill, Pills } from '../ui/pill';
import { tones } from '../ui/tones';
import { readinessLooks } from './looks';

const looks: Record<Cover, { icon: string; paint: string }> = {
  checked: { icon: mdiCheckBold, paint: 'border-success bg-success text-primary-foreground' },
  covered: { icon: mdiCircleSmall, paint: tones.success },
  due: { icon: readinessLooks.due.icon, paint: tones.warning },
  uncovered: { icon: mdiAlertCircle, paint: tones.destructive },
  outOfUse: {
    icon: readinessLooks.doNotUse.icon,
    paint: 'border-muted-foreground bg-muted-foreground text-primary-foreground',
  },
  notNeeded: { icon: mdiMinus, paint: 'text-muted-foreground' },
};

function Month({ first, days }: { first: string; days: RegisterDay[] }) {
  const { t } = useTranslation();
  return (
    <div className="break-inside-avoid">
      <h3 className="mb-1 font-semibold">{capitalised(formatDayAs('month', first))}</h3>
      <div className="grid grid-cols-7 gap-1 text-center text-xs">
        {daysIn(weekOf(first)).map((day) => (
          <span key={day} aria-hidden className="text-muted-foreground">
            {formatDayAs('initial', day)}
          </span>
        ))}
        {Array.from({ length: daysBetween(mondayOf(first), first) }, (_, index) => (
          <span key={index} />
        ))}
        {days.map(({ day, cover }) => {
          const words = t('readiness.register.dayCover', {
            day: formatDay(day),
            cover: t(`terms.cover.${cover}`),
          });
          return (
            <span
              key={day}
              role="img"
              aria-label={words}
              title={words}
              className={cn(
                'flex flex-col items-center rounded-md border py-0.5 font-semibold tabular-nums',
                looks[cover].paint,
              )}
            >
              {Number(day.slice(-2))}
              <Icon icon={looks[cover].icon} className="size-3" />
            </span>
          );
        })}
      </div>
    </div>
  );
}

export function CoverCalendar({ days }: { days: RegisterDay[] }) {
  const { t } = useTranslation();
  const firsts = days.filter(({ day }, index) => index === 0 || day.endsWith('-01'));
  const shown = (Object.keys(looks) as Cover[]).filter((each) =>
    days.some(({ cover }) => cover === each),
  );
  const gaps = gapsIn(days);
  return (
    <div className="space-y-4 p-5 [print-color-adjust:exact]">
      <div className="grid grid-cols-[repeat(auto-fill,minmax(min(14.25em,100%),1fr))] gap-x-6 gap-y-4">
        {firsts.map(({ day: first }) => (
          <Month
            key={first}
            first={first}
            days={days.filter(({ day }) => day.startsWith(first.slice(0, 7)))}
          />
        ))}
      </div>
      <ul className="flex flex-wrap gap-x-5 gap-y-2 text-detail text-muted-foreground">
        {shown.map((cover) => (
          <li key={cover} className="flex items-center gap-1.5">
            <span className={cn('rounded-md border p-0.5', looks[cover].paint)}>
              <Icon icon={looks[cover].icon} className="size-3" />
            </span>
            {t(`terms.cover.${cover}`)}
          </li>
        ))}
      </ul>
      {gaps.length > 0 && (
        <div className="flex flex-wrap gap-3 border-t pt-4">
          <h3 className="font-semibold leading-6">{t('readiness.register.gaps')}</h3>
          <Pills>
            {gaps.map(({ from, to }) => (
              <Pill key={from} icon={looks.uncovered.icon} tone="destructive">
                {formatDays({ from, to })}
              </Pill>
            ))}
          </Pills>
        </div>
      )}
    </div>
  );
}
