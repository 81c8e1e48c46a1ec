import { expect, type Page } from '@playwright/test';

/** Runs in the browser, so it can use nothing from this module. */
function findOverflowingTexts(texts: HTMLElement[]): string[] {
  function isOverflowing(element: HTMLElement): boolean {
    const parent = element.parentElement!;
    const isScrolledOrZoomed = ({
      overflowX,
      transform,
    }: CSSStyleDeclaration) => overflowX === 'auto' || transform !== 'none';
    if (
      parent.id === 'root' ||
      [element, parent]
        .map(node => getComputedStyle(node))
        .some(isScrolledOrZoomed)
    ) {
      return false;
    }
    const overflow =
      element.getBoundingClientRect().right -
      parent.getBoundingClientRect().right;
    const allowedOverflow =
      1 - parseFloat(getComputedStyle(element).marginRight);
    return overflow > Math.max(allowedOverflow, 1) || isOverflowing(parent);
  }
  return texts.filter(isOverflowing).map(text => text.innerText);
}

/** Fails the test if a visible text, or a view around it, extends past the right edge of its parent. */
export async function expectUnclippedText(
  page: Page,
  screenshotName: string,
): Promise<void> {
  const texts = await page
    .locator(
      '#root div[dir="auto"]:visible:not([aria-hidden="true"], [aria-hidden="true"] *)',
    )
    .evaluateAll(findOverflowingTexts);
  expect.soft(texts, `Overflowing text of ${screenshotName}`).toEqual([]);
}
