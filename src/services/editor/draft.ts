import { isEqual } from 'es-toolkit/predicate';
import { readAttachments } from '../../db/attachmentTable';
import type { Database } from '../../db/driver/contract';
import { eraseNotes, trashNote } from '../../db/noteFiling';
import { writeNote, type NoteEdit } from '../../db/noteWrites';
import { attachmentIdsOf, type DocNode } from '../../document/nodes';
import type { Attachment } from '../../model/entities';
import type { Media } from '../../model/media';
import { oneAtATime } from '../../model/oneAtATime';

const SAVE_AFTER_PAUSE_MS = 1000;
/** With the time that a write takes, nonstop typing is never more than 2 s from the disk. */
const SAVE_AT_LATEST_MS = 1500;

export type NoteContent = Pick<NoteEdit, 'title' | 'body'>;

/** What became of a note when it was left. */
export type NoteFate = 'kept' | 'discarded' | 'trashed';

const holdsAnything = ({ type, text = '', content = [] }: DocNode): boolean =>
  type === 'attachment' || /\S/.test(text) || content.some(holdsAnything);

const isEmpty = ({ title, body }: NoteContent): boolean => title.trim() === '' && !holdsAnything(body);

/** The note being edited. It holds the text, and decides when and whether that is written. */
export class Draft {
  readonly id: string;
  content: NoteContent;
  /** What the database holds, or null while it has no row for this note. */
  private written: NoteContent | null;
  private readonly hadNothingStored: boolean;
  private unwrittenMedia: Attachment[];
  private lastWithMedia: NoteContent | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private editedSince: number | undefined;
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly db: Database,
    private readonly opened: NoteEdit,
    isNew: boolean,
    /** Hears why each write failed, or null when it succeeded. */
    private readonly onWrite: (failure: unknown) => void,
  ) {
    this.id = opened.id;
    this.content = { title: opened.title, body: opened.body };
    this.written = isNew ? null : this.content;
    this.hadNothingStored = isNew || isEmpty(opened);
    this.unwrittenMedia = opened.attachments ?? [];
  }

  /** What a save would write now. */
  get unsavedEdit(): NoteEdit | undefined {
    if (isEmpty(this.content) || !this.differsFromWritten(this.content)) return undefined;
    return { ...this.opened, ...this.content, attachments: this.unwrittenMedia };
  }

  edit(change: Partial<NoteContent>): void {
    this.content = { ...this.content, ...change };
    this.editedSince ??= Date.now();
    const wait = Math.min(SAVE_AFTER_PAUSE_MS, this.editedSince + SAVE_AT_LATEST_MS - Date.now());
    clearTimeout(this.timer);
    // A failure reaches the user through `onWrite`.
    this.timer = setTimeout(() => this.save().catch(() => undefined), wait);
  }

  /** Adds a row to the next write. Its file must already be in place. */
  attach(media: Media): void {
    this.unwrittenMedia = [...this.unwrittenMedia, { ...media, noteId: this.id }];
  }

  /** Gives a pasted block a row of its own, on the original's files. The next write waits for it. */
  attachCopy(originalId: string, id: string): Promise<void> {
    return this.inTurn(async () => {
      const original = (await this.findMedia([originalId])).get(originalId);
      if (original) this.attach({ ...original, id, removedAt: null });
    });
  }

  /** The rows of these blocks by id, whether written yet or not. */
  mediaOf(ids: string[]): Promise<Map<string, Attachment>> {
    return this.inTurn(() => this.findMedia(ids));
  }

  /** Writes what changed. An empty note is never written over one that had content. */
  save(): Promise<void> {
    return this.writeInTurn(() => !isEmpty(this.content));
  }

  /** Like `save`, but gives even an empty note its row, for a folder, tag or reminder to refer to. */
  ensureStored(): Promise<void> {
    return this.writeInTurn(() => !isEmpty(this.content) || this.written === null);
  }

  /**
   * The last write. An emptied note goes to Trash with what it held, unless it began empty and never held media.
   * A body that the page has not understood may only look empty.
   */
  async finish(isUnderstood: boolean): Promise<NoteFate> {
    await this.save();
    const { opened, written } = this;
    if (!isUnderstood || !isEmpty(this.content)) return 'kept';

    const worthKeeping = this.hadNothingStored ? this.lastWithMedia : opened;
    if (!worthKeeping) {
      if (written) await this.reporting(this.db.transaction((tx) => eraseNotes(tx, [this.id])));
      return 'discarded';
    }
    await this.reporting(this.write(worthKeeping).then(() => trashNote(this.db, this.id, Date.now())));
    return 'trashed';
  }

  /** Gives up on whatever is not written yet. */
  cancelSave(): void {
    clearTimeout(this.timer);
    this.editedSince = undefined;
  }

  private async findMedia(ids: string[]): Promise<Map<string, Attachment>> {
    const stored = await readAttachments(this.db, ids);
    const unwritten = this.unwrittenMedia.filter(({ id }) => ids.includes(id));
    return new Map([...stored, ...unwritten].map((row) => [row.id, row]));
  }

  private writeInTurn(isWanted: () => boolean): Promise<void> {
    this.cancelSave();
    return this.inTurn(() => this.reporting(isWanted() ? this.write(this.content) : Promise.resolve()));
  }

  private differsFromWritten({ title, body }: NoteContent): boolean {
    return (
      this.unwrittenMedia.length > 0 || title !== this.written?.title || !isEqual(body, this.written.body)
    );
  }

  /** Only what was passed in counts as written: edits made meanwhile wait for the next write. */
  private async write(content: NoteContent): Promise<void> {
    if (!this.differsFromWritten(content)) return;
    const attachments = this.unwrittenMedia;
    await writeNote(this.db, { ...this.opened, ...content, attachments }, Date.now());
    this.written = content;
    this.unwrittenMedia = this.unwrittenMedia.slice(attachments.length);
    if (this.hadNothingStored && attachmentIdsOf(content.body).length > 0) this.lastWithMedia = content;
  }

  private async reporting(writing: Promise<void>): Promise<void> {
    try {
      await writing;
      this.onWrite(null);
    } catch (failure) {
      this.onWrite(failure);
      throw failure;
    }
  }
}
