export const MIN_QUERY_LENGTH = 2;
export const MAX_CATALOG_RESULT_COUNT = 60;

const COMBINING_MARKS = /[\u0300-\u036f]|\ufe0f/g;
const APOSTROPHES = /['`\u00b4\u02bb\u02bc\u2018\u2019]/g;
const PUNCTUATION = /[!-/:-@[-`{-~\u00a1-\u00bf\u2010-\u205e]/g;

/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

/** A full stop between two single letters, as in "t.p.c". */
const INITIALISM_STOPS = /\b([a-z])\.(?=[a-z]\b)/g;

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '')
    .toLowerCase()
    .replace(/[øłđðıßæœ]/g, (letter) => LETTER_REPLACEMENTS[letter]);
}

/**
 * Returns `text` without case, accents or punctuation. The course tables store these keys, so a change
 * to this function needs a migration.
 */
export function createSearchKey(text: string): string {
  return foldText(text).replace(PUNCTUATION, '').replace(/\s+/g, ' ').trim();
}

/**
 * A course matches when each of `terms` is a substring of its name key or city key. A query of
 * punctuation alone has no key, so it `isLiteral` and is compared with the name and city as typed.
 */
export type SearchQuery = { terms: string[]; isLiteral: boolean };

export function parseSearchQuery(query: string): SearchQuery {
  const terms = foldText(query)
    .replace(INITIALISM_STOPS, '$1')
    .replace(PUNCTUATION, ' ')
    .split(/\s+/)
    .filter(Boolean);
  return terms.length > 0 ? { terms, isLiteral: false } : { terms: [query.trim()], isLiteral: true };
}

export type TextSegment = { text: string; isMatch: boolean };

/** Splits `text` into the segments that match a term of `query` and the segments between them. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const characters = Array.from(text);
  const characterKeys = characters.map((character) => (character === ' ' ? ' ' : createSearchKey(character)));
  const key = characterKeys.join('');
  const matchRanges = parseSearchQuery(query)
    .terms.filter((term) => term !== '' && key.includes(term))
    .map((term) => ({ start: key.indexOf(term), end: key.indexOf(term) + term.length }));

  const segments: TextSegment[] = [];
  let keyOffset = 0;
  characters.forEach((character, index) => {
    const previous = segments.at(-1);
    const isMatch = matchRanges.some(({ start, end }) => keyOffset >= start && keyOffset < end);
    // A combining mark has no key and must stay in the segment of its base character.
    if (previous && (previous.isMatch === isMatch || characterKeys[index] === '')) previous.text += character;
    else segments.push({ text: character, isMatch });
    keyOffset += characterKeys[index].length;
  });
  return segments;
}
