import { createRef } from 'react';
import type { ScrollView, View } from 'react-native';

const HEADROOM = 12;

/** Knows where each part of a draft is on the page, so that a problem can be scrolled to. */
export function createAnchors() {
  const scrollRef = createRef<ScrollView>();
  const contentRef = createRef<View>();
  const views = new Map<string, View>();
  let awaited = new Set<string>();

  const topOf = (view: View, content: View) =>
    new Promise<number>((resolve) =>
      view.measureLayout(
        content,
        (_left, top) => resolve(top),
        () => resolve(Infinity),
      ),
    );

  async function scrollToAwaited() {
    const content = contentRef.current;
    const shown = [...awaited].flatMap((path) => views.get(path) ?? []);
    // A long form mounts in batches, so these may be still to come.
    if (!content || shown.length === 0) return;
    awaited = new Set();
    const top = Math.min(...(await Promise.all(shown.map((view) => topOf(view, content)))));
    if (top < Infinity) scrollRef.current?.scrollTo({ y: Math.max(0, top - HEADROOM) });
  }

  const scrollAfterLayout = () => requestAnimationFrame(() => void scrollToAwaited());

  return {
    scrollRef,
    contentRef,

    /** The ref for the view that shows this path. */
    refFor: (path: string) => (view: View | null) => {
      if (view) views.set(path, view);
      else views.delete(path);
      if (view && awaited.has(path)) scrollAfterLayout();
    },

    /** Scrolls to whichever of these comes first on the page. */
    reveal(paths: Iterable<string>) {
      awaited = new Set(paths);
      scrollAfterLayout();
    },
  };
}
