import type { Page } from '@playwright/test';

/**
 * Stands in for a phone's text size setting, which React Native's web build lacks: the app reads
 * this `fontScale`, and each text grows by it, up to its own `maxFontSizeMultiplier`.
 */
export async function enlargeText(page: Page, scale: number) {
  await page.route('**/_expo/static/js/**', async (route) => {
    const body = (await (await route.fetch()).text()).replaceAll(
      'fontScale:1,',
      `fontScale:${scale},`,
    );
    await route.fulfill({ body, contentType: 'text/javascript' });
  });

  await page.addInitScript((scale) => {
    // The web build drops these props, so they are read from the components above the element.
    function scaleOf(element) {
      let fibre = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      while ((fibre = fibre?.return) && typeof fibre.type !== 'string') {
        const { allowFontScaling, maxFontSizeMultiplier } = fibre.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
      }
      return scale;
    }

    const enlarged = new WeakSet();
    new MutationObserver(() => {
      for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
        if (enlarged.has(element)) continue;
        enlarged.add(element);
        const { fontSize, lineHeight } = getComputedStyle(element);
        for (const [name, size] of Object.entries({ fontSize, lineHeight })) {
          element.style[name] = `${parseFloat(size) * scaleOf(element)}px`;
        }
      }
    }).observe(document, { childList: true, subtree: true });
  }, scale);
}

/** What is wrong with the text in view: the top window's if one is open, or else the screen's. */
export function textFaults(page: Page, { wordsMayBreak = false } = {}): Promise<string[]> {
  return page.evaluate(async (wordsMayBreak) => {
    await document.fonts.ready;
    const SLACK = 2;
    const LEAST_SCROLLER_HEIGHT = 100;
    const faults = new Set<string>();
    const placed: { word: string; node: Node; scroller?: Element; box: DOMRect }[] = [];
    const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);

    while (walker.nextNode()) {
      const node = walker.currentNode;
      const text = node.parentElement;
      if (!text.checkVisibility({ opacityProperty: true })) continue;
      // The other tabs lie beneath the current one.
      if (text.parentElement.closest('[aria-hidden=true]')) continue;
      // Toasts float over the screen, and one-line previews end in an ellipsis on purpose.
      if (text.closest('[role=status]') || getComputedStyle(text).whiteSpace === 'nowrap') continue;

      const isAddress = /@|\.\w+\//.test(node.textContent);

      for (const { 0: word, index } of node.textContent.matchAll(/[\p{L}\d’]+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const boxes = [...range.getClientRects()].filter(({ width }) => width > 0);
        const [box] = boxes;
        if (!box) continue;
        const broken = boxes.at(-1).top > box.top + box.height / 2;
        if (broken && !wordsMayBreak && !isAddress) faults.add(`"${word}" breaks in two`);

        let scroller: Element | undefined;
        for (let parent = text; parent; parent = parent.parentElement) {
          const { overflowY } = getComputedStyle(parent);
          const frame = parent.getBoundingClientRect();
          if (overflowY === 'visible' && !parent.matches('button, [role=link]')) continue;
          if (!scroller && (overflowY === 'auto' || overflowY === 'scroll')) scroller = parent;
          const middle = box.top + box.height / 2;
          const beside = box.left < frame.left - SLACK || box.right > frame.right + SLACK;
          const beyond = !scroller && (middle < frame.top || middle > frame.bottom);
          if (beside || beyond) faults.add(`"${word}" is clipped`);
        }
        if (scroller?.clientHeight < Math.min(LEAST_SCROLLER_HEIGHT, scroller?.scrollHeight)) {
          faults.add(`Only ${scroller.clientHeight} px are left to scroll in`);
        }

        const other = placed.find(
          (earlier) =>
            earlier.node !== node &&
            earlier.scroller === scroller &&
            Math.min(earlier.box.right, box.right) - Math.max(earlier.box.left, box.left) > SLACK &&
            Math.abs(earlier.box.top + earlier.box.bottom - box.top - box.bottom) < box.height,
        );
        if (other) faults.add(`"${word}" overlaps "${other.word}"`);
        placed.push({ word, node, scroller, box });
      }
    }
    return placed.length > 0 ? [...faults] : ['No text is shown'];
  }, wordsMayBreak);
}
