/** The whole data model. Times are milliseconds since 1970; days are `YYYY-MM-DD`. */
export const NOTEBOOK_TABLES = `
CREATE TABLE folders (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  color TEXT NOT NULL,
  sortIndex INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
);

CREATE TABLE categories (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  updatedAt INTEGER NOT NULL
);

CREATE TABLE notes (
  id TEXT PRIMARY KEY NOT NULL,
  folderId TEXT REFERENCES folders (id) ON DELETE SET NULL,
  pinned INTEGER NOT NULL DEFAULT 0,
  calendarDate TEXT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER,
  mediaKinds TEXT NOT NULL,
  title TEXT NOT NULL,
  shownTitle TEXT NOT NULL,
  snippet TEXT NOT NULL
);
CREATE INDEX notesInHomeOrder ON notes (pinned, updatedAt, id) WHERE deletedAt IS NULL;
CREATE INDEX notesByFolder ON notes (folderId, deletedAt, pinned, updatedAt, id);
CREATE INDEX notesByDay ON notes (calendarDate, createdAt) WHERE deletedAt IS NULL;
CREATE INDEX notesInTrash ON notes (deletedAt, id) WHERE deletedAt IS NOT NULL;

CREATE TABLE noteBodies (
  noteId TEXT PRIMARY KEY NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
  plainText TEXT NOT NULL,
  bodyJson TEXT NOT NULL
);

CREATE TABLE noteCategories (
  noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
  categoryId TEXT NOT NULL REFERENCES categories (id) ON DELETE CASCADE,
  PRIMARY KEY (noteId, categoryId)
) WITHOUT ROWID;
CREATE INDEX notesByCategory ON noteCategories (categoryId);

CREATE TABLE attachments (
  id TEXT PRIMARY KEY NOT NULL,
  noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  localUri TEXT NOT NULL,
  mimeType TEXT NOT NULL,
  sizeBytes INTEGER NOT NULL,
  durationMs INTEGER,
  width INTEGER,
  height INTEGER,
  thumbnailUri TEXT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  removedAt INTEGER,
  strokesJson TEXT
);
CREATE INDEX attachmentsByNote ON attachments (noteId);
CREATE INDEX attachmentsRemoved ON attachments (removedAt) WHERE removedAt IS NOT NULL;

CREATE TABLE todoLists (
  id TEXT PRIMARY KEY NOT NULL,
  title TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER
);

CREATE TABLE todoItems (
  id TEXT PRIMARY KEY NOT NULL,
  listId TEXT NOT NULL REFERENCES todoLists (id) ON DELETE CASCADE,
  text TEXT NOT NULL,
  done INTEGER NOT NULL DEFAULT 0,
  dueAt INTEGER,
  sortIndex INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
);
CREATE INDEX todoItemsInOrder ON todoItems (listId, sortIndex);
CREATE INDEX todoItemsByDue ON todoItems (dueAt) WHERE dueAt IS NOT NULL;

CREATE TABLE reminders (
  id TEXT PRIMARY KEY NOT NULL,
  noteId TEXT REFERENCES notes (id) ON DELETE CASCADE,
  todoItemId TEXT REFERENCES todoItems (id) ON DELETE CASCADE,
  fireAt INTEGER NOT NULL,
  anchor TEXT NOT NULL,
  repeat TEXT NOT NULL,
  notificationId TEXT,
  state TEXT NOT NULL,
  updatedAt INTEGER NOT NULL
);
CREATE INDEX remindersByNote ON reminders (noteId);
CREATE INDEX remindersByTodoItem ON reminders (todoItemId);
CREATE INDEX remindersByTime ON reminders (fireAt);
CREATE INDEX remindersScheduled ON reminders (repeat, fireAt) WHERE state = 'scheduled';

CREATE TABLE goals (
  id TEXT PRIMARY KEY NOT NULL,
  title TEXT NOT NULL,
  target REAL NOT NULL CHECK (target > 0),
  current REAL NOT NULL CHECK (current >= 0),
  unit TEXT NOT NULL,
  deadline TEXT,
  state TEXT NOT NULL,
  updatedAt INTEGER NOT NULL
);

CREATE TABLE goalEntries (
  id TEXT PRIMARY KEY NOT NULL,
  goalId TEXT NOT NULL REFERENCES goals (id) ON DELETE CASCADE,
  delta REAL NOT NULL,
  at INTEGER NOT NULL
);
CREATE INDEX goalEntriesByGoal ON goalEntries (goalId, at);

CREATE TABLE settings (
  name TEXT PRIMARY KEY NOT NULL,
  json TEXT NOT NULL
) WITHOUT ROWID;

-- The search index is derived from the notes and makes its own tables. 0 means that there is no usable one.
CREATE TABLE indexFormat (version INTEGER NOT NULL);
INSERT INTO indexFormat VALUES (0);
`;
