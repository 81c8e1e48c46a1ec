import { expect, type Page } from '@playwright/test';

import { sizes } from '../../src/theme/theme';

const CONTROL_SELECTOR = [
  'input',
  'textarea',
  'select',
  'button',
  '[tabindex="0"]',
  ...['button', 'checkbox', 'link', 'radio', 'switch', 'tab'].map(
    role => `[role="${role}"]`,
  ),
].join(',');

/** Runs in the browser, so it can use nothing from this module. */
function findViolations(controls: HTMLElement[], minSize: number): string[] {
  return controls.flatMap(control => {
    const name = control.ariaLabel ?? control.innerText;
    const isInlineLink = getComputedStyle(control).display === 'inline';
    const { offsetWidth, offsetHeight } = control;
    const violations = {
      'no role':
        !control.role && !control.matches('input, textarea, select, button'),
      'no accessible name': !/[\p{L}\p{N}]/u.test(name),
      [`${offsetWidth}×${offsetHeight} points`]:
        !isInlineLink && Math.min(offsetWidth, offsetHeight) < minSize,
    };
    return Object.entries(violations)
      .filter(([, isViolated]) => isViolated)
      .map(([text]) => `${text}: ${name || control.outerHTML.slice(0, 200)}`);
  });
}

/** Fails the test if a visible control lacks a role, a name or a full touch target. */
export async function expectAccessibleControls(
  page: Page,
  screenshotName: string,
): Promise<void> {
  const violations = await page
    .locator(CONTROL_SELECTOR)
    .and(page.locator('#root :visible:not([aria-hidden="true"] *)'))
    .evaluateAll(findViolations, sizes.touchTarget);
  expect.soft(violations, `Controls of ${screenshotName}`).toEqual([]);
}
