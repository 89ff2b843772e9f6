import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '~/lib/cn';
import { ListSkeleton } from '../ui/skeleton';
import { useBatchWindow } from './use-batch-window';

const BATCH_SIZE = 10;
// Without these, a browser lays out and paints every batch again at each keystroke.
const BROWSER_PAGE = 'web:block';
const BROWSER_BATCH = 'web:-mx-1 web:px-1 web:will-change-transform web:contain-content';

interface BatchProps<Item> {
  items: readonly Item[];
  /** Gives each element its key. While it stays the same function, no batch renders twice. */
  render: (item: Item, index: number) => ReactNode;
}

function Items<Item>({ items, render, from }: BatchProps<Item> & { from: number }): ReactNode {
  return items.slice(from, from + BATCH_SIZE).map((item, index) => render(item, from + index));
}

const Batch = memo(Items) as typeof Items;

interface BatchesProps<Item> extends BatchProps<Item> {
  /** The index of an item that must be mounted wherever the user is, so that it can be scrolled to. */
  pinned?: number;
  className?: string;
  /** What follows the last item, once that is there. */
  children?: ReactNode;
}

/** Shows the start of a long page at once, and from then on the part that the user is near. */
export function Batches<Item>({ className, pinned = -1, children, ...batch }: BatchesProps<Item>) {
  const total = Math.ceil(batch.items.length / BATCH_SIZE);
  const pinnedBatch = Math.floor(pinned / BATCH_SIZE);
  const { page, noteHeight, behind, mounted, mounting } = useBatchWindow(total, pinnedBatch + 1);
  // Unmounting it would close the keyboard, and a failing number would never offer its defect.
  const [focusedBatch, setFocusedBatch] = useState(-1);

  function renderBatch(_: unknown, index: number) {
    const height = index === pinnedBatch || index === focusedBatch ? undefined : behind[index];
    if (height !== undefined) return <View key={`behind ${index}`} style={{ height }} />;
    return (
      <View
        key={index}
        className={BROWSER_BATCH}
        onFocus={() => setFocusedBatch(index)}
        onLayout={({ nativeEvent }) => noteHeight(index, nativeEvent.layout.height)}
      >
        <Batch from={index * BATCH_SIZE} {...batch} />
      </View>
    );
  }

  return (
    <>
      <View ref={page} collapsable={false} className={cn(BROWSER_PAGE, className)}>
        {Array.from({ length: mounted }, renderBatch)}
      </View>
      {mounting && <ListSkeleton rows={2} />}
      {mounted === total && children}
    </>
  );
}
