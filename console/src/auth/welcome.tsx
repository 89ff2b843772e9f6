import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageMenu } from '../preferences/language-menu';
import { Mark } from '../ui/mark';
import { WindowTitle } from '../ui/page';

const BAY = 110;
const LIFT = 120;
const GROUND = 480;
const LIFTS_BY_BAY = [1, 2, 2, 3, 3];

const PLATFORMS = LIFTS_BY_BAY.flatMap((lifts, bay) =>
  Array.from({ length: lifts }, (_, lift) => ({
    place: `translate(${56 + bay * BAY} ${GROUND - (lift + 1) * LIFT})`,
    braced: (bay - lift) % 2 === 0,
  })),
);

/** A scaffold in elevation, with a toeboard on every lift. */
function Scaffold() {
  return (
    <svg
      aria-hidden
      viewBox={`0 0 580 ${GROUND}`}
      preserveAspectRatio="xMaxYMax meet"
      strokeLinecap="round"
      className="min-h-0 w-full flex-1"
    >
      <g className="stroke-paper opacity-40">
        {PLATFORMS.map(({ place, braced }) => (
          <g key={place} transform={place}>
            <path d={`M0-74V${LIFT}M${BAY}-74V${LIFT}`} strokeWidth={4} />
            <path d={`M-10-58h${BAY + 20}M-10-36h${BAY + 20}`} strokeWidth={2.5} />
            {braced && <path d={`M0 ${LIFT - 8}L${BAY} 0`} strokeWidth={1.5} />}
          </g>
        ))}
      </g>
      {PLATFORMS.map(({ place }) => (
        <rect
          key={place}
          transform={place}
          x={-10}
          y={-13}
          width={BAY + 20}
          height={14}
          rx={2.5}
          className="fill-accent"
        />
      ))}
    </svg>
  );
}

export function Welcome({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <main className="grid min-h-dvh grid-cols-1 desk:grid-cols-2">
      <WindowTitle title={title} />
      <div className="m-auto flex w-full max-w-md flex-col gap-5 p-5 tablet:p-8">
        <p className="mb-6 flex items-center gap-3 text-2xl font-bold tracking-tight text-primary">
          <Mark className="size-12" />
          {t('common.appName')}
        </p>
        <div>
          <h1 className="text-2xl font-bold tracking-tight">{title}</h1>
          <p className="mt-1 text-muted-foreground">{message}</p>
        </div>
        {children}
        <LanguageMenu />
      </div>
      <div className="sticky top-0 hidden h-dvh flex-col bg-primary text-paper dark:bg-primary-tint desk:flex">
        <div className="max-w-lg px-14 pt-24">
          <p className="text-4xl font-bold leading-tight tracking-tight">{t('auth.slogan')}</p>
          <p className="mt-4 text-base text-paper/80">{t('auth.sloganDetail')}</p>
        </div>
        <Scaffold />
      </div>
    </main>
  );
}
