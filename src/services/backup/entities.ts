import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';
import type { ImportedNote } from '../../db/noteWrites';
import { attachmentIdsOf } from '../../document/nodes';
import { parseBody } from '../../document/parse';
import { plainTextOf } from '../../document/plainText';
import { ATTACHMENT_KINDS, GOAL_STATES, REMINDER_STATES, REPEATS } from '../../model/entities';
import type {
  Attachment,
  Category,
  Folder,
  Goal,
  GoalEntry,
  Reminder,
  TodoItem,
  TodoList,
} from '../../model/entities';
import { LIMITS } from '../../model/limits';
import { THEME_CHOICES, TRASH_DAY_CHOICES, type Settings } from '../../model/settings';
import { storable } from '../../model/text';

/** The lists of `data.json`, each with what one of its items is once it has been read. */
export interface BackupEntities {
  folders: Folder;
  categories: Category;
  attachments: Attachment;
  notes: ImportedNote;
  todoLists: TodoList;
  todoItems: TodoItem;
  reminders: Reminder;
  goals: Goal;
  goalEntries: GoalEntry;
}

export type ListName = keyof BackupEntities;

const text = z.string().overwrite(storable);
const id = text.min(1);
const day = z.iso.date('Expected a day such as 2026-03-31');
const TIME_EXPECTED = 'Expected a time such as 2026-03-31T09:30:00Z';
export const instant = z
  .string(TIME_EXPECTED)
  // Other tools write a space for the T, and an offset without its colon.
  .overwrite((time) => time.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true, local: true, error: TIME_EXPECTED }))
  .transform((iso) => Date.parse(iso));

/** Purging deletes the file at this path, so it must not lead out of the media folder. */
const mediaPath = text.regex(/^media(\/(?!\.\.?(\/|$))[^/\\]+)+$/, 'Expected a path under media/');

const orNull = <Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> => schema.nullable().default(null);

/** An entity that does not say when it changed counts as older than any other copy. */
const updatedAt = instant.default(0);
const sortIndex = z.number().default(0);

const note = z
  .object({
    id,
    title: text.nullish().transform((title) => title ?? ''),
    bodyJson: text,
    plainText: z.string().nullish(),
    folderId: orNull(id),
    categoryIds: z.array(id).default([]),
    pinned: z.boolean().default(false),
    calendarDate: orNull(day),
    createdAt: instant,
    updatedAt: instant,
    deletedAt: orNull(instant),
  })
  .transform((fields, context): ImportedNote => {
    const body = parseBody(fields.bodyJson);
    // The text of a body that cannot be read cannot be rebuilt, so the file's own is all that is left of it.
    const plainText = body.type === 'doc' ? plainTextOf(body) : fields.plainText;
    if (typeof plainText === 'string') {
      // After a spread, V8 would keep a new shape in memory for each note.
      return Object.assign(fields, { plainText: storable(plainText), attachmentIds: attachmentIdsOf(body) });
    }
    context.addIssue({
      code: 'custom',
      path: ['bodyJson'],
      message: 'Expected the JSON of a ProseMirror document',
    });
    return z.NEVER;
  });

/** How to check and read one item of each list. Lists are stored in this order. */
export const ENTITY_SCHEMAS: { [Name in ListName]: z.ZodType<BackupEntities[Name]> } = {
  folders: z.object({
    id,
    name: text.min(1),
    color: z.string().regex(/^#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$/i, 'Expected a colour such as #2563eb'),
    sortIndex,
    createdAt: instant,
    updatedAt,
  }),
  categories: z.object({ id, name: text.min(1), updatedAt }),
  attachments: z.object({
    id,
    noteId: id,
    kind: z.enum(ATTACHMENT_KINDS),
    localUri: mediaPath,
    mimeType: text,
    sizeBytes: z.number().nonnegative(),
    durationMs: orNull(z.number()),
    width: orNull(z.number()),
    height: orNull(z.number()),
    thumbnailUri: orNull(mediaPath),
    strokesJson: orNull(text),
    createdAt: instant,
    updatedAt,
    removedAt: orNull(instant),
  }),
  notes: note,
  todoLists: z.object({ id, title: text, createdAt: instant, updatedAt, deletedAt: orNull(instant) }),
  todoItems: z.object({
    id,
    listId: id,
    text: text.min(1),
    done: z.boolean().default(false),
    dueAt: orNull(instant),
    sortIndex,
    updatedAt,
  }),
  reminders: z
    .object({
      id,
      noteId: orNull(id),
      todoItemId: orNull(id),
      fireAt: instant,
      anchor: z.iso.datetime({ local: true, precision: -1 }).optional(),
      repeat: z.enum(REPEATS),
      notificationId: orNull(text),
      state: z.enum(REMINDER_STATES),
      updatedAt,
    })
    .transform((fields) => ({
      ...fields,
      anchor: fields.anchor ?? lightFormat(fields.fireAt, "yyyy-MM-dd'T'HH:mm"),
    })),
  goals: z.object({
    id,
    title: text,
    target: z.number().positive(),
    current: z.number().nonnegative(),
    unit: text,
    deadline: orNull(day),
    state: z.enum(GOAL_STATES),
    updatedAt,
  }),
  goalEntries: z.object({ id, goalId: id, delta: z.number(), at: instant }),
};

export const LIST_NAMES = Object.keys(ENTITY_SCHEMAS) as ListName[];

export const SETTINGS_SCHEMA: z.ZodType<Partial<Settings>> = z
  .object({
    theme: z.enum(THEME_CHOICES),
    ttsVoice: text,
    ttsRate: z.number().min(LIMITS.slowestSpeech).max(LIMITS.fastestSpeech),
    trashDays: z.literal(TRASH_DAY_CHOICES),
    defaultFolderId: id.nullable(),
  })
  .partial();
