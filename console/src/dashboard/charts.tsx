import { Link } from 'react-router';
import { cn } from '../lib/cn';
import { Scroller } from '../ui/scroller';

/** One bar. It is a link, so the keyboard and a screen reader reach every figure. */
interface Datum {
  count: number;
  /** The count as it is printed. */
  figure: string;
  /** All that the bar says, as its link's name. */
  name: string;
  /** Also the bar's key, so that it keeps the focus when fresh figures arrive. */
  to: string;
}

interface ColumnChartProps {
  title: string;
  /** `fill` is a background class. */
  series: { label: string; fill: string }[];
  /** Each has a bar for each series. */
  groups: { label: string; bars: Datum[] }[];
  height: number;
  /** Where it must scroll, it opens on its last groups. */
  fromEnd?: boolean;
}

const percent = (share: number) => `${share * 100}%`;

export function ColumnChart({ title, series, groups, height, fromEnd }: ColumnChartProps) {
  const most = Math.max(2, ...groups.flatMap(({ bars }) => bars.map(({ count }) => count)));
  return (
    <>
      <Scroller label={title} className={cn('flex pt-1', fromEnd && 'flex-row-reverse')}>
        <div className="flex grow">
          {groups.map(({ label, bars }) => (
            <div key={label} className="flex-1">
              <div className="flex border-b px-1" style={{ height }}>
                {bars.map(({ count, figure, name, to }, index) => (
                  <div key={to} className="min-w-control flex-1">
                    {count > 0 && (
                      <Link
                        to={to}
                        aria-label={name}
                        title={name}
                        className="flex h-full items-end rounded-md !-outline-offset-2 px-1 pt-6 hover:bg-primary-tint"
                      >
                        <span
                          className={cn('relative min-h-0.5 grow rounded-t', series[index]?.fill)}
                          style={{ height: percent(count / most) }}
                        >
                          <span className="absolute inset-x-0 bottom-full flex justify-center pb-1 text-xs font-semibold">
                            {figure}
                          </span>
                        </span>
                      </Link>
                    )}
                  </div>
                ))}
              </div>
              <p className="px-1 pt-1.5 text-center text-xs text-muted-foreground">{label}</p>
            </div>
          ))}
        </div>
      </Scroller>
      <ul className="!mt-2 flex flex-wrap justify-center gap-x-5 gap-y-1 text-xs text-muted-foreground">
        {series.map(({ label, fill }) => (
          <li key={label} className="flex items-center gap-1.5">
            <span className={cn('size-3 rounded-sm', fill)} />
            {label}
          </li>
        ))}
      </ul>
    </>
  );
}

interface RowDatum extends Datum {
  label: string;
  detail?: string;
  /** How much of its track the bar fills, from 0 to 1. */
  share: number;
}

/** For labels that are too long for an axis: each sits above its bar. */
export function RowChart({ rows, fill }: { rows: RowDatum[]; fill: string }) {
  return (
    <div className="-mx-2">
      {rows.map(({ to, name, label, detail, figure, share }) => (
        <Link
          key={to}
          to={to}
          aria-label={name}
          className="block min-h-12 space-y-1.5 rounded-md p-2 hover:bg-primary-tint"
        >
          <div className="flex justify-between gap-4">
            <div className="min-w-0 break-words">
              <p className="font-medium">{label}</p>
              <p className="text-xs text-muted-foreground">{detail}</p>
            </div>
            <p className="shrink-0 font-semibold tabular-nums">{figure}</p>
          </div>
          <div className="rounded-full bg-muted">
            <div
              className={cn('h-2 min-w-2 rounded-full', fill)}
              style={{ width: percent(share) }}
            />
          </div>
        </Link>
      ))}
    </div>
  );
}
