import type { Page } from '@playwright/test';

import { test } from '../browser/app';
import type { Credentials } from '../browser/server';
import { expectUnclippedText } from './clipping';
import { expectAccessibleControls } from './controls';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'docs/screenshots';
const VIEWPORT = {
  width: Number(process.env.SCREENSHOT_WIDTH ?? 390),
  height: 844,
};

const FONT_SIZE = 16 * Number(process.env.SCREENSHOT_FONT_SCALE ?? 1);

export const screenshotTest = test.extend({
  viewport: VIEWPORT,
  contextOptions: { reducedMotion: 'reduce' },
  page: async ({ page, context }, runTest) => {
    const session = await context.newCDPSession(page);
    await session.send('Page.setFontSizes', {
      fontSizes: { standard: FONT_SIZE },
    });
    await runTest(page);
  },
});

/** The demo person with this email prefix, for example `ingrid.berg`. */
export function getDemoLogin(name: string): Credentials {
  return { email: `${name}@nordlys.example`, password: 'throughline-demo' };
}

/** Repeats the screenshot until two in a row are equal, so that no transition is captured. */
async function saveStableScreenshot(page: Page, path: string): Promise<void> {
  let previous = await page.screenshot();
  for (let attempt = 0; attempt < 10; attempt += 1) {
    const current = await page.screenshot({ path });
    if (current.equals(previous)) {
      return;
    }
    previous = current;
  }
}

/** Writes `<screen>-<state>-<theme>.png` for both themes, and checks the controls and the text. */
export async function captureScreen(
  page: Page,
  screen: string,
  state = 'main',
): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveStableScreenshot(
      page,
      `${OUTPUT_DIRECTORY}/${screen}-${state}-${colorScheme}.png`,
    );
  }
  await expectAccessibleControls(page, `${screen}-${state}`);
  await expectUnclippedText(page, `${screen}-${state}`);
}

/** Captures the loading and error states of the screen that `openScreen` opens. */
export async function captureLoadingAndError(
  page: Page,
  screen: string,
  apiPath: RegExp,
  openScreen: () => Promise<unknown>,
): Promise<void> {
  let releaseRequests = () => {};
  const release = new Promise<void>(resolve => (releaseRequests = resolve));
  await page.route(apiPath, route => release.then(() => route.abort()));
  await openScreen();
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, screen, 'loading');
  releaseRequests();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  await captureScreen(page, screen, 'error');
  await page.unroute(apiPath);
}
