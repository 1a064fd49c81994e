import { expect } from '@playwright/test';

import { PHONE_SIZES, test } from './preview';
import { MAIN_STATE_NAMES, openState } from './screen-states';

/** Runs in the page. Describes each small tap target and each text that is wider than its box or the screen. */
function findLayoutFaults() {
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden="true"]');
  const isInHorizontalScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || isInHorizontalScroller(element.parentElement));
  const selectShown = (selector) => [...document.querySelectorAll(selector)].filter(isShown);

  const smallTargets = selectShown(
    '[role=button], [role=radio], [role=switch], [role=tab], button, input',
  ).filter((element) => {
    // A scorecard column is narrower by design; its whole height is the target.
    const minWidth = /^Edit hole \d+ · /.test(element.ariaLabel) ? 26 : 44;
    return element.offsetWidth < minWidth || element.offsetHeight < 44;
  });
  const overflowingTexts = selectShown('[dir=auto]').filter((element) => {
    if (element.textContent === '' || isInHorizontalScroller(element)) return false;
    const range = document.createRange();
    range.selectNodeContents(element);
    const { left, right } = range.getBoundingClientRect();
    const isTruncated = getComputedStyle(element).textOverflow === 'ellipsis';
    return !isTruncated && (left < 0 || right > innerWidth || element.scrollWidth > element.clientWidth + 1);
  });
  return [
    ...smallTargets.map((element) => `small target: ${element.ariaLabel}`),
    ...overflowingTexts.map((element) => `overflowing text: ${element.textContent}`),
  ];
}

test.use({ viewport: PHONE_SIZES[1] });

for (const stateName of MAIN_STATE_NAMES) {
  for (const textScale of [1, 2]) {
    test(`${stateName} at ${100 * textScale}% text has 44 pt targets and no overflowing text`, async ({
      page,
    }) => {
      await openState(page, stateName, textScale);
      await expect.poll(() => page.evaluate(findLayoutFaults)).toEqual([]);
    });
  }
}
