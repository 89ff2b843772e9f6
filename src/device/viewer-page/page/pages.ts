import { tellApp } from './bridge';
import { createPageView } from './page-view';
import type { Source } from './source';

const SETTLE_MS = 120;

export async function showPages(
  source: Source,
  scroller: HTMLElement,
  column: HTMLElement,
  fail: (error: unknown) => void,
) {
  // Measuring every page would read the whole file, so each is taken for the first until it is near.
  const first = await source.sheet(1);
  const pages = Array.from({ length: source.pages }, (_, index) => ({
    number: index + 1,
    ...createPageView(scroller, first, () => source.sheet(index + 1)),
  }));
  const pageOf = new Map(pages.map((page) => [page.element as Element, page]));
  const near = new Set<(typeof pages)[number]>();

  let painted = false;
  let reported = 0;
  function reportPage() {
    // The reading line moves down the screen with the scroll, so short last pages get their turn.
    const line =
      (innerHeight * scroller.scrollTop) / Math.max(1, scroller.scrollHeight - innerHeight);
    const distance = ({ element }: (typeof pages)[number]) => {
      const { top, bottom } = element.getBoundingClientRect();
      return Math.max(top - line, line - bottom);
    };
    const [current] = [...near].sort((a, b) => distance(a) - distance(b));
    if (!painted || !current || current.number === reported) return;
    reported = current.number;
    tellApp({ type: 'showing', page: reported, pages: source.pages });
  }

  const approaches = new IntersectionObserver(
    (entries) => {
      for (const { target, isIntersecting } of entries) {
        const page = pageOf.get(target)!;
        if (isIntersecting) {
          near.add(page);
          page.approach().then(() => {
            painted = true;
            reportPage();
          }, fail);
        } else if (near.delete(page)) {
          page.leave();
        }
      }
    },
    { root: scroller, rootMargin: '50%' },
  );
  for (const { element } of pages) approaches.observe(column.appendChild(element));

  let settling: number | undefined;
  function moved() {
    reportPage();
    clearTimeout(settling);
    settling = window.setTimeout(() => {
      for (const page of near) page.sharpen().catch(fail);
    }, SETTLE_MS);
  }
  scroller.addEventListener('scroll', moved);
  new ResizeObserver(moved).observe(column);
}
