// Playwright runs these functions in the page, so each must be self-contained.

export function findSmallTargets(
  controls: Element[],
  minSizePx: number,
): string[] {
  return controls.flatMap(control => {
    // A native switch is also pressed through the row around it.
    const target = control.matches('input[role=switch]')
      ? control.closest('[tabindex]')!
      : control;
    const {width, height} = target.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < minSizePx
      ? `${control.ariaLabel ?? control.textContent}: ${width} × ${height}`
      : [];
  });
}

/**
 * Text that leaves the box of an ancestor is clipped by it or
 * overlaps its neighbour, unless the ancestor scrolls along that axis.
 */
export function findOverflowingTexts(texts: Element[]): string[] {
  const axes = [
    {overflow: 'overflowX', start: 'left', end: 'right'},
    {overflow: 'overflowY', start: 'top', end: 'bottom'},
  ] as const;
  const tolerancePx = 1;

  function isOverflowing(text: Element, axis: (typeof axes)[number]) {
    const textBox = text.getBoundingClientRect();
    for (let node = text; node.parentElement; node = node.parentElement) {
      const style = getComputedStyle(node);
      if (/auto|scroll/.test(style[axis.overflow])) {
        return false;
      }
      if (style.display === 'contents') {
        continue;
      }
      const box = node.getBoundingClientRect();
      if (
        textBox[axis.start] < box[axis.start] - tolerancePx ||
        textBox[axis.end] > box[axis.end] + tolerancePx
      ) {
        return true;
      }
      if (style.position === 'fixed') {
        return false;
      }
    }
    return false;
  }

  return texts
    .filter(text => axes.some(axis => isOverflowing(text, axis)))
    .map(text => text.textContent);
}

/** Returns the Latin words that wrap in the middle. */
export function findSplitWords(texts: Element[]): string[] {
  const range = document.createRange();
  return texts
    .flatMap(text => [...text.childNodes])
    .filter(node => node instanceof Text)
    .flatMap(node =>
      [...node.data.matchAll(/[a-z]+/gi)].flatMap(({0: word, index}) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = [...range.getClientRects()].map(({top}) => top);
        return new Set(lineTops).size > 1 ? word : [];
      }),
    );
}

/** Compares the parts of `controls` that are not scrolled out of view. */
export async function findOverlappingControls(
  controls: Element[],
): Promise<string[]> {
  const entries = await new Promise<IntersectionObserverEntry[]>(resolve => {
    const observer = new IntersectionObserver(initialEntries => {
      observer.disconnect();
      resolve(initialEntries);
    });
    controls.forEach(control => observer.observe(control));
  });
  const getName = (control: Element) =>
    control.ariaLabel ?? control.textContent;
  const areOverlapping = (a: DOMRectReadOnly, b: DOMRectReadOnly) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;

  return entries.flatMap((entry, index) =>
    entries
      .slice(index + 1)
      .filter(other =>
        areOverlapping(entry.intersectionRect, other.intersectionRect),
      )
      .map(other => `${getName(entry.target)} and ${getName(other.target)}`),
  );
}
