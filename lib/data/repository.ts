import type { CatalogCourse } from '@/lib/golf/catalog-course';
import type { Course, CourseUsage, HoleCount } from '@/lib/golf/course';
import type { HoleDraft, HoleEntry } from '@/lib/golf/hole';
import type { NewRound, Round, RoundChange, RoundDetail } from '@/lib/golf/round';
import type { Settings } from '@/lib/golf/settings';

export type CourseListing = { id: string; name: string; city: string; holeCount: HoleCount };
export type StoredCourseListing = CourseListing & { lastPlayedDate: string | null };
export type CourseSearchResult = { stored: CourseListing[]; catalog: CourseListing[] };
export type RecordCounts = { roundCount: number; courseCount: number };

export interface CourseRepository {
  /** Returns the most recently played courses first, then the unplayed ones by name. */
  listCourses(): Promise<StoredCourseListing[]>;
  /**
   * Orders each list: names that start with `query`, names with a word that starts with its first term,
   * other name matches, then city matches; within each, featured courses first and then by name.
   * `catalog` omits copied courses and has at most MAX_CATALOG_RESULT_COUNT elements.
   */
  searchCourses(query: string): Promise<CourseSearchResult>;
  /** Returns the stored course, or an unstored copy when `courseId` names a catalog course. */
  getCourse(courseId: string): Promise<Course | null>;
  getCourseUsage(courseId: string): Promise<CourseUsage>;
  /** Inserts or updates. Rejects when it would remove a tee box or a nine that a round uses. */
  saveCourse(course: Course): Promise<void>;
  /** Rejects when the course has rounds. */
  deleteCourse(courseId: string): Promise<void>;
}

export interface CatalogRepository {
  /** Returns null until a load has completed. */
  getCatalogVersion(): Promise<string | null>;
  /** Removes the catalog and its version. Copied courses are unaffected. */
  clearCatalog(): Promise<void>;
  addCatalogCourses(courses: CatalogCourse[]): Promise<void>;
  setCatalogVersion(version: string): Promise<void>;
}

export interface RoundRepository {
  /** Returns every round in round order. */
  listRounds(): Promise<Round[]>;
  /** Returns the last `roundCount` completed rounds in round order. */
  listRecentRounds(roundCount: number): Promise<Round[]>;
  getRound(roundId: string): Promise<RoundDetail | null>;
  getRoundInProgressId(): Promise<string | null>;
  /** Copies a catalog course on its first play. Rejects while another round is in progress. */
  startRound(round: NewRound): Promise<void>;
  updateRound(roundId: string, change: RoundChange): Promise<void>;
  /** Completes the round and discards its drafts. Rejects when no hole is logged. */
  finishRound(roundId: string): Promise<void>;
  deleteRound(roundId: string): Promise<void>;
}

export interface HoleRepository {
  /** Inserts or replaces the entry and removes the hole's draft. */
  saveEntry(roundId: string, entry: HoleEntry): Promise<void>;
  /**
   * Inserts or replaces the draft. An entry of the same hole is kept, but takes the draft's `resetUsed`,
   * which must survive the draft being discarded.
   */
  saveDraft(roundId: string, draft: HoleDraft): Promise<void>;
  /** Removes the entry and the draft. Rejects for the only entry of a completed round. */
  clearHole(roundId: string, holeNumber: number): Promise<void>;
  /** Sets `par` on the hole's entry, its draft and the course. Other rounds keep their par. */
  correctPar(roundId: string, holeNumber: number, par: number): Promise<void>;
}

export interface SettingsRepository {
  getSettings(): Promise<Settings>;
  saveSettings(settings: Settings): Promise<void>;
  countRecords(): Promise<RecordCounts>;
  /** Removes rounds, drafts, stored courses and settings. Keeps the catalog. */
  deleteAllData(): Promise<void>;
}

/** Calls take effect in call order, and each write is atomic. */
export type Repository = CourseRepository &
  CatalogRepository &
  RoundRepository &
  HoleRepository &
  SettingsRepository;
