import pLimit from 'p-limit';
import type { Sheet } from './source';

// What pdf.js allows one canvas on a phone.
const MOST_CANVAS_PIXELS = 5_242_880;

/** A part of a sheet, in fractions of its width and height. */
export interface Region {
  left: number;
  top: number;
  width: number;
  height: number;
}

const oneAtATime = pLimit(1);

// Safari keeps a detached canvas's memory until it is resized.
function discard(canvas: HTMLCanvasElement) {
  canvas.remove();
  canvas.width = canvas.height = 0;
}

function canvasFor(sheet: Sheet, region: Region, shownWidth: number) {
  const width = region.width * sheet.width;
  const height = region.height * sheet.height;
  const scale = Math.min(
    (shownWidth * devicePixelRatio) / sheet.width,
    Math.sqrt(MOST_CANVAS_PIXELS / (width * height)),
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.floor(width * scale));
  canvas.height = Math.max(1, Math.floor(height * scale));
  // In percentages, it stretches with its page during a pinch.
  for (const side of ['left', 'top', 'width', 'height'] as const) {
    canvas.style[side] = `${region[side] * 100}%`;
  }
  const left = region.left * sheet.width * scale;
  const top = region.top * sheet.height * scale;
  return { canvas, placement: { scale, left, top } };
}

/** One canvas on a page. The old picture stays until the new one is whole. */
export function createLayer(page: HTMLElement, className: string) {
  let shown: HTMLCanvasElement | undefined;
  let painting = new AbortController();

  return {
    paint(sheet: Sheet, region: Region, shownWidth: number) {
      painting.abort();
      const { signal } = (painting = new AbortController());
      return oneAtATime(async () => {
        if (signal.aborted) return;
        const { canvas, placement } = canvasFor(sheet, region, shownWidth);
        await sheet.paint(canvas, placement, signal).catch((error: unknown) => {
          if (!signal.aborted) throw error;
        });
        if (signal.aborted) return discard(canvas);
        if (shown) discard(shown);
        canvas.className = className;
        shown = page.appendChild(canvas);
      });
    },
    clear() {
      painting.abort();
      if (shown) discard(shown);
    },
  };
}
