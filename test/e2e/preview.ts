import { expect, test as baseTest } from '@playwright/test';

export const PHONE_SIZES = [
  { width: 390, height: 844 },
  { width: 375, height: 667 },
];

/** Every test fails on a console error or on a request that leaves localhost. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== 'localhost')
        problems.push(`request to ${request.url()}`);
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
export const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });

/** Presses each button in turn; a name is exact text or a regular expression. */
export async function pressButtons(page, ...names) {
  for (const name of names) await getButton(page, name).first().click();
}

export async function chooseOptions(page, ...names) {
  for (const name of names) await getRadio(page, name).click();
}

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const fillField = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

export async function searchCourses(page, query) {
  await pressButtons(page, 'Start round');
  await fillField(page, 'Search courses', query);
}

export async function openPinehurstSetup(page) {
  await searchCourses(page, 'pine');
  await pressButtons(page, /^Pinehurst No\. 2 /);
}

export async function startPinehurstRound(page) {
  await openPinehurstSetup(page);
  await chooseOptions(page, 'Middle');
  await pressButtons(page, 'Start');
  await expect(getHeading(page, 'Hole 1')).toBeVisible();
}

export const fillRequiredFields = (page) =>
  chooseOptions(page, 'Commitment: 5', 'Emotion: Calm', 'Expectation: Met');

/** Returns the visible vertical scroll container, or null when the screen fits. */
export async function findScroller(page) {
  const handle = await page.evaluateHandle(
    () =>
      [...(document.querySelector('[aria-modal]') ?? document).querySelectorAll('div')].find(
        (element) =>
          ['auto', 'scroll'].includes(getComputedStyle(element).overflowY) &&
          element.scrollHeight > element.clientHeight + 1 &&
          element.checkVisibility({ visibilityProperty: true }) &&
          !element.closest('[aria-hidden="true"]'),
      ) ?? null,
  );
  return handle.asElement();
}

export async function dragHorizontally(page, locator, startFraction, endFraction) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + startFraction * width, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + endFraction * width, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
