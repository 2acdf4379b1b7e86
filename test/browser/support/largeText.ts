import type { Page } from '@playwright/test';

/**
 * Stands in for the phone's text size setting, from the next page load on. The browser is never
 * told a text's `allowFontScaling` and `maxFontSizeMultiplier`, so they come from React's tree.
 */
export const enlargeText = (page: Page, scale: number) =>
  page.addInitScript((wanted) => {
    new MutationObserver(() => {
      const unscaled = '[style*=Pretendard]:not([data-scaled])';
      for (const text of document.querySelectorAll<HTMLElement>(unscaled)) {
        const props = {};
        let [, fibre] = Object.entries(text).find(([key]) => key.startsWith('__reactFiber'));
        for (fibre = fibre.return; typeof fibre.type !== 'string'; fibre = fibre.return) {
          Object.assign(props, fibre.memoizedProps);
        }
        const most = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
        const factor = Math.min(wanted, most ?? wanted);
        text.dataset.scaled = String(factor);
        for (const size of ['fontSize', 'lineHeight']) {
          text.style[size] = `${parseFloat(text.style[size]) * factor}px`;
        }
      }
    }).observe(document, { childList: true, subtree: true });
  }, scale);

/** Text and controls that stick out of a box around them, rows that scroll sideways aside. */
export const overflowing = (page: Page) =>
  page
    .locator(':is([data-scaled], [role=button], [role=switch]):not([aria-hidden=true] *):visible')
    .evaluateAll((parts) =>
      parts
        .filter((part) => {
          const { left, right } = part.getBoundingClientRect();
          for (let box = part.parentElement; box; box = box.parentElement) {
            const { overflowX, backgroundColor } = getComputedStyle(box);
            if (overflowX === 'auto') return false;
            const hasEdges = overflowX === 'hidden' || backgroundColor !== 'rgba(0, 0, 0, 0)';
            const edges = box.getBoundingClientRect();
            if (hasEdges && (left < edges.left - 1 || right > edges.right + 1)) return true;
          }
          return false;
        })
        .map((part) => part.ariaLabel ?? part.textContent),
    );
