/** Runs in the page. Lists each word that extends beyond the screen or is split across lines. */
export function findTextDefects(): string[] {
  const defects: string[] = [];
  const horizontalScrollViews = [...document.querySelectorAll('div')].filter(
    (view) => getComputedStyle(view).overflowX === 'auto',
  );
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { currentNode: node } = walker;
    const element = node.parentElement;
    if (!element || element.closest('[aria-hidden="true"]:not([dir])')) continue;
    const canOverflow =
      getComputedStyle(element).textOverflow === 'ellipsis' ||
      horizontalScrollViews.some((view) => view.contains(node));
    for (const { 0: word, index } of (node.textContent ?? '').matchAll(/[\p{L}\p{M}\p{N}’@.]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
      const { left, right } = range.getBoundingClientRect();
      // An address, or a long alias inside a sentence, can be wider than any line.
      const canSplit = /\w[@.]\w/.test(word) || (word.length >= 20 && word !== node.textContent);
      if (!canSplit && lineTops.size > 1) defects.push(`"${word}" is split across lines`);
      if (!canOverflow && (left < 0 || right > innerWidth)) defects.push(`"${word}" is outside the screen`);
    }
  }
  return [...new Set(defects)];
}
