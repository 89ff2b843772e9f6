import { startTransition, use, useCallback, useEffect, useRef, useState } from 'react';
import { Dimensions, type View } from 'react-native';
import { ScrollOffset } from '../ui/scroll-offset';

// A page of no more batches than this stays mounted whole.
const SHORT_PAGE = 5;
const SCREENS_BEHIND = 2;
const SCREENS_AHEAD = 4;

/**
 * Which of a page's batches are mounted. They mount one by one, as far as the user's scrolling or
 * `needed` asks. Those left far behind keep only their heights, so that nothing on screen moves.
 */
export function useBatchWindow(total: number, needed: number) {
  const offset = use(ScrollOffset);
  const isLong = offset !== null && total > SHORT_PAGE;
  const page = useRef<View>(null);
  const measured = useRef({ heights: [] as number[], passed: 0, reached: 0 });
  const [span, setSpan] = useState({ behind: [] as number[], mounted: 1, wanted: 1 });
  const { behind, mounted, wanted } = span;
  const mounting = mounted < (isLong ? Math.min(total, Math.max(wanted, needed)) : total);

  useEffect(() => {
    if (mounting) startTransition(() => setSpan((now) => ({ ...now, mounted: now.mounted + 1 })));
  }, [mounting, span]);

  const follow = useCallback(() => {
    if (!isLong) return;
    page.current?.measureInWindow((_left, top, width) => {
      const { heights, ...before } = measured.current;
      const window = Dimensions.get('window');
      // The longer side, so that turning the phone to sign does not unmount the pad's question.
      const screenLength = Math.max(window.width, window.height);
      let bottom = top;
      const bottoms = heights.map((height) => (bottom += height) / screenLength);
      const passed = bottoms.filter((screens) => screens < -SCREENS_BEHIND).length;
      const reached = bottoms.filter((screens) => screens < SCREENS_AHEAD).length;
      if (!width || (passed === before.passed && reached === before.reached)) return;
      measured.current = { heights, passed, reached };
      startTransition(() =>
        setSpan((now) => ({
          behind: heights.slice(0, passed),
          wanted: reached + 1,
          // After a leap back up, all that lies between must not mount at one stroke.
          mounted: passed < now.behind.length ? Math.min(now.mounted, reached + 1) : now.mounted,
        })),
      );
    });
  }, [isLong]);
  useEffect(() => offset?.subscribe(follow), [offset, follow]);

  const noteHeight = useCallback(
    (batch: number, height: number) => {
      measured.current.heights[batch] = height;
      follow();
    },
    [follow],
  );

  return {
    page,
    noteHeight,
    mounting,
    mounted: Math.min(mounted, total),
    behind: isLong ? behind : [],
  };
}
