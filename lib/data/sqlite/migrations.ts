/**
 * Element n migrates database format n to n + 1; `PRAGMA user_version` holds the format.
 * A released element is never edited. Add one, with a fixture in test/fixtures/.
 */
export const MIGRATIONS: readonly string[] = [
  `
CREATE TABLE courses (
  id TEXT PRIMARY KEY,
  source TEXT NOT NULL CHECK (source IN ('catalog', 'user')),
  catalog_id TEXT UNIQUE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  city TEXT NOT NULL,
  hole_count INTEGER NOT NULL CHECK (hole_count IN (9, 18)),
  created_at TEXT NOT NULL,
  name_key TEXT NOT NULL,
  city_key TEXT NOT NULL,
  CHECK ((source = 'catalog') = (catalog_id IS NOT NULL))
) STRICT;

CREATE TABLE course_holes (
  course_id TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
  number INTEGER NOT NULL CHECK (number BETWEEN 1 AND 18),
  par INTEGER NOT NULL CHECK (par BETWEEN 3 AND 5),
  handicap_index INTEGER CHECK (handicap_index BETWEEN 1 AND 18),
  PRIMARY KEY (course_id, number)
) STRICT, WITHOUT ROWID;

CREATE TABLE tee_boxes (
  course_id TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  position INTEGER NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  yardages TEXT NOT NULL CHECK (json_array_length(yardages) IN (9, 18)),
  PRIMARY KEY (course_id, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE rounds (
  id TEXT PRIMARY KEY,
  course_id TEXT NOT NULL REFERENCES courses (id),
  tee_box_id TEXT NOT NULL,
  date TEXT NOT NULL CHECK (date IS date(date)),
  hole_count INTEGER NOT NULL CHECK (hole_count IN (9, 18)),
  start_hole INTEGER NOT NULL CHECK (start_hole IN (1, 10)),
  status TEXT NOT NULL CHECK (status IN ('in_progress', 'completed')),
  created_at TEXT NOT NULL,
  completed_at TEXT,
  CHECK ((status = 'completed') = (completed_at IS NOT NULL)),
  FOREIGN KEY (course_id, tee_box_id) REFERENCES tee_boxes (course_id, id)
) STRICT;

CREATE UNIQUE INDEX rounds_single_in_progress ON rounds (status) WHERE status = 'in_progress';
CREATE INDEX rounds_by_order ON rounds (date, created_at, id);
CREATE INDEX rounds_by_course ON rounds (course_id, date, created_at, id);

CREATE TABLE hole_entries (
  round_id TEXT NOT NULL REFERENCES rounds (id) ON DELETE CASCADE,
  hole_number INTEGER NOT NULL CHECK (hole_number BETWEEN 1 AND 18),
  par INTEGER NOT NULL CHECK (par BETWEEN 3 AND 5),
  score INTEGER NOT NULL CHECK (score BETWEEN 1 AND 15),
  putts INTEGER NOT NULL CHECK (putts BETWEEN 0 AND 6),
  tee_shot TEXT CHECK (tee_shot IN ('fairway', 'left', 'right')),
  approach_miss TEXT CHECK (approach_miss IN ('green', 'left', 'right', 'long', 'short')),
  penalties INTEGER NOT NULL CHECK (penalties BETWEEN 0 AND 5),
  commitment INTEGER NOT NULL CHECK (commitment BETWEEN 1 AND 5),
  routine_done INTEGER NOT NULL CHECK (routine_done IN (0, 1)),
  emotion TEXT NOT NULL CHECK (emotion IN ('locked_in', 'calm', 'neutral', 'frustrated')),
  expectation TEXT NOT NULL CHECK (expectation IN ('below', 'met', 'exceeded')),
  reset_used INTEGER NOT NULL CHECK (reset_used IN (0, 1)),
  saved_at TEXT NOT NULL,
  CHECK (putts + penalties < score),
  PRIMARY KEY (round_id, hole_number)
) STRICT, WITHOUT ROWID;

CREATE TABLE hole_drafts (
  round_id TEXT NOT NULL REFERENCES rounds (id) ON DELETE CASCADE,
  hole_number INTEGER NOT NULL CHECK (hole_number BETWEEN 1 AND 18),
  edit_sequence INTEGER NOT NULL,
  draft TEXT NOT NULL CHECK (draft ->> 'holeNumber' IS hole_number),
  PRIMARY KEY (round_id, hole_number)
) STRICT, WITHOUT ROWID;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  auto_advance INTEGER NOT NULL CHECK (auto_advance IN (0, 1)),
  haptics INTEGER NOT NULL CHECK (haptics IN (0, 1))
) STRICT;

CREATE TABLE catalog_courses (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  city TEXT NOT NULL,
  hole_count INTEGER NOT NULL CHECK (hole_count IN (9, 18)),
  name_key TEXT NOT NULL,
  city_key TEXT NOT NULL,
  is_featured INTEGER NOT NULL CHECK (is_featured IN (0, 1)),
  record TEXT NOT NULL
) STRICT;

CREATE TRIGGER catalog_courses_read_only BEFORE UPDATE ON catalog_courses
BEGIN SELECT RAISE(ABORT, 'catalog_courses is read-only'); END;

CREATE TABLE catalog_version (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  version TEXT NOT NULL
) STRICT;
`,
];
