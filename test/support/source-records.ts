import { gzipSync } from 'node:zlib';

import { computeSha256 } from '@/scripts/catalog/releases';

export const SOURCE_PARS = [4, 5, 4, 3, 4, 4, 3, 5, 4, 4, 4, 3, 5, 4, 4, 3, 4, 5];

/** An invented course in the shape of an OpenGolfAPI record. */
export function buildSourceRecord({ pars = SOURCE_PARS, ...overrides } = {}) {
  return {
    id: 'a',
    name: 'Otter Run',
    city: 'Easton',
    state: 'VT',
    par: pars.reduce((total, par) => total + par, 0),
    total_yardage: null,
    scorecard: pars.map((par, index) => ({ hole: index + 1, par, handicap_index: index + 1 })),
    ...overrides,
  };
}

/** Returns a release of one record, with the `content` of its file. */
export function buildRelease(fileName) {
  const content = gzipSync(`${JSON.stringify({ type: 'Feature', properties: buildSourceRecord() })}\n`);
  return { fileName, sha256: computeSha256(content), content };
}
