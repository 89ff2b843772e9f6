/** Runs in the page, so it can use nothing from outside itself. */
export function layoutFaults({ within = 'body', excerpts = '[data-testid=excerpt]' } = {}) {
  const TARGET = 48;
  const SLACK = 1;
  const CONTROLS =
    'input, textarea, select, button, a, [role^=menuitem], [role=button], [role=tab], [role=radio], [role=checkbox]';
  const faults = new Set<string>();
  const report = (fault: string, element: Element) =>
    faults.add(`${fault}: ${element.ariaLabel ?? element.textContent}`);
  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('.sr-only');

  function checkTarget(control: Element) {
    // A label takes a press for its box, and so does what a control stretches over its row.
    const stretched = getComputedStyle(control, '::after');
    const { width, height } =
      stretched.position === 'absolute'
        ? { width: parseFloat(stretched.width), height: parseFloat(stretched.height) }
        : (control.closest('label') ?? control).getBoundingClientRect();
    const isInSentence =
      stretched.position !== 'absolute' && getComputedStyle(control).display === 'inline';
    if (isInSentence) return;
    // Seven days of 48 points are wider than the narrowest phone.
    const isDay = control.role === 'radio' && /^\d+$/.test(control.textContent);
    const least = isDay ? Math.min(TARGET, innerWidth / 7) : TARGET;
    if (width < least - SLACK / 2 || height < TARGET - SLACK / 2)
      report(`small (${width} × ${height})`, control);
  }

  function checkPlaceholder(input: HTMLInputElement) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const ruler = Object.assign(document.createElement('canvas').getContext('2d')!, { font });
    const room = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    if (!input.value && ruler.measureText(input.placeholder).width > room)
      report('placeholder cut', input);
  }

  /** It must lie inside every box around it, except along the way that one of them scrolls. */
  function checkInside(box: DOMRect, element: Element) {
    let [across, down] = [true, true];
    for (let outer: Element | null = element; outer; outer = outer.parentElement) {
      const { overflowX, overflowY, display, position, borderTopWidth } = getComputedStyle(outer);
      if (display === 'inline' || display === 'contents') continue;
      across &&= overflowX !== 'auto';
      const { left, right, top, bottom, height } = outer.getBoundingClientRect();
      if (down && overflowY === 'auto' && height < Math.min(outer.scrollHeight - SLACK, 2 * TARGET))
        report('no room to scroll in', outer);
      down &&= overflowY !== 'auto';
      if (across && (box.left < left - 4 * SLACK || box.right > right + 4 * SLACK))
        report('too wide', element);
      const hasEdge =
        /hidden|clip/.test(overflowY) || borderTopWidth !== '0px' || position === 'fixed';
      if (down && hasEdge && (box.top < top - SLACK || box.bottom > bottom + SLACK))
        report('too tall', element);
      if (position === 'fixed') return;
    }
  }

  function checkText(node: Text, element: Element) {
    if (element.closest(excerpts)) return checkInside(element.getBoundingClientRect(), element);
    const range = document.createRange();
    // An address or a file's name may break anywhere, but a word may not.
    for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      checkInside(range.getBoundingClientRect(), element);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1 && !/\w[-@./]\w/.test(word)) report(`“${word}” is split`, element);
    }
  }

  for (const element of [...document.querySelectorAll(`:is(${within}) *`)].filter(isShown)) {
    if (element.matches(CONTROLS)) {
      checkTarget(element);
      checkInside(element.getBoundingClientRect(), element);
    }
    if (element instanceof HTMLInputElement) checkPlaceholder(element);
    if (element instanceof HTMLTextAreaElement) continue;
    for (const node of element.childNodes) if (node instanceof Text) checkText(node, element);
  }
  return [...faults];
}
