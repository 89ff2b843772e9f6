import { useEffect, useLayoutEffect, type RefObject } from 'react';
import { useLocation } from 'react-router';

const STOPS = ':is(a[href], button, input, select, textarea):not(:disabled, [hidden])';

/** When the keyboard's control goes or is disabled, as Approve is once used, the next takes over. */
function keepFocusIn(page: HTMLElement) {
  // A range stays where a removed element was.
  const place = new Range();
  let focused: Element | null = null;
  function remember() {
    focused = page.querySelector(':focus-visible');
    if (focused) place.selectNode(focused);
  }
  const observer = new MutationObserver(() => {
    if (!focused || (focused.isConnected && !focused.matches(':disabled'))) return;
    if (document.activeElement !== document.body && document.activeElement !== focused) return;
    const stops = [...page.querySelectorAll<HTMLElement>(STOPS)];
    (stops.find((stop) => place.comparePoint(stop, 0) > 0) ?? stops.at(-1))?.focus();
  });
  page.addEventListener('focusin', remember);
  observer.observe(page, { subtree: true, childList: true, attributeFilter: ['disabled'] });
  return () => {
    page.removeEventListener('focusin', remember);
    observer.disconnect();
  };
}

/** Each new page starts with the focus, and never drops it. */
export function usePageFocus(page: RefObject<HTMLElement | null>) {
  const { pathname } = useLocation();
  useLayoutEffect(() => keepFocusIn(page.current!), [page, pathname]);
  useEffect(() => page.current?.focus({ preventScroll: true }), [page, pathname]);
}
