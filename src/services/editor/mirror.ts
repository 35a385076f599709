import { docOf, paragraphsOf } from '../../document/nodes';
import { spliced } from '../../document/splice';
import type { Draft } from './draft';
import type { PageLink } from './pageLink';

let lastLoad = 0;

interface MirrorOptions {
  takesFocus: boolean;
  /** Shown, read-only, in place of a body that the page cannot take. */
  storedText: string;
  /** Called after each load, whether the first or one that follows a reload of the page. */
  onLoaded(isReadOnly: boolean): void;
}

/** Keeps a draft and the editor page alike: a page that boots gets the draft, and the draft gets each edit. */
export class PageMirror {
  private load = 0;
  private edits = 0;
  private cursor: number | undefined;
  private readonly stops: (() => void)[];

  constructor(
    private readonly page: PageLink,
    private readonly draft: Draft,
    private readonly options: MirrorOptions,
  ) {
    this.stops = [
      page.on('ready', () => this.show()),
      page.on('edit', ({ load, edits, splice, cursor }) => {
        if (load !== this.load || edits <= this.edits) return;
        if (edits > this.edits + 1) return page.tell('resend');
        draft.edit({ body: spliced(draft.content.body, splice) });
        this.edits = edits;
        this.cursor = cursor;
      }),
      page.on('wholeBody', ({ load, edits, body }) => {
        if (load !== this.load || edits <= this.edits) return;
        draft.edit({ body });
        this.edits = edits;
      }),
      page.on('cursor', ({ load, cursor }) => {
        if (load === this.load) this.cursor = cursor;
      }),
    ];
  }

  /** Sends the draft to the page. One that is still booting gets it when ready. */
  show(): void {
    // A page that dies meanwhile is restarted, and then gets the draft again.
    if (this.page.isReady) this.sendDraft().catch(() => undefined);
  }

  /** Resolves once the draft holds every edit that the page has made, or the page is gone. */
  async catchUp(dropsFocus: boolean): Promise<void> {
    if (!this.page.isReady) return;
    const edits = await this.page.call('settle', { dropsFocus }).catch(() => 0);
    if (edits > this.edits) await this.page.call('resend').catch(() => undefined);
  }

  stop(): void {
    this.load = 0;
    this.stops.forEach((stop) => stop());
    this.page.tell('unload');
  }

  private async sendDraft(): Promise<void> {
    const { page, cursor } = this;
    const { takesFocus, storedText, onLoaded } = this.options;
    const load = (this.load = ++lastLoad);
    this.edits = 0;
    // A page that reloads later may be under a camera or a sheet, where a keyboard is not wanted.
    // One that boots late must not take the cursor from a title that is being typed.
    const isFocused = takesFocus && cursor === undefined && this.draft.content.title === '';
    const isReadable = await page.call('load', {
      load,
      body: this.draft.content.body,
      isEditable: true,
      takesFocus: isFocused,
      cursor,
    });
    if (load !== this.load) return;
    if (isFocused) page.raiseKeyboard();
    if (!isReadable) {
      page.tell('load', {
        load: -1,
        body: docOf(paragraphsOf(storedText)),
        isEditable: false,
        takesFocus: false,
      });
    }
    onLoaded(!isReadable);
  }
}
