import type { Locator, Page } from '@playwright/test';
import { expect } from './fixtures';

/** Imitates Safari's keyboard, which leaves the page its size and shows only this part of it. */
export function showOnly(page: Page, part: { offsetTop: number; height: number }) {
  return page.evaluate((values) => {
    for (const [name, value] of Object.entries(values)) {
      Object.defineProperty(visualViewport, name, { value, configurable: true });
    }
    visualViewport.dispatchEvent(new Event('resize'));
  }, part);
}

export async function expectAboveKeyboard(...parts: Locator[]) {
  const isUncovered = (element: Element) => {
    const { top, bottom, left, width } = element.getBoundingClientRect();
    const { offsetTop, height } = visualViewport;
    const isOnTop = (y: number) => element.contains(document.elementFromPoint(left + width / 2, y));
    return top >= offsetTop && bottom <= offsetTop + height && [top + 2, bottom - 2].every(isOnTop);
  };
  for (const part of parts) {
    await expect.poll(() => part.evaluate(isUncovered), `${part} is in view`).toBe(true);
  }
}
