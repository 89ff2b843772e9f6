import {
  memo,
  startTransition,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Dimensions, View } from 'react-native';
import { cn } from '~/lib/cn';
import { ScrollOffset } from '../ui/scroll-offset';
import { ListSkeleton } from '../ui/skeleton';

const BATCH_SIZE = 10;
const BATCHES_AT_A_TIME = 5;
const SCREENS_AHEAD = 4;
// Without these, a browser lays out and paints every batch again at each keystroke.
const BROWSER_PAGE = 'web:block';
const BROWSER_BATCH = 'web:-mx-1 web:px-1 web:will-change-transform web:contain-content';

interface BatchesProps<Item> {
  items: readonly Item[];
  /** Gives each element its key. While it stays the same function, no batch renders twice. */
  render: (item: Item, index: number) => ReactNode;
  className?: string;
  /** Mounts every item without waiting for the user to come near it. */
  whole?: boolean;
  /** What follows the last item, once that is there. */
  children?: ReactNode;
}

function Items<Item>({ items, render, from }: BatchesProps<Item> & { from: number }) {
  return (
    <View className={BROWSER_BATCH}>
      {items.slice(from, from + BATCH_SIZE).map((item, index) => render(item, from + index))}
    </View>
  );
}

const Batch = memo(Items) as typeof Items;

/** Shows the start of a long page at once. The rest mounts between touches, as the user nears it. */
export function Batches<Item>({ className, whole, children, ...batch }: BatchesProps<Item>) {
  const offset = use(ScrollOffset);
  const frontier = useRef<View>(null);
  const [mounted, setMounted] = useState(1);
  const [neared, setNeared] = useState(BATCHES_AT_A_TIME);
  const total = Math.ceil(batch.items.length / BATCH_SIZE);
  const mounting = mounted < (whole || !offset ? total : Math.min(neared, total));

  useEffect(() => {
    if (mounting) startTransition(() => setMounted(mounted + 1));
  }, [mounting, mounted]);

  const lookAhead = useCallback(() => {
    frontier.current?.measureInWindow((_left, top) => {
      if (top < SCREENS_AHEAD * Dimensions.get('window').height)
        setNeared(mounted + BATCHES_AT_A_TIME);
    });
  }, [mounted]);
  useEffect(() => offset?.subscribe(lookAhead), [offset, lookAhead]);

  const rest = mounting ? (
    <ListSkeleton rows={2} />
  ) : (
    <View ref={frontier} collapsable={false} className="h-40" onLayout={lookAhead} />
  );
  return (
    <>
      {/* Questions that become hidden bring the end nearer without any scrolling. */}
      <View className={cn(BROWSER_PAGE, className)} onLayout={lookAhead}>
        {Array.from({ length: Math.min(mounted, total) }, (_, index) => (
          <Batch key={index} from={index * BATCH_SIZE} {...batch} />
        ))}
      </View>
      {mounted < total ? rest : children}
    </>
  );
}
