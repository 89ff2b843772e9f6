import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Bar, BarChart, Rectangle, XAxis, YAxis, type BarShapeProps } from 'recharts';

/** One bar. It is a link, so the keyboard and a screen reader reach every figure. */
interface Datum {
  count: number;
  /** The count as it is printed. */
  figure: string;
  /** All that the bar says, as its link's name. */
  name: string;
  to: string;
}

/** The whole lane takes the click, however short the bar is. */
function Lane({ datum, bar, children }: { datum: Datum; bar: BarShapeProps; children: ReactNode }) {
  const { x, y, width, height } = bar.background ?? bar;
  return (
    <Link to={datum.to} aria-label={datum.name} className="group">
      <title>{datum.name}</title>
      <rect
        x={x ?? 0}
        y={y ?? 0}
        width={width}
        height={height}
        rx={6}
        className="fill-transparent group-hover:fill-primary-tint"
      />
      {children}
    </Link>
  );
}

interface Series {
  label: string;
  /** A class that sets `fill`. */
  fill: string;
}

interface Group {
  label: string;
  /** One for each series. */
  bars: Datum[];
}

// Leaves room above the tallest bar for its figure.
const withHeadroom = (most: number) => Math.max(most, 2) * 1.18;

function Column({ datum, fill, bar }: { datum?: Datum; fill: string; bar: BarShapeProps }) {
  const { x, y, width, height } = bar;
  if (!datum?.count) return null;
  return (
    <Lane datum={datum} bar={bar}>
      <Rectangle
        x={x + 2}
        y={y}
        width={width - 4}
        height={height}
        radius={[5, 5, 0, 0]}
        className={fill}
      />
      <text
        x={x + width / 2}
        y={y - 6}
        textAnchor="middle"
        className="fill-foreground text-xs font-semibold"
      >
        {datum.figure}
      </text>
    </Lane>
  );
}

// No lane may be narrower than a pointer's target.
const LEAST_LANE_PX = 32;

interface ColumnChartProps {
  series: Series[];
  groups: Group[];
  height: number;
}

export function ColumnChart({ series, groups, height }: ColumnChartProps) {
  return (
    <>
      <div className="overflow-x-auto">
        <BarChart
          responsive
          accessibilityLayer={false}
          data={groups}
          barGap={0}
          barCategoryGap="10%"
          style={{ height, minWidth: groups.length * series.length * LEAST_LANE_PX }}
        >
          <XAxis
            dataKey="label"
            interval={0}
            tickLine={false}
            stroke="hsl(var(--border))"
            tick={{ fill: 'hsl(var(--muted-foreground))', fontSize: 13 }}
          />
          <YAxis hide domain={[0, withHeadroom]} />
          {series.map(({ label, fill }, index) => (
            <Bar
              key={label}
              isAnimationActive={false}
              dataKey={`bars.${index}.count`}
              shape={(bar: BarShapeProps) => (
                <Column bar={bar} fill={fill} datum={(bar.payload as Group).bars[index]} />
              )}
            />
          ))}
        </BarChart>
      </div>
      <ul className="!mt-1 flex flex-wrap justify-center gap-x-5 gap-y-1 text-[13px] text-muted-foreground">
        {series.map(({ label, fill }) => (
          <li key={label} className="flex items-center gap-1.5">
            <svg aria-hidden className="size-3">
              <rect width={12} height={12} rx={3} className={fill} />
            </svg>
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

const TRACK_PX = 8;

function LabelledRow({ fill, bar }: { fill: string; bar: BarShapeProps }) {
  const datum = bar.payload as RowDatum;
  const { x, y, width, height } = bar;
  const track = { x, y: y + height - TRACK_PX - 6, height: TRACK_PX, rx: TRACK_PX / 2 };
  const fullWidth = bar.background?.width ?? width;
  return (
    <Lane datum={datum} bar={bar}>
      <foreignObject x={x} y={y + 4} width={fullWidth} height={height - TRACK_PX - 12}>
        <div className="flex justify-between gap-4">
          <div className="min-w-0">
            <p className="truncate font-medium">{datum.label}</p>
            <p className="truncate text-[13px] leading-4 text-muted-foreground">{datum.detail}</p>
          </div>
          <p className="shrink-0 font-semibold tabular-nums">{datum.figure}</p>
        </div>
      </foreignObject>
      <rect {...track} width={fullWidth} className="fill-muted" />
      <rect {...track} width={Math.max(width, TRACK_PX)} className={fill} />
    </Lane>
  );
}

/** For labels that are too long for an axis: each sits above its bar. */
export function RowChart({ rows, fill }: { rows: RowDatum[]; fill: string }) {
  const rowHeight = rows.some(({ detail }) => detail) ? 62 : 44;
  return (
    <BarChart
      responsive
      accessibilityLayer={false}
      layout="vertical"
      data={rows}
      barCategoryGap={0}
      style={{ height: rows.length * rowHeight + 10 }}
    >
      <XAxis hide type="number" domain={[0, 1]} />
      <YAxis hide type="category" dataKey="to" />
      <Bar
        isAnimationActive={false}
        dataKey="share"
        shape={(bar: BarShapeProps) => <LabelledRow bar={bar} fill={fill} />}
      />
    </BarChart>
  );
}
