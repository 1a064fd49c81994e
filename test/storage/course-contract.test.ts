import { storeHistory } from '@/dev/history';
import { loadCatalog } from '@/lib/data/load-catalog';
import { DEFAULT_SETTINGS } from '@/lib/golf/settings';
import { buildCatalogCourse, buildCourse, buildRound, buildRounds } from '@/test/support/builders';
import { REPOSITORY_FACTORIES } from '@/test/support/repository-contract';

const CATALOG_ROUND = { courseId: 'catalog:pine-valley', teeBoxId: 'catalog:pine-valley:Middle' };

describe.each(REPOSITORY_FACTORIES)('%s repository', (_name, createRepository) => {
  let repository;
  beforeEach(async () => {
    repository = await createRepository();
  });

  const loadCourses = (version, records) =>
    loadCatalog(repository, { version, loadRecords: async () => records });
  const storePlayedCourse = () =>
    storeHistory(repository, { courses: [buildCourse()], rounds: [buildRound()] });

  async function searchNames(query) {
    const { stored, catalog } = await repository.searchCourses(query);
    return [...stored, ...catalog].map(({ name }) => name);
  }

  describe('courses', () => {
    test.each([`Bob's "Pub"; DROP TABLE courses;--`, '100% Señor', '⛳ 🌲', '[1, 2]', 'null', '007'])(
      'the name %s is stored and found as typed',
      async (name) => {
        const course = buildCourse({ name });
        course.teeBoxes[0].name = name;
        await repository.saveCourse(course);
        expect(await repository.getCourse('alder')).toEqual(course);
        expect(await searchNames(name)).toEqual([name]);
      },
    );

    test('editing a course changes no logged hole', async () => {
      await storePlayedCourse();
      await repository.saveCourse(buildCourse({ pars: Array(18).fill(5) }));
      expect((await repository.getRound('round-1')).entries).toEqual(buildRound().entries);
    });

    test('a played tee box cannot be removed', async () => {
      await storePlayedCourse();
      await expect(
        repository.saveCourse(buildCourse({ teeBoxes: buildCourse().teeBoxes.slice(1) })),
      ).rejects.toThrow('teeBoxId white');
    });

    test('a played back nine cannot be removed', async () => {
      await storePlayedCourse();
      await expect(repository.saveCourse(buildCourse({ pars: Array(9).fill(4) }))).rejects.toThrow(
        'holes 10-18',
      );
    });

    test('a course with rounds cannot be deleted', async () => {
      await storePlayedCourse();
      await expect(repository.deleteCourse('alder')).rejects.toThrow();
      expect(await repository.getCourse('alder')).not.toBeNull();
    });

    test('usage lists the tee last played first', async () => {
      await storeHistory(repository, {
        courses: [buildCourse()],
        rounds: buildRounds([{}, { teeBoxId: 'blue' }]),
      });
      expect((await repository.getCourseUsage('alder')).playedTeeBoxIds).toEqual(['blue', 'white']);
    });
  });

  describe('search', () => {
    const loadNames = (...names) =>
      loadCourses(
        '1',
        names.map((name) => buildCatalogCourse({ catalogId: name, name })),
      );

    test.each([
      ['king’s', "King's Links"],
      ["king's", "King's Links"],
      ['KINGS', "King's Links"],
      ['pine tor', 'Torrey Pines'],
      ['st. andrews', 'St Andrews'],
      ['chateau', 'Château Élan'],
      ['ÉLAN', 'Château Élan'],
      ['bel air', 'Bel-Air'],
      ['belair', 'Bel-Air'],
      ['torrey camden', 'Torrey Pines'],
      ['%%', 'Odd %% Nine'],
    ])('"%s" finds only "%s"', async (query, expectedName) => {
      await loadNames("King's Links", 'Torrey Pines', 'St Andrews', 'Château Élan', 'Bel-Air', 'Odd %% Nine');
      expect(await searchNames(query)).toEqual([expectedName]);
    });

    test.each(['%%', '__', '""', '**', "' OR 1=1 --"])(
      '"%s" is plain text and matches nothing',
      async (query) => {
        await loadNames('Torrey Pines');
        expect(await searchNames(query)).toEqual([]);
      },
    );

    test('a featured course precedes equally good matches', async () => {
      await loadCourses('1', [
        buildCatalogCourse({ catalogId: 'a', name: 'Pine Acres' }),
        buildCatalogCourse({ isFeatured: true }),
      ]);
      expect(await searchNames('pine')).toEqual(['Pine Valley', 'Pine Acres']);
    });

    test('ranks own courses, name prefixes, other name matches, then cities', async () => {
      await repository.saveCourse(buildCourse({ name: 'Zed Pines' }));
      const named = ['Alpine', 'Torrey Pines', 'Pinehurst'].map((name) =>
        buildCatalogCourse({ catalogId: name, name }),
      );
      await loadCourses('1', [buildCatalogCourse({ name: 'Aaa', city: 'Pine Hill' }), ...named]);
      expect(await searchNames('pine')).toEqual(['Zed Pines', 'Pinehurst', 'Torrey Pines', 'Alpine', 'Aaa']);
    });
  });

  describe('catalog courses', () => {
    beforeEach(() =>
      loadCourses('1', [buildCatalogCourse({ teeBoxes: [{ name: 'Back', yardages: Array(18).fill(410) }] })]),
    );

    test('offer Back, Middle and Forward, with no invented yardage', async () => {
      const { teeBoxes } = await repository.getCourse(CATALOG_ROUND.courseId);
      expect(teeBoxes.map(({ name, yardages }) => [name, yardages[0]])).toEqual([
        ['Back', 410],
        ['Middle', null],
        ['Forward', null],
      ]);
    });

    test('are copied once by play, and search shows the copy instead', async () => {
      await storeHistory(repository, { courses: [], rounds: buildRounds([CATALOG_ROUND, CATALOG_ROUND]) });
      expect(await repository.searchCourses('pine')).toMatchObject({
        stored: [{ name: 'Pine Valley' }],
        catalog: [],
      });
    });

    test('a corrected par and earlier rounds survive a new catalog version', async () => {
      await storeHistory(repository, { courses: [], rounds: buildRounds([CATALOG_ROUND, CATALOG_ROUND]) });
      await repository.correctPar('round-2', 1, 5);
      await loadCourses('2', [buildCatalogCourse({ name: 'Renamed', pars: Array(18).fill(3) })]);
      const [earlier, corrected] = await repository.listRounds();
      expect(earlier).toMatchObject({ courseName: 'Pine Valley', entries: buildRound().entries });
      expect(corrected.entries[0].par).toBe(5);
      expect((await repository.getCourse(CATALOG_ROUND.courseId)).holes.slice(0, 2)).toMatchObject([
        { par: 5 },
        { par: 4 },
      ]);
    });

    test('deleting all data keeps the catalog alone', async () => {
      await storePlayedCourse();
      await repository.saveSettings({ autoAdvance: false, haptics: false });
      await repository.deleteAllData();
      expect(await repository.countRecords()).toEqual({ roundCount: 0, courseCount: 0 });
      expect(await repository.getSettings()).toEqual(DEFAULT_SETTINGS);
      expect(await searchNames('pine')).toEqual(['Pine Valley']);
    });
  });
});
