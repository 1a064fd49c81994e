import { createSearchKey, parseSearchQuery } from '@/lib/golf/course-search';
import { compareText } from '@/lib/golf/round';

/** Filters and ranks course listings as CourseRepository.searchCourses specifies. */
export function searchListings(listings, queryText, isFeatured = () => false) {
  const { terms, isLiteral } = parseSearchQuery(queryText);
  const getKey = isLiteral ? (text) => text : createSearchKey;
  const getRank = ({ name }) => {
    const nameKey = getKey(name);
    if (!terms.every((term) => nameKey.includes(term))) return 3;
    if (nameKey.startsWith(terms.join(' '))) return 0;
    return ` ${nameKey}`.includes(` ${terms[0]}`) ? 1 : 2;
  };
  return listings
    .filter(({ name, city }) =>
      terms.every((term) => getKey(name).includes(term) || getKey(city).includes(term)),
    )
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) ||
        isFeatured(second) - isFeatured(first) ||
        compareByName(first, second),
    );
}

export function compareByName(first, second) {
  return (
    compareText(createSearchKey(first.name), createSearchKey(second.name)) || compareText(first.id, second.id)
  );
}
