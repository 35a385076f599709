/** Milliseconds since 1970, UTC. */
export type Instant = number;

/** A local calendar day, `YYYY-MM-DD`. */
export type Day = string;

export interface Note {
  id: string;
  /** As typed. When empty, the first line of text stands in wherever it is shown. */
  title: string;
  bodyJson: string;
  plainText: string;
  folderId: string | null;
  categoryIds: string[];
  pinned: boolean;
  calendarDate: Day | null;
  createdAt: Instant;
  /** Changes with the title, body or media, and with nothing else. */
  updatedAt: Instant;
  deletedAt: Instant | null;
}

export const ATTACHMENT_KINDS = ['image', 'audio', 'video', 'drawing', 'signature'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

export interface Attachment {
  id: string;
  noteId: string;
  kind: AttachmentKind;
  /** Relative to the document directory, whose own path changes between app updates. */
  localUri: string;
  mimeType: string;
  sizeBytes: number;
  durationMs: number | null;
  width: number | null;
  height: number | null;
  thumbnailUri: string | null;
  strokesJson: string | null;
  createdAt: Instant;
  updatedAt: Instant;
  /** When its block left the note's body. The file stays for as long as trash is kept. */
  removedAt: Instant | null;
}

export interface Folder {
  id: string;
  name: string;
  color: string;
  sortIndex: number;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Category {
  id: string;
  name: string;
  updatedAt: Instant;
}

export const REPEATS = ['none', 'daily', 'weekly', 'monthly'] as const;
export type Repeat = (typeof REPEATS)[number];

export const REMINDER_STATES = ['scheduled', 'fired', 'cancelled'] as const;

export interface Reminder {
  id: string;
  noteId: string | null;
  todoItemId: string | null;
  /** The next occurrence, or the last one once it has fired. */
  fireAt: Instant;
  /** The local date and clock time that was chosen, `YYYY-MM-DDTHH:mm`. Repeats count from it. */
  anchor: string;
  repeat: Repeat;
  notificationId: string | null;
  state: (typeof REMINDER_STATES)[number];
  updatedAt: Instant;
}

export interface TodoList {
  id: string;
  title: string;
  createdAt: Instant;
  updatedAt: Instant;
  deletedAt: Instant | null;
}

export interface TodoItem {
  id: string;
  listId: string;
  text: string;
  done: boolean;
  dueAt: Instant | null;
  sortIndex: number;
  updatedAt: Instant;
}

export const GOAL_STATES = ['active', 'achieved', 'archived'] as const;

export interface Goal {
  id: string;
  title: string;
  target: number;
  current: number;
  unit: string;
  deadline: Day | null;
  state: (typeof GOAL_STATES)[number];
  updatedAt: Instant;
}

export interface GoalEntry {
  id: string;
  goalId: string;
  delta: number;
  at: Instant;
}
