/** Raise it with any change to these tables, the labels, the folding or the scanner: the index is then rebuilt. */
export const INDEX_VERSION = 2;

export const IS_INDEX_USABLE = `EXISTS (SELECT 1 FROM indexFormat WHERE version = ${INDEX_VERSION})`;

export const WORD_TABLES = ['searchTitles', 'searchTexts'] as const;
export type WordTable = (typeof WORD_TABLES)[number];

export const INDEX_TABLES = ['searchEntries', 'searchPassages', ...WORD_TABLES] as const;
export type IndexTable = (typeof INDEX_TABLES)[number];

/** Words arrive folded and spaced, so the tokenizer's categories are widened until it splits on spaces only. */
const FTS5 = `fts5(
  words, content = '', contentless_delete = 1, prefix = '1 2 3',
  tokenize = "unicode61 remove_diacritics 2 categories 'L* N* M* S* P* Co Cf'"
)`;

/**
 * A note's `slot` is its rowid in each table. Slots rise with each edit, so FTS5 meets the newest matches first and
 * can stop early. An entry without a `size` is waiting to be indexed. No foreign key leads to the notes, so
 * damage here cannot stop a write there.
 */
export const CREATE_INDEX = `
CREATE TABLE searchEntries (
  slot INTEGER PRIMARY KEY,
  noteId TEXT NOT NULL UNIQUE,
  updatedAt INTEGER NOT NULL,
  createdAt INTEGER,
  calendarDate TEXT,
  size INTEGER,
  titleWords TEXT
);
CREATE INDEX searchEntriesWaiting ON searchEntries (slot) WHERE size IS NULL;

CREATE TABLE searchPassages (
  slot INTEGER NOT NULL,
  start INTEGER NOT NULL,
  length INTEGER NOT NULL,
  words TEXT NOT NULL,
  PRIMARY KEY (slot, start)
) WITHOUT ROWID;

CREATE VIRTUAL TABLE searchTitles USING ${FTS5};
CREATE VIRTUAL TABLE searchTexts USING ${FTS5};
`;
