import { withTimeout } from 'es-toolkit/promise';
import { createStore } from 'zustand/vanilla';
import type { Database } from '../../db/driver/contract';
import { trashNote } from '../../db/noteFiling';
import { readContent } from '../../db/noteReads';
import type { NoteEdit } from '../../db/noteWrites';
import { newId } from '../../device/ids';
import type { MatchPosition } from '../../document/bridge/find';
import { BLANK_BODY, docOf, type DocNode } from '../../document/nodes';
import { parseBody } from '../../document/parse';
import { LIMITS } from '../../model/limits';
import { oneAtATime } from '../../model/oneAtATime';
import { Refusal } from '../../model/refusal';
import { Draft, type NoteFate } from './draft';
import { PageMirror } from './mirror';
import { PageLink } from './pageLink';

/** How long Back waits for a busy page. Its late edits are still saved after the pane has closed. */
const BACK_PATIENCE_MS = 1000;

export interface EditorState {
  /** The open note. It outlasts `isShown` until its last edit is written. */
  draft: Draft | null;
  isShown: boolean;
  title: string;
  /** A stored note is `unchecked`, and takes no edits, until the page has read its body. */
  access: 'unchecked' | 'editable' | 'readOnly';
  /** Why the last write failed, until one succeeds. */
  saveFailure: unknown;
  /** The search whose matches are marked. */
  query: string;
  matches: MatchPosition | null;
}

interface Opening {
  note: NoteEdit;
  /** Null for a note that is not stored yet. */
  storedText: string | null;
  takesFocus?: boolean;
  query?: string;
}

/** The app's one editor: which note it holds, and the way from one note to the next. */
export class EditorSession {
  readonly page = new PageLink();
  readonly state = createStore<EditorState>(() => ({
    draft: null,
    isShown: false,
    title: '',
    access: 'editable',
    saveFailure: null,
    query: '',
    matches: null,
  }));
  private mirror: PageMirror | undefined;
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly db: Database,
    private readonly onLeft: (id: string, fate: NoteFate) => void,
  ) {
    this.page.on('matches', (matches) => this.state.setState({ matches }));
  }

  get draft(): Draft | null {
    return this.state.getState().draft;
  }

  /** Opens a note that is not stored yet. If it starts out with content, that is saved at once. */
  openNew(start: Partial<NoteEdit> = {}): Promise<void> {
    return this.inTurn(async () => {
      await this.close();
      const note = { id: newId(), title: '', body: BLANK_BODY, ...start };
      await this.begin({ note, storedText: null, takesFocus: !start.attachments }).save();
    });
  }

  open(id: string, query = ''): Promise<void> {
    return this.inTurn(async () => {
      if (this.draft?.id === id) return;
      const stored = await readContent(this.db, id);
      if (!stored) throw new Refusal('noteGone');
      if (stored.deletedAt !== null) throw new Refusal('noteInTrash');
      await this.close();
      const note = { id, title: stored.title, body: parseBody(stored.bodyJson) };
      this.begin({ note, storedText: stored.plainText, query });
    });
  }

  /** Saves and closes the note. When the save fails it rejects, and the note stays open. */
  leave(): Promise<void> {
    return this.inTurn(() => this.close());
  }

  /** Closes the note without another attempt to save it. */
  abandon(): Promise<void> {
    return this.inTurn(async () => this.end('kept'));
  }

  trash(): Promise<void> {
    return this.inTurn(() => this.close(true));
  }

  /** Saves what the app holds without waiting for the page, and then whatever the page still had. */
  async saveNow(): Promise<void> {
    const { draft } = this;
    await Promise.all([draft?.save(), this.mirror?.catchUp(false).then(() => draft?.save())]);
  }

  retitle(typed: string): void {
    const title = typed.replace(/\r?\n/g, ' ');
    const limit = LIMITS.titleCharacters;
    if (title.length > Math.max(limit, this.state.getState().title.length))
      throw new Refusal('titleTooLong', { limit });
    this.draft?.edit({ title });
    this.state.setState({ title });
  }

  stopFinding(): void {
    this.state.setState({ query: '' });
    this.page.tell('find', '');
  }

  /** Adds blocks at the cursor and saves. If the page dies meanwhile, they go to the end of the note. */
  insert(blocks: DocNode[]): Promise<void> {
    return this.inTurn(async () => {
      const { draft } = this;
      if (!draft) throw new Refusal('noteGone');
      if (this.state.getState().access === 'readOnly') throw new Refusal('noteReadOnly');
      const fits = await this.page.call('insert', blocks).catch(() => {
        draft.edit({ body: docOf([...(draft.content.body.content ?? []), ...blocks]) });
        this.mirror?.show();
        return true;
      });
      if (!fits) throw new Refusal('noteTooLong', { limit: LIMITS.noteCharacters });
      await draft.save();
    });
  }

  private begin({ note, storedText, takesFocus = false, query = '' }: Opening): Draft {
    const { setState, getState } = this.state;
    const isNew = storedText === null;
    const draft = new Draft(this.db, note, isNew, (saveFailure) => setState({ saveFailure }));
    const onLoaded = (isReadOnly: boolean): void => {
      setState({ access: isReadOnly ? 'readOnly' : 'editable' });
      if (getState().query) this.page.tell('find', getState().query);
    };
    const access = isNew ? 'editable' : 'unchecked';
    setState({ draft, isShown: true, title: note.title, access, saveFailure: null, query });
    this.mirror = new PageMirror(this.page, draft, { takesFocus, storedText: storedText ?? '', onLoaded });
    this.mirror.show();
    return draft;
  }

  private async close(isDeleted = false): Promise<void> {
    const { draft, mirror } = this;
    if (!draft || !mirror) return;
    const caughtUp = mirror.catchUp(true);
    await withTimeout(() => caughtUp, BACK_PATIENCE_MS).catch(() => undefined);
    await draft.save();
    this.state.setState({ isShown: false });
    try {
      await caughtUp;
      const fate = await draft.finish(this.state.getState().access === 'editable');
      if (!isDeleted || fate !== 'kept') return this.end(fate);
      await trashNote(this.db, draft.id, Date.now());
      this.end('trashed');
    } catch (error) {
      this.state.setState({ isShown: true });
      throw error;
    }
  }

  private end(fate: NoteFate): void {
    const { draft } = this;
    if (!draft) return;
    draft.cancelSave();
    this.mirror?.stop();
    this.mirror = undefined;
    this.state.setState({ draft: null, isShown: false, saveFailure: null, query: '', matches: null });
    this.onLeft(draft.id, fate);
  }
}
