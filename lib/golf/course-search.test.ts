import { createSearchKey, parseSearchQuery, splitByMatches } from './course-search';

test.each([
  ['Torrey Pines', 'pine tor', '[Tor]rey [Pine]s'],
  ['King’s Links', 'KINGS', '[King’s] Links'],
  ['Cafe\u0301 Nine', 'café', '[Cafe\u0301] Nine'],
  ['⛳ Dunes 🌲', 'dunes', '⛳ [Dunes] 🌲'],
  ['Alder Creek', '', 'Alder Creek'],
])('"%s" searched for "%s" is highlighted as "%s"', (name, query, expectedText) => {
  const segments = splitByMatches(name, query);
  expect(segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('')).toBe(expectedText);
});

test('a dotted initialism is one term', () => {
  expect(parseSearchQuery('T.P.C. st. andrews').terms).toEqual(['tpc', 'st', 'andrews']);
});

test('letters without a decomposition lose their accents too', () => {
  expect(createSearchKey('Bjørn Łódź Straße')).toBe('bjorn lodz strasse');
});
