import { expect } from '@playwright/test';

import { dragHorizontally, getButton, getHeading, openTab, pressButtons, test } from './preview';

async function openHeadlineChart(page) {
  await page.goto('/?scenario=season');
  await openTab(page, 'Trends');
  const chart = page.getByRole('slider', { name: /^Mental score over/ });
  await chart.locator('canvas').waitFor();
  return chart;
}

/** Sends real touch input, which the browser assigns to scrolling or to the page as a phone does. */
async function dragFinger(page, start, offset) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [start]);
  for (let step = 1; step <= 10; step++) {
    await dispatchTouch('touchMove', [
      { x: start.x + (offset.x * step) / 10, y: start.y + (offset.y * step) / 10 },
    ]);
  }
  await dispatchTouch('touchEnd', []);
}

test('tapping a chart selects the nearest round, and the read-out opens it', async ({ page }) => {
  const chart = await openHeadlineChart(page);
  const firstDate = (await chart.getAttribute('aria-label')).match(/from (.*?) to/)[1];
  await chart.click({ position: { x: 4, y: 60 } });
  await page.getByRole('region', { name: 'Mental score' }).getByRole('button', { name: firstDate }).click();
  await expect(page.getByText(`tees · ${firstDate}`)).toBeVisible();
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a horizontal drag selects another round', async ({ page }) => {
    const chart = await openHeadlineChart(page);
    const initialValue = await chart.getAttribute('aria-valuetext');
    const { x, y } = await chart.boundingBox();
    await dragFinger(page, { x: x + 280, y: y + 80 }, { x: -160, y: 0 });
    await expect(chart).not.toHaveAttribute('aria-valuetext', initialValue);
  });

  test('a vertical drag scrolls the page and selects nothing', async ({ page }) => {
    const chart = await openHeadlineChart(page);
    const initialValue = await chart.getAttribute('aria-valuetext');
    const { x, y } = await chart.boundingBox();
    await dragFinger(page, { x: x + 100, y: y + 140 }, { x: 0, y: -150 });
    await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(y - 50);
    await expect(chart).toHaveAttribute('aria-valuetext', initialValue);
  });
});

test('swiping a round reveals Delete, which removes it after a confirmation', async ({ page }) => {
  await page.goto('/?scenario=two-rounds');
  await openTab(page, 'Rounds');
  await expect(getHeading(page, 'Rounds')).toBeVisible();
  await dragHorizontally(page, getButton(page, /^Birch Hollow/), 0.8, 0.3);
  await page.getByText('Delete', { exact: true }).first().click();
  await pressButtons(page, 'Delete round');
  await expect(getButton(page, /^Birch Hollow/)).toBeHidden();
  await expect(getButton(page, /^Alder Creek/)).toBeVisible();
});
