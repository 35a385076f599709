import { delay } from 'es-toolkit/promise';
import type { Sink } from './chunks';

export interface Progress {
  stage: 'preparing' | 'packing' | 'checking' | 'saving' | 'reading' | 'restoring' | 'indexing';
  /** From 0 to 1, or null for a stage whose length is not known. */
  fraction: number | null;
  canCancel: boolean;
}

export class Cancelled extends Error {}

/** File calls block on a phone, so this is how long taps and drawing may have to wait. */
const BUSY_MS = 100;

/** A long piece of work: it tells how far it is, lets the screen update, and can be cancelled. */
export class Job {
  private progress: Progress = { stage: 'preparing', fraction: null, canCancel: true };
  private done = 0;
  private total = 0;
  private pausedAt = performance.now();
  private isCancelled = false;
  private stopWaiting: ((reason: Cancelled) => void) | undefined;

  constructor(private readonly onProgress?: (progress: Progress) => void) {}

  cancel(): void {
    this.isCancelled ||= this.progress.canCancel;
    this.stopWaiting?.(new Cancelled());
  }

  /** Resolves to the answer that `ask` gets, unless the job is cancelled first. */
  waitFor<Answer>(ask: (answer: (answer: Answer) => void) => void): Promise<Answer> {
    return new Promise((resolve, reject) => {
      if (this.isCancelled) throw new Cancelled();
      this.stopWaiting = reject;
      ask(resolve);
    });
  }

  begin(stage: Progress['stage'], total = 0): void {
    this.done = 0;
    this.total = total;
    this.report({ stage, fraction: total > 0 ? 0 : null });
  }

  /** Begins the stage from which there is no way back. */
  finish(stage: Progress['stage']): void {
    this.report({ stage, fraction: null, canCancel: false });
  }

  /** Rejects with `Cancelled` once the job is. */
  async advance(amount: number): Promise<void> {
    this.done += amount;
    if (!this.isCancelled && performance.now() - this.pausedAt < BUSY_MS) return;
    this.report({ fraction: this.total > 0 ? Math.min(1, this.done / this.total) : null });
    await delay(0);
    this.pausedAt = performance.now();
  }

  /** A sink that advances by each chunk that it passes on. */
  counting(sink?: Sink): Sink {
    return async (chunk) => {
      await this.advance(chunk.length);
      await sink?.(chunk);
    };
  }

  private report(change: Partial<Progress>): void {
    if (this.isCancelled) throw new Cancelled();
    this.progress = { ...this.progress, ...change };
    this.onProgress?.(this.progress);
  }
}
