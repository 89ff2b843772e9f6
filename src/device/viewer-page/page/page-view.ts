import { createLayer, type Region } from './layer';
import type { Sheet } from './source';

const WHOLE: Region = { left: 0, top: 0, width: 1, height: 1 };
// A little more than the screen is painted, so that a small drag shows no blur.
const MARGIN_PX = 48;

const clamp = (fraction: number) => Math.min(1, Math.max(0, fraction));

function regionOnScreen(element: HTMLElement): Region {
  const box = element.getBoundingClientRect();
  const left = clamp((-MARGIN_PX - box.left) / box.width);
  const top = clamp((-MARGIN_PX - box.top) / box.height);
  const right = clamp((innerWidth + MARGIN_PX - box.left) / box.width);
  const bottom = clamp((innerHeight + MARGIN_PX - box.top) / box.height);
  return { left, top, width: right - left, height: bottom - top };
}

/**
 * A page holds pictures only while it is near the screen: the whole of it at the screen's width,
 * and over that, once zoomed in, the visible part at full sharpness.
 */
export function createPageView(scroller: HTMLElement, guess: Sheet, load: () => Promise<Sheet>) {
  const element = document.createElement('section');
  const overview = createLayer(element, 'overview');
  const detail = createLayer(element, 'detail');
  let sheet: Sheet | undefined;
  let overviewWidth = Infinity;
  let near = false;

  function shapeLike({ width, height }: Sheet) {
    element.style.aspectRatio = `${width} / ${height}`;
  }
  shapeLike(guess);

  async function sharpen() {
    const region = regionOnScreen(element);
    const zoomedIn = element.clientWidth > overviewWidth;
    if (sheet && zoomedIn && region.width > 0 && region.height > 0) {
      await detail.paint(sheet, region, element.clientWidth);
    } else {
      detail.clear();
    }
  }

  return {
    element,
    sharpen,
    async approach() {
      near = true;
      sheet = await load();
      if (!near) return;

      // What is being read must stay put when a page above it turns out to be another shape.
      const before = element.getBoundingClientRect();
      shapeLike(sheet);
      const growth = element.getBoundingClientRect().height - before.height;
      if (before.top < 0 && growth !== 0) scroller.scrollTop += growth;

      overviewWidth = scroller.clientWidth;
      await Promise.all([overview.paint(sheet, WHOLE, overviewWidth), sharpen()]);
    },
    leave() {
      near = false;
      overview.clear();
      detail.clear();
      sheet?.rest?.();
    },
  };
}
