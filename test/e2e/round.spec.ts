import { expect } from '@playwright/test';

import {
  chooseOptions,
  fillField,
  fillRequiredFields,
  findScroller,
  getButton,
  getHeading,
  getRadio,
  openPinehurstSetup,
  openTab,
  PHONE_SIZES,
  pressButtons,
  startPinehurstRound,
  test,
} from './preview';

test('a new user plays 18 holes at Pinehurst No. 2 by role and label alone', async ({ page }) => {
  await page.goto('/');
  await startPinehurstRound(page);
  for (let holeNumber = 1; holeNumber <= 18; holeNumber++) {
    await expect(getHeading(page, `Hole ${holeNumber}`)).toBeVisible();
    if (holeNumber % 3 === 0) await pressButtons(page, 'Increase score');
    await chooseOptions(
      page,
      `Commitment: ${holeNumber % 3 === 0 ? 3 : 5}`,
      'Emotion: Calm',
      'Expectation: Met',
    );
  }
  await expect(page.getByText('Fully committed holes were 1.0 strokes better.')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Mood Map' }).locator('canvas')).toBeAttached();
  await pressButtons(page, 'Finish');
  await expect(getButton(page, /^Pinehurst No\. 2 .* 18 holes .*, \+6$/)).toBeVisible();
});

test('acceptance 12: a round is started, logged and reviewed with the network off', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await openPinehurstSetup(page);
  await context.setOffline(true);
  await chooseOptions(page, 'Middle', 'Holes: 9');
  await pressButtons(page, 'Start');
  for (let holeNumber = 1; holeNumber <= 9; holeNumber++) {
    await expect(getHeading(page, `Hole ${holeNumber}`)).toBeVisible();
    await fillRequiredFields(page);
  }
  await pressButtons(page, 'Finish', /^Pinehurst No\. 2 /);
  await expect(page.getByText('9 of 9 holes at par or better')).toBeVisible();
});

test('reloading in the middle of a hole, then Resume, brings back every tap', async ({ page }) => {
  await page.goto('/');
  await startPinehurstRound(page);
  await pressButtons(page, 'Increase score', 'Increase putts');
  await chooseOptions(page, 'Tee shot: Left', 'Commitment: 2', 'Emotion: Neutral', 'Expectation: Below');
  await pressButtons(page, 'Next: Hole 2', 'Increase score');
  await page.getByRole('switch', { name: 'Routine completed' }).click();
  await chooseOptions(page, 'Approach: Long');
  // Play reads after the queued writes, so its card shows that they are complete.
  await pressButtons(page, 'Close logger', 'Resume');
  await expect(getRadio(page, 'Approach: Long')).toBeChecked();

  await page.reload();
  await pressButtons(page, 'Resume');
  await expect(getHeading(page, 'Hole 2')).toBeVisible();
  await expect(getButton(page, 'Hole 1 · score 5')).toBeVisible();
  await expect(page.getByText('Bogey')).toBeVisible();
  await expect(getRadio(page, 'Approach: Long')).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Routine completed' })).toBeChecked();
});

for (const size of [...PHONE_SIZES, { width: 375, height: 812 }, { width: 360, height: 780 }]) {
  test(`the logger does not scroll at ${size.width}×${size.height}`, async ({ page }) => {
    await page.setViewportSize(size);
    await page.goto('/?scenario=in-progress');
    await pressButtons(page, 'Resume');
    await expect(getRadio(page, 'Expectation: Met')).toBeInViewport({ ratio: 1 });
    expect(await findScroller(page)).toBeNull();
  });
}

test('the recap and a stroke error move no control', async ({ page }) => {
  await page.setViewportSize(PHONE_SIZES[1]);
  await page.goto('/?scenario=in-progress');
  await pressButtons(page, 'Resume');
  const readBox = () =>
    getRadio(page, 'Expectation: Met').evaluate(
      (element) => element.parentElement.getBoundingClientRect().top,
    );
  const initialTop = await readBox();
  await fillRequiredFields(page);
  await expect(getButton(page, 'Edit hole 6')).toBeVisible();
  expect(await readBox()).toBe(initialTop);
  await pressButtons(page, 'Increase penalties');
  await expect(page.getByText('Putts and penalties exceed strokes')).toBeVisible();
  expect(await readBox()).toBe(initialTop);
});

test('a course name with quotes, %, emoji and accents saves, shows and is found as typed', async ({
  page,
}) => {
  const name = `Señor's "100%" 🌲 Links`;
  await page.goto('/');
  await pressButtons(page, 'Start round', 'Add course');
  await fillField(page, 'Name', name);
  await pressButtons(page, 'Save course');
  await fillField(page, 'Search courses', name);
  await expect(getHeading(page, 'Your courses')).toBeVisible();
  await expect(getButton(page, `${name} · 18 holes`)).toBeVisible();
});

for (const [timezoneId, instant] of [
  ['America/Los_Angeles', '2026-05-02T02:30:00Z'],
  ['Pacific/Auckland', '2026-04-30T19:00:00Z'],
  ['Asia/Kolkata', '2026-04-30T18:45:00Z'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a round started on 1 May shows 1 May', async ({ page }) => {
      await page.clock.setSystemTime(instant);
      await page.goto('/?scenario=one-round');
      await pressButtons(page, 'Start round', /^Alder Creek · Millbrook/, 'Start', 'Close logger');
      await openTab(page, 'Rounds');
      await expect(getButton(page, /In progress · Fri, May 1 /)).toBeVisible();
    });
  });
}
