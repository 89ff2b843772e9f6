import { memo, startTransition, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListSkeleton } from '../ui/skeleton';

const BATCH_SIZE = 20;

interface BatchesProps<Item> {
  items: readonly Item[];
  /** Gives each element its key. While it stays the same function, no batch renders twice. */
  render: (item: Item, index: number) => ReactNode;
  className?: string;
  /** What follows the last item, once that is there. */
  children?: ReactNode;
}

function Items<Item>({ items, render, className, from }: BatchesProps<Item> & { from: number }) {
  return (
    <View className={className}>
      {items.slice(from, from + BATCH_SIZE).map((item, index) => render(item, from + index))}
    </View>
  );
}

const Batch = memo(Items) as typeof Items;

/** Shows the start of a long page at once, and mounts the rest between the user's touches. */
export function Batches<Item>({ children, ...batch }: BatchesProps<Item>) {
  const total = Math.ceil(batch.items.length / BATCH_SIZE);
  const [mounted, setMounted] = useState(1);

  useEffect(() => {
    if (mounted < total) startTransition(() => setMounted(mounted + 1));
  }, [mounted, total]);

  return (
    <>
      {Array.from({ length: Math.min(mounted, total) }, (_, index) => (
        <Batch key={index} from={index * BATCH_SIZE} {...batch} />
      ))}
      {mounted < total ? <ListSkeleton rows={2} /> : children}
    </>
  );
}
