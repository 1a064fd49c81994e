import { copyCatalogCourse, getCatalogCourseId } from '@/lib/golf/catalog-course';
import { assertCourseCoversRounds, courseSchema } from '@/lib/golf/course';
import { MAX_CATALOG_RESULT_COUNT } from '@/lib/golf/course-search';
import { holeDraftSchema, holeEntrySchema, parSchema } from '@/lib/golf/hole';
import { sortByPlayOrder } from '@/lib/golf/play-order';
import { isCompleted, newRoundSchema, roundChangeSchema, sortRounds, usesBackNine } from '@/lib/golf/round';
import {
  assertHoleInRound,
  assertHoleIsClearable,
  assertRoundAcceptsChange,
  assertRoundFitsCourse,
  assertRoundIsFinishable,
} from '@/lib/golf/round-rules';
import { DEFAULT_SETTINGS, settingsSchema } from '@/lib/golf/settings';

import { compareByName, searchListings } from './search-in-memory';

const createGolferData = () => ({ courses: new Map(), rounds: new Map(), settings: DEFAULT_SETTINGS });
const getListing = ({ id, name, city, holeCount }) => ({ id, name, city, holeCount });
const omitHole = (holes, holeNumber) => holes.filter((hole) => hole.holeNumber !== holeNumber);
const cloneValue = (value) => (value === undefined ? value : JSON.parse(JSON.stringify(value)));

/**
 * The Repository without SQLite. `failWrites(...names)` makes the named write methods reject, or all of
 * them when no name is given, until `allowWrites()`.
 */
export function createInMemoryRepository(getNow) {
  let data = createGolferData();
  const catalog = { version: null, courses: new Map() };
  let failingNames = [];

  const getTimestamp = () => getNow().toISOString();
  const getOrderedRounds = () => sortRounds([...data.rounds.values()]);
  const addCourseName = ({ drafts: _drafts, ...round }) => ({
    ...round,
    courseName: data.courses.get(round.courseId).name,
  });

  function requireRound(roundId) {
    if (!data.rounds.has(roundId)) throw new Error(`roundId ${roundId} does not exist`);
    return data.rounds.get(roundId);
  }

  function requireHoleRound(roundId, holeNumber) {
    assertHoleInRound(requireRound(roundId), holeNumber);
    return requireRound(roundId);
  }

  const reads = {
    listCourses() {
      const lastRounds = getOrderedRounds().reverse();
      const findLastIndex = (course) => lastRounds.findIndex((round) => round.courseId === course.id);
      const courses = [...data.courses.values()];
      const played = courses.filter((course) => findLastIndex(course) >= 0);
      return [
        ...played.sort((first, second) => findLastIndex(first) - findLastIndex(second)),
        ...courses.filter((course) => !played.includes(course)).sort(compareByName),
      ].map((course) => ({
        ...getListing(course),
        lastPlayedDate: lastRounds[findLastIndex(course)]?.date ?? null,
      }));
    },
    searchCourses(query) {
      const isFeatured = ({ id }) => catalog.courses.get(id).isFeatured === true;
      const uncopiedIds = [...catalog.courses.keys()].filter((id) => !data.courses.has(id));
      return {
        stored: searchListings([...data.courses.values()].map(getListing), query),
        catalog: searchListings(uncopiedIds.map(reads.getCourse).map(getListing), query, isFeatured).slice(
          0,
          MAX_CATALOG_RESULT_COUNT,
        ),
      };
    },
    getCourse(courseId) {
      const catalogCourse = catalog.courses.get(courseId);
      return (
        data.courses.get(courseId) ??
        (catalogCourse ? copyCatalogCourse(catalogCourse, getTimestamp()) : null)
      );
    },
    getCourseUsage(courseId) {
      const rounds = getOrderedRounds().filter((round) => round.courseId === courseId);
      return {
        isStored: data.courses.has(courseId),
        roundCount: rounds.length,
        playedTeeBoxIds: [...new Set(rounds.reverse().map((round) => round.teeBoxId))],
        isBackNinePlayed: rounds.some(usesBackNine),
      };
    },
    getCatalogVersion: () => catalog.version,
    listRounds: () => getOrderedRounds().map(addCourseName),
    listRecentRounds: (roundCount) => reads.listRounds().filter(isCompleted).slice(-roundCount),
    getRound(roundId) {
      const round = data.rounds.get(roundId);
      return round
        ? { ...addCourseName(round), course: data.courses.get(round.courseId), drafts: round.drafts }
        : null;
    },
    getRoundInProgressId: () => getOrderedRounds().find((round) => !isCompleted(round))?.id ?? null,
    getSettings: () => data.settings,
    countRecords: () => ({ roundCount: data.rounds.size, courseCount: data.courses.size }),
  };

  // Each write checks everything before its first mutation, which makes it atomic.
  const writes = {
    saveCourse(input) {
      const course = courseSchema.parse(input);
      assertCourseCoversRounds(course, reads.getCourseUsage(course.id));
      data.courses.set(course.id, course);
    },
    deleteCourse(courseId) {
      if (reads.getCourseUsage(courseId).roundCount > 0) throw new Error(`course ${courseId} has rounds`);
      data.courses.delete(courseId);
    },
    clearCatalog() {
      catalog.version = null;
      catalog.courses.clear();
    },
    addCatalogCourses(courses) {
      for (const course of courses) catalog.courses.set(getCatalogCourseId(course.catalogId), course);
    },
    setCatalogVersion(version) {
      catalog.version = version;
    },
    startRound(input) {
      const round = newRoundSchema.parse(input);
      const course = reads.getCourse(round.courseId);
      if (!course) throw new Error(`courseId ${round.courseId} does not exist`);
      assertRoundFitsCourse(round, course);
      if (data.rounds.has(round.id)) throw new Error(`roundId ${round.id} already exists`);
      if (reads.getRoundInProgressId() !== null) throw new Error('another round has status in_progress');
      data.courses.set(course.id, course);
      data.rounds.set(round.id, {
        ...round,
        status: 'in_progress',
        completedAt: null,
        entries: [],
        drafts: [],
      });
    },
    updateRound(roundId, input) {
      const change = roundChangeSchema.parse(input);
      const round = requireRound(roundId);
      assertRoundAcceptsChange(reads.getRound(roundId), change);
      Object.assign(round, change);
    },
    finishRound(roundId) {
      const round = requireRound(roundId);
      assertRoundIsFinishable(round);
      Object.assign(round, {
        status: 'completed',
        completedAt: round.completedAt ?? getTimestamp(),
        drafts: [],
      });
    },
    deleteRound(roundId) {
      data.rounds.delete(roundId);
    },
    saveEntry(roundId, input) {
      const entry = holeEntrySchema.parse(input);
      const round = requireHoleRound(roundId, entry.holeNumber);
      round.entries = sortByPlayOrder([...omitHole(round.entries, entry.holeNumber), entry], round.startHole);
      round.drafts = omitHole(round.drafts, entry.holeNumber);
    },
    saveDraft(roundId, input) {
      const draft = holeDraftSchema.parse(input);
      const round = requireHoleRound(roundId, draft.holeNumber);
      round.drafts = [...omitHole(round.drafts, draft.holeNumber), draft];
      for (const entry of round.entries)
        if (entry.holeNumber === draft.holeNumber) entry.resetUsed = draft.resetUsed;
    },
    clearHole(roundId, holeNumber) {
      const round = requireHoleRound(roundId, holeNumber);
      assertHoleIsClearable(round, holeNumber);
      round.entries = omitHole(round.entries, holeNumber);
      round.drafts = omitHole(round.drafts, holeNumber);
    },
    correctPar(roundId, holeNumber, input) {
      const par = parSchema.parse(input);
      const round = requireHoleRound(roundId, holeNumber);
      for (const hole of [...round.entries, ...round.drafts])
        if (hole.holeNumber === holeNumber) hole.par = par;
      data.courses.get(round.courseId).holes[holeNumber - 1].par = par;
    },
    saveSettings(settings) {
      data.settings = settingsSchema.parse(settings);
    },
    deleteAllData() {
      data = createGolferData();
    },
  };

  const methods = Object.entries({ ...reads, ...writes }).map(([name, method]) => [
    name,
    async (...args) => {
      if (failingNames.includes(name)) throw new Error(`injected failure of ${name}`);
      return cloneValue(method(...args));
    },
  ]);
  return {
    ...Object.fromEntries(methods),
    failWrites: (...names) => (failingNames = names.length > 0 ? names : Object.keys(writes)),
    allowWrites: () => (failingNames = []),
  };
}
