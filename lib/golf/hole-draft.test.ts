import { buildDraft } from '@/test/support/builders';

import { findStrokeError } from './hole';
import { applyHoleChange, convertDraftToEntry, createHoleDraft } from './hole-draft';

test.each([
  [6, 2],
  [4, 2],
  [3, 1],
  [2, 1],
  [1, 0],
])('on a new par 4, score %i defaults to %i putts', (score, expectedPutts) => {
  expect(applyHoleChange(createHoleDraft(1, 4), { score }).putts).toBe(expectedPutts);
});

test('putts that the golfer set do not follow the score', () => {
  const draft = applyHoleChange(createHoleDraft(1, 4), { putts: 3 });
  expect(applyHoleChange(draft, { score: 3 }).putts).toBe(3);
});

test.each(['commitment', 'emotion', 'expectation'])('a draft without %s is not an entry', (field) => {
  expect(convertDraftToEntry(buildDraft({ emotion: 'calm', expectation: 'met', [field]: null }))).toBeNull();
});

test.each([
  [{ score: 1, putts: 0, penalties: 0 }, undefined],
  [{ score: 4, putts: 2, penalties: 1 }, undefined],
  [{ score: 1, putts: 1, penalties: 0 }, 'Putts exceed strokes'],
  [{ score: 4, putts: 5, penalties: 0 }, 'Putts exceed strokes'],
  [{ score: 4, putts: 2, penalties: 2 }, 'Putts and penalties exceed strokes'],
])('the stroke error of %j is %s', (hole, expectedMessage) => {
  expect(findStrokeError(hole)?.message).toBe(expectedMessage);
});

test('default putts do not change with an unrelated tap after par is corrected', () => {
  expect(applyHoleChange({ ...createHoleDraft(1, 4), par: 5 }, { routineDone: true }).putts).toBe(2);
});
