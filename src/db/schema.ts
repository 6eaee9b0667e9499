/** The read-only content database. Columns named `…Key` hold search keys; `titles` is JSON. */
export const SCHEMA = `
CREATE TABLE catalog (name TEXT PRIMARY KEY, entries TEXT NOT NULL) WITHOUT ROWID;

CREATE TABLE section (
  id TEXT PRIMARY KEY, titles TEXT, folder INTEGER NOT NULL, unreviewed INTEGER NOT NULL,
  nextId TEXT, sets TEXT, easterOffset INTEGER
) WITHOUT ROWID;

-- What only some kinds of block have is JSON in detail.
CREATE TABLE block (
  sectionId TEXT NOT NULL, "order" INTEGER NOT NULL, key TEXT NOT NULL, kind TEXT NOT NULL,
  de TEXT, cop TEXT, copTranslit TEXT, ar TEXT, rubricEn TEXT, rubricAr TEXT,
  linkTarget TEXT, placeholderKey TEXT, detail TEXT,
  PRIMARY KEY (sectionId, "order")
) WITHOUT ROWID;

-- The tables of contents. A node opens the text rootId at rowPath, and stands within the
-- folder or text withinId.
CREATE TABLE contents (
  position INTEGER PRIMARY KEY, bookId TEXT NOT NULL, id TEXT NOT NULL, parentId TEXT NOT NULL,
  depth INTEGER NOT NULL, sectionId TEXT NOT NULL, rootId TEXT NOT NULL, rowPath TEXT,
  withinId TEXT NOT NULL, hasChildren INTEGER NOT NULL, titleKey TEXT NOT NULL
);
CREATE INDEX contentsByParent ON contents (parentId);

CREATE TABLE passage (ref TEXT PRIMARY KEY, verseRefs TEXT NOT NULL) WITHOUT ROWID;
CREATE TABLE verse (ref TEXT PRIMARY KEY, cop TEXT, copTranslit TEXT, ar TEXT) WITHOUT ROWID;
CREATE TABLE bibleText (
  translationId TEXT NOT NULL, ref TEXT NOT NULL, de TEXT NOT NULL,
  PRIMARY KEY (translationId, ref)
) WITHOUT ROWID;

CREATE TABLE katamerosEntry (key TEXT PRIMARY KEY, readings TEXT NOT NULL) WITHOUT ROWID;
CREATE TABLE synaxariumEntry (
  copticMonth INTEGER NOT NULL, copticDay INTEGER NOT NULL, "order" INTEGER NOT NULL,
  titles TEXT NOT NULL, sectionId TEXT,
  PRIMARY KEY (copticMonth, copticDay, "order")
) WITHOUT ROWID;

-- In alphabetical order.
CREATE TABLE hymn (
  position INTEGER PRIMARY KEY, sectionId TEXT NOT NULL, titleAr TEXT NOT NULL,
  firstLetter TEXT NOT NULL, titleKey TEXT NOT NULL
);

-- One row for each section or passage, whose textKey has one line for each block or verse.
CREATE TABLE search (
  position INTEGER PRIMARY KEY, bookId TEXT NOT NULL, sectionId TEXT, ref TEXT,
  titleId TEXT NOT NULL, rootId TEXT NOT NULL, rowPath TEXT NOT NULL, hymnPosition INTEGER,
  textKey TEXT NOT NULL
);
`;

export const BLOCK_COLUMNS = [
  'key',
  'kind',
  'de',
  'cop',
  'copTranslit',
  'ar',
  'rubricEn',
  'rubricAr',
  'linkTarget',
  'placeholderKey',
] as const;
