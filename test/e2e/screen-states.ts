import {
  chooseOptions,
  dragHorizontally,
  fillField,
  fillRequiredFields,
  getButton,
  openPinehurstSetup,
  openTab,
  pressButtons,
  searchCourses,
  startPinehurstRound,
} from './preview';

const ROUND_ROW = /· Mental \d+ · Score/;

const createPressStep =
  (...names) =>
  (page) =>
    pressButtons(page, ...names);
const createChoiceStep =
  (...names) =>
  (page) =>
    chooseOptions(page, ...names);
const createTabStep = (name) => (page) => openTab(page, name);
const createSearchStep = (query) => (page) => searchCourses(page, query);
const createTextStep = (text) => (page) => page.getByText(text).filter({ visible: true }).first().waitFor();

const resumeRound = createPressStep('Resume');
const openEditor = createPressStep('Start round', 'Add course');
const openLastRound = createPressStep(ROUND_ROW);
const openSummary = createPressStep('Hole menu', 'Round summary');
const openDeleteAll = createPressStep('Settings', 'Delete all data');
const typeConfirmation = (page) => fillField(page, 'Type DELETE to confirm', 'delete');
const swipeFirstRound = (page) => dragHorizontally(page, getButton(page, ROUND_ROW).first(), 0.8, 0.3);
const waitForToast = createTextStep("Couldn't save");

async function enterInvalidCourse(page) {
  await fillField(page, 'Hole 1 yards', '385');
  await fillField(page, 'Hole 2 yards', '38x');
  await pressButtons(page, 'Save course');
}

async function addCourse(page) {
  await fillField(page, 'Name', 'Señor "100%" Links ⛳');
  await fillField(page, 'City', 'Millbrook');
  await pressButtons(page, 'Save course');
}

async function completeBreathing(page) {
  await page.getByText('Breath 1 of 4').waitFor();
  await page.clock.setSystemTime(Date.now() + 70_000);
  await getButton(page, 'Done').waitFor();
}

const createTabStates = (tabName, scenarios) =>
  Object.fromEntries(
    scenarios.map((scenario) => [
      `${tabName.toLowerCase()}-${scenario}`,
      [`scenario=${scenario}`, createTabStep(tabName)],
    ]),
  );

/** Each state is the preview's query string followed by the steps that reach it. */
export const SCREEN_STATES = {
  ...createTabStates('Play', ['empty', 'one-round', 'season', 'in-progress', 'long-names']),
  'play-first-round': ['scenario=empty', startPinehurstRound, createPressStep('Close logger')],
  'play-loading': ['fault=slow-read'],
  'play-conflict': ['scenario=in-progress', createPressStep('Start round')],
  'search-first-use': ['scenario=empty', createSearchStep('')],
  'search-recent': ['scenario=season', createSearchStep('')],
  'search-results': ['scenario=season', createSearchStep('pine'), createTextStep('Pinehurst No. 2')],
  'search-no-match': ['scenario=empty', createSearchStep('zzyzx'), createTextStep('No course matches')],
  'search-catalog-loading': ['fault=slow-catalog', createSearchStep('pine')],
  'search-catalog-failed': ['fault=catalog', createSearchStep('pine'), createTextStep('didn’t load')],
  'search-added': ['scenario=season', openEditor, addCourse, createTextStep('Just added')],
  'setup-played': ['scenario=season', createPressStep('Start round', /^Alder Creek · Millbrook/)],
  'setup-nine': ['scenario=season', createPressStep('Start round', /^Cedar Nine · Millbrook/)],
  'setup-no-tee': ['scenario=empty', openPinehurstSetup, createPressStep('Start')],
  'setup-long-name': [
    'scenario=long-names',
    createPressStep('Start round', 'Abandon round', /Water · 18 holes$/),
  ],
  'editor-new': ['scenario=empty', openEditor],
  'editor-errors': ['scenario=empty', openEditor, enterInvalidCourse],
  'editor-discard': ['scenario=empty', openEditor, enterInvalidCourse, createPressStep('Back')],
  'editor-played': [
    'scenario=season',
    createPressStep('Start round', /^Alder Creek · Millbrook/, 'Edit course'),
    createChoiceStep('White', 'Holes: 9'),
    createPressStep('Remove tee'),
  ],
  'editor-failed-write': ['fault=write', openEditor, addCourse, waitForToast],
  'logger-new': ['scenario=empty', startPinehurstRound],
  'logger-frustrated': [
    'scenario=in-progress',
    resumeRound,
    createPressStep('Increase score', 'Increase score', 'Increase penalties'),
    createChoiceStep('Tee shot: Right', 'Approach: Short', 'Commitment: 3', 'Emotion: Frustrated'),
  ],
  'logger-recap': [
    'scenario=in-progress',
    resumeRound,
    createChoiceStep('Commitment: 2', 'Emotion: Frustrated', 'Expectation: Below'),
    createTextStep('Hole 6: par'),
  ],
  'logger-putts-error': ['scenario=in-progress', resumeRound, createPressStep(/^Hole 7/, 'Increase putts')],
  'logger-penalties-error': [
    'scenario=empty',
    startPinehurstRound,
    createPressStep('Increase penalties', 'Increase penalties'),
  ],
  'logger-failed-write': ['scenario=in-progress&fault=write', resumeRound, fillRequiredFields, waitForToast],
  'logger-menu': ['scenario=in-progress', resumeRound, createPressStep('Previous hole', 'Hole menu')],
  'logger-correct-par': ['scenario=in-progress', resumeRound, createPressStep('Hole menu', 'Correct par')],
  'breathing-running': [
    'scenario=in-progress',
    resumeRound,
    createPressStep(/^Let It Go/),
    (page) => page.waitForTimeout(2000),
  ],
  'breathing-complete': [
    'scenario=in-progress',
    resumeRound,
    createPressStep(/^Let It Go/),
    completeBreathing,
  ],
  'summary-no-holes': ['scenario=empty', startPinehurstRound, openSummary],
  'summary-partial': ['scenario=in-progress', resumeRound, openSummary],
  'summary-confirm': ['scenario=in-progress', resumeRound, openSummary, createPressStep('Finish')],
  'summary-full': ['scenario=last-hole', resumeRound, fillRequiredFields, createTextStep('Round summary')],
  'detail-full': ['scenario=season', openLastRound],
  'detail-in-progress': ['scenario=long-names', createTabStep('Rounds'), createPressStep(/· In progress ·/)],
  'detail-edit-round': [
    'scenario=season',
    openLastRound,
    createPressStep(/^Edit date/),
    createChoiceStep('Holes: 9'),
  ],
  'detail-edit-hole': ['scenario=season', openLastRound, createPressStep(/^Edit hole 3 /)],
  'detail-delete': ['scenario=season', openLastRound, createPressStep('Delete')],
  ...createTabStates('Rounds', ['empty', 'one-round', 'in-progress', 'thousand-rounds', 'long-names']),
  'rounds-swiped': ['scenario=season', createTabStep('Rounds'), swipeFirstRound],
  ...createTabStates('Trends', ['empty', 'two-rounds', 'three-rounds', 'nine-rounds', 'season']),
  ...createTabStates('Trends', ['nines-only', 'long-names', 'commitment-worse', 'under-par']),
  'trends-thousand-rounds': [
    'scenario=thousand-rounds',
    createTabStep('Trends'),
    createChoiceStep('Rounds shown: All'),
  ],
  'trends-explanation': [
    'scenario=season',
    createTabStep('Trends'),
    createPressStep('About the mental score'),
  ],
  ...createTabStates('Patterns', [
    'empty',
    'one-round',
    'season',
    'long-names',
    'commitment-worse',
    'under-par',
  ]),
  settings: ['scenario=season', createPressStep('Settings')],
  'settings-delete-all': ['scenario=season', openDeleteAll, typeConfirmation],
  'settings-failed-write': [
    'scenario=season&fault=write',
    openDeleteAll,
    typeConfirmation,
    createPressStep('Delete everything'),
    waitForToast,
  ],
  'error-corrupt': ['fault=corrupt'],
  'error-newer': ['fault=newer'],
};

/** One state of each screen and of a sheet. These are also checked and captured with text at 200%. */
export const MAIN_STATE_NAMES = [
  'play-empty',
  'play-in-progress',
  'play-conflict',
  'search-results',
  'setup-played',
  'editor-played',
  'logger-recap',
  'breathing-running',
  'summary-full',
  'detail-full',
  'rounds-in-progress',
  'trends-season',
  'patterns-season',
  'settings',
];

export async function openState(page, stateName, textScale = 1) {
  const [query, ...steps] = SCREEN_STATES[stateName];
  await page.goto(`/?${query}&textScale=${textScale}`);
  await page.getByRole('button').first().waitFor({ timeout: 60_000 });
  for (const step of steps) await step(page);
  if (!query.includes('slow-read')) await page.getByRole('progressbar').waitFor({ state: 'hidden' });
}
