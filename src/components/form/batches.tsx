import { memo, startTransition, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '~/lib/cn';
import { ListSkeleton } from '../ui/skeleton';

const BATCH_SIZE = 10;
// Without these, a browser lays out and paints every batch again at each keystroke.
const BROWSER_PAGE = 'web:block';
const BROWSER_BATCH = 'web:-mx-1 web:px-1 web:will-change-transform web:contain-content';

interface BatchesProps<Item> {
  items: readonly Item[];
  /** Gives each element its key. While it stays the same function, no batch renders twice. */
  render: (item: Item, index: number) => ReactNode;
  className?: string;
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

/** Shows the start of a long page at once, and mounts the rest between the user's touches. */
export function Batches<Item>({ className, children, ...batch }: BatchesProps<Item>) {
  const total = Math.ceil(batch.items.length / BATCH_SIZE);
  const [mounted, setMounted] = useState(1);

  useEffect(() => {
    if (mounted < total) startTransition(() => setMounted(mounted + 1));
  }, [mounted, total]);

  return (
    <>
      <View className={cn(BROWSER_PAGE, className)}>
        {Array.from({ length: Math.min(mounted, total) }, (_, index) => (
          <Batch key={index} from={index * BATCH_SIZE} {...batch} />
        ))}
      </View>
      {mounted < total ? <ListSkeleton rows={2} /> : children}
    </>
  );
}
