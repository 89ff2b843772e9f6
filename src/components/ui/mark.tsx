import Svg, { Path, Rect } from 'react-native-svg';
import { Ink } from './ink';

/** One scaffold bay, with the toeboard across its foot. */
export function Mark({ size = 64 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Ink className="text-brand">
        <Rect width={96} height={96} rx={22} fill="currentColor" />
      </Ink>
      <Ink className="text-paper">
        <Path
          d="M30 21v54M66 21v54M21 31h54M21 46h54"
          stroke="currentColor"
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Ink>
      <Ink className="text-accent">
        <Rect x={18} y={58} width={60} height={13} rx={2.5} fill="currentColor" />
      </Ink>
    </Svg>
  );
}
