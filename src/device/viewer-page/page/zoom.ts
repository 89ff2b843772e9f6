import type { Zoom } from '../protocol';

const STEP = 2;
const MOST_ZOOM = 32;
const DOUBLE_TAP_STEP = 3;
const MOST_DOUBLE_TAP_ZOOM = 9;
const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_REACH_PX = 48;
// Browsers stop laying an element out at about 33 million device pixels.
const TALLEST_COLUMN_PX = 8_000_000;

interface Point {
  x: number;
  y: number;
}

function pinchOf({ touches }: TouchEvent) {
  const [a, b] = Array.from(touches);
  if (!a || !b) return null;
  return {
    x: (a.clientX + b.clientX) / 2,
    y: (a.clientY + b.clientY) / 2,
    spread: Math.max(1, Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY)),
  };
}

/** Zooming widens the column of pages, so dragging and flinging stay the browser's own. */
export function enableZoom(scroller: HTMLElement, column: HTMLElement) {
  let zoom = 1;

  /** What was under `from` ends up under `to`. */
  function zoomTo(wanted: number, from: Point, to = from) {
    const before = column.getBoundingClientRect();
    zoom = Math.max(1, Math.min(wanted, MOST_ZOOM, (zoom * TALLEST_COLUMN_PX) / before.height));
    column.style.width = `${zoom * 100}%`;
    const after = column.getBoundingClientRect();
    scroller.scrollBy(
      after.left + ((from.x - before.left) * after.width) / before.width - to.x,
      after.top + ((from.y - before.top) * after.height) / before.height - to.y,
    );
  }

  let lastPinch: ReturnType<typeof pinchOf> = null;
  function followFingers(event: TouchEvent) {
    const pinch = pinchOf(event);
    if (pinch && event.cancelable) event.preventDefault();
    if (pinch && lastPinch && event.type === 'touchmove') {
      zoomTo((zoom * pinch.spread) / lastPinch.spread, lastPinch, pinch);
    }
    lastPinch = pinch;
  }
  for (const type of ['touchstart', 'touchmove', 'touchend'] as const) {
    scroller.addEventListener(type, followFingers, { passive: false });
  }

  let lastTap: MouseEvent | null = null;
  scroller.addEventListener('click', (tap) => {
    const isSecond =
      lastTap &&
      tap.timeStamp - lastTap.timeStamp < DOUBLE_TAP_MS &&
      Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP_REACH_PX;
    lastTap = isSecond ? null : tap;
    if (isSecond) zoomTo(zoom < MOST_DOUBLE_TAP_ZOOM ? zoom * DOUBLE_TAP_STEP : 1, tap);
  });

  return (command: Zoom) => {
    const wanted = { in: zoom * STEP, out: zoom / STEP, fit: 1 }[command];
    zoomTo(wanted, { x: innerWidth / 2, y: innerHeight / 2 });
  };
}
