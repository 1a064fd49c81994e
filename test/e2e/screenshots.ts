import { findScroller, PHONE_SIZES, test } from './preview';
import { MAIN_STATE_NAMES, openState, SCREEN_STATES } from './screen-states';

const MAX_FRAME_COUNT = 6;
const FRAME_OVERLAP = 40;
const SETTLE_DELAY_MS = 600;

test.use({ deviceScaleFactor: 2 });

/** Captures a long screen as several frames, each in light and dark. */
async function captureFrames(page, pathPrefix) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const scroller = await findScroller(page);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await scroller?.evaluate((element) => (element.scrollTop = 0));
    for (let frameNumber = 1; frameNumber <= MAX_FRAME_COUNT; frameNumber++) {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `${pathPrefix}.${colorScheme}.${frameNumber}.png` });
      const hasScrolled = await scroller?.evaluate((element, overlap) => {
        const previousTop = element.scrollTop;
        element.scrollTop += element.clientHeight - overlap;
        return element.scrollTop > previousTop;
      }, FRAME_OVERLAP);
      if (!hasScrolled) break;
    }
  }
}

const captures = [
  ...Object.keys(SCREEN_STATES).map((stateName) => ({ stateName, textScale: 1, suffix: '' })),
  ...MAIN_STATE_NAMES.map((stateName) => ({ stateName, textScale: 2, suffix: '-large-text' })),
];

for (const size of PHONE_SIZES) {
  for (const { stateName, textScale, suffix } of captures) {
    const name = `${size.width}x${size.height}${suffix}/${stateName}`;
    test(name, async ({ page }) => {
      await page.setViewportSize(size);
      await openState(page, stateName, textScale);
      await captureFrames(page, `screenshots/${name}`);
    });
  }
}
