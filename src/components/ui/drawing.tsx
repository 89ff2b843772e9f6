import Svg, { Circle, Path } from 'react-native-svg';
import { Ink } from './ink';

const box = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

const GROUND = 'M30 112h100M18 112h4M138 112h4';

/** White shapes, orange shapes and bare lines, all outlined in navy. */
const drawings = {
  site: {
    white: `${box(52, 36, 14, 76)}${box(32, 36, 12, 12)}`,
    orange: box(90, 74, 40, 11),
    lines: 'M30 36h100L59 17zM59 17v19M52 51l14 15-14 15 14 15-14 16M110 36v26l-12 12M110 62l12 12',
  },
  clipboard: {
    white: 'M66 28H52a4 4 0 0 0-4 4v80h64V32a4 4 0 0 0-4-4H94v7H66z',
    orange: box(66, 21, 28, 14),
    lines: 'M59 54l4 4 7-8M79 55h22M59 74l4 4 7-8M79 75h22M60 95h9M79 95h14',
  },
  folder: {
    white: 'M36 112l8-50h84l-8 50zM56 62V26h38l14 14v22z',
    orange: 'M56 44H32l4 68 8-50h12z',
    lines: 'M94 26v14h14M66 40h16M66 51h28M70 86h24',
  },
  search: {
    white: 'M44 56a28 28 0 1 0 56 0a28 28 0 1 0-56 0z',
    orange: 'M95 87l8-8 22 22-8 8z',
    lines: 'M92 76l7 7M56 56a16 16 0 0 1 16-16',
  },
  cone: {
    white: `M68 48h24l6 22H62z${box(44, 102, 72, 10)}`,
    orange: 'M75 22h10l7 26H68zM62 70h36l9 32H53z',
    lines: 'M108 36l8-7M114 50l10-2M52 36l-8-7M46 50l-10-2',
  },
  barrier: {
    white: box(32, 46, 96, 26),
    orange:
      'M52 46h16L54 72H38zM82 46h16L84 72H68zM112 46h16l-14 26H98zM43 31a7 7 0 1 0 14 0a7 7 0 1 0-14 0z',
    lines: 'M50 38v8M50 72v40M110 72v40M50 92h60',
  },
  mail: {
    white: box(38, 44, 84, 56),
    orange: 'M38 44h84L80 78z',
    lines: 'M38 100l30-31M122 100L92 69M80 20v12M60 25l4 8M100 25l-4 8',
  },
};

export type DrawingName = keyof typeof drawings;

export function Drawing({ name }: { name: DrawingName }) {
  const { white, orange, lines } = drawings[name];
  return (
    <Svg aria-hidden width={160} height={128} viewBox="0 0 160 128">
      <Ink className="text-primary-tint">
        <Circle cx={80} cy={64} r={62} fill="currentColor" />
      </Ink>
      <Ink className="text-background">
        <Path d={white} fill="currentColor" />
      </Ink>
      <Ink className="text-accent">
        <Path d={orange} fill="currentColor" />
      </Ink>
      <Ink className="text-primary">
        <Path
          d={white + orange + lines + GROUND}
          fill="none"
          stroke="currentColor"
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Ink>
    </Svg>
  );
}
