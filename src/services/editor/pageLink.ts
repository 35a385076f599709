import { createStore } from 'zustand/vanilla';
import type { PageCall, PageCalls, PageEvent, PageEvents } from '../../document/bridge';
import { Refusal } from '../../model/refusal';

/** A page that is silent for this long is taken for dead. Loading the longest note must fit in it. */
export const PAGE_PATIENCE_MS = 20_000;

/** The mounted WebView. */
interface PagePort {
  send(call: PageCall): void;
  raiseKeyboard(): void;
}

interface Unanswered {
  call: PageCall;
  resolve(result: never): void;
  reject(error: Error): void;
}

type Listener<Type extends keyof PageEvents> = (payload: PageEvents[Type]) => void;

/** Typed calls to the editor page. A call waits for a page that is booting, and rejects when the page dies. */
export class PageLink {
  /** `mounts` rises whenever the WebView must be made anew. */
  readonly state = createStore(() => ({ isReady: false, mounts: 0 }));
  private port: PagePort | undefined;
  private serial = 0;
  private watchdog: ReturnType<typeof setTimeout> | undefined;
  private readonly unanswered = new Map<number, Unanswered>();
  private readonly listeners = new Set<(event: PageEvent) => void>();

  /** Returns a function that detaches the port again. */
  attach(port: PagePort): () => void {
    this.port = port;
    this.watch();
    return () => {
      this.port = undefined;
      this.state.setState({ isReady: false });
      this.watch();
    };
  }

  call<Name extends keyof PageCalls>(
    name: Name,
    ...[argument]: Parameters<PageCalls[Name]>
  ): Promise<ReturnType<PageCalls[Name]>> {
    return new Promise((resolve, reject) =>
      this.submit({ call: { serial: 0, name, argument }, resolve, reject }),
    );
  }

  /** A call whose answer does not matter, and which a page that is not ready can do without. */
  tell<Name extends keyof PageCalls>(name: Name, ...argument: Parameters<PageCalls[Name]>): void {
    if (this.isReady) this.call(name, ...argument).catch(() => undefined);
  }

  /** Returns a function that stops listening. */
  on<Type extends keyof PageEvents>(type: Type, listener: Listener<Type>): () => void {
    const filtered = (event: PageEvent): void => {
      if (event.type === type) listener(event.payload as PageEvents[Type]);
    };
    this.listeners.add(filtered);
    return () => void this.listeners.delete(filtered);
  }

  get isReady(): boolean {
    return this.state.getState().isReady;
  }

  raiseKeyboard(): void {
    this.port?.raiseKeyboard();
  }

  receive(event: PageEvent): void {
    if (event.type === 'ready') return this.greet(event);
    if (event.type === 'answer') this.settle(event.payload as PageEvents['answer']);
    this.listeners.forEach((listener) => listener(event));
  }

  restart(): void {
    this.rejectAll(this.takeUnanswered());
    this.state.setState(({ mounts }) => ({ isReady: false, mounts: mounts + 1 }));
  }

  /** Listeners go first, so that the note is loaded before any call that was waiting. */
  private greet(ready: PageEvent): void {
    const earlier = this.takeUnanswered();
    const wentToLostPage = this.isReady;
    this.state.setState({ isReady: true });
    this.listeners.forEach((listener) => listener(ready));
    if (wentToLostPage) this.rejectAll(earlier);
    else earlier.forEach((waiting) => this.submit(waiting));
    this.watch();
  }

  private submit(request: Unanswered): void {
    const call = { ...request.call, serial: ++this.serial };
    this.unanswered.set(call.serial, { ...request, call });
    if (!this.isReady) return;
    if (this.unanswered.size === 1) this.watch();
    this.port?.send(call);
  }

  private settle({ serial, result, failure }: PageEvents['answer']): void {
    const request = this.unanswered.get(serial);
    this.unanswered.delete(serial);
    this.watch();
    if (failure === undefined) request?.resolve(result as never);
    else request?.reject(new Error(failure));
  }

  private takeUnanswered(): Unanswered[] {
    const requests = [...this.unanswered.values()];
    this.unanswered.clear();
    return requests;
  }

  private rejectAll(requests: Unanswered[]): void {
    requests.forEach(({ reject }) => reject(new Refusal('editorStopped')));
  }

  private watch(): void {
    clearTimeout(this.watchdog);
    const isWaiting = this.port !== undefined && (!this.isReady || this.unanswered.size > 0);
    if (isWaiting) this.watchdog = setTimeout(() => this.restart(), PAGE_PATIENCE_MS);
  }
}
