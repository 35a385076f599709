import { useEffect, useRef, useState } from 'react';
import { Cancelled, Job, type Progress } from '../services/backup/job';
import type { SavedBackup } from '../services/backup/pack';
import type { RestoreOffer } from '../services/backup/restore';
import type { RestoreMode } from '../db/backup/staging';

type TransferStep =
  | { kind: 'working'; progress: Progress }
  | { kind: 'choosing'; offer: RestoreOffer; answer: (mode: RestoreMode) => void }
  | { kind: 'saved'; backup: SavedBackup }
  | { kind: 'failed'; failure: unknown };

/** Resolves to the step that stays on show, if any. */
export type TransferTask = (job: Job, show: (step: TransferStep) => void) => Promise<TransferStep | null>;

export interface Transfer {
  step: TransferStep | null;
  /** Does nothing while a task is running, so a double tap starts one. */
  run: (task: TransferTask) => Promise<void>;
  /** Cancels the task, or puts its last step away. */
  dismiss: () => void;
}

/** The course of a backup or a restore. Leaving the screen cancels it. */
export function useTransfer(): Transfer {
  const [step, show] = useState<TransferStep | null>(null);
  const running = useRef<Job>(null);
  useEffect(() => () => running.current?.cancel(), []);

  async function run(task: TransferTask): Promise<void> {
    if (running.current) return;
    running.current = new Job((progress) => show({ kind: 'working', progress }));
    try {
      show(await task(running.current, show));
    } catch (failure) {
      show(failure instanceof Cancelled ? null : { kind: 'failed', failure });
    }
    running.current = null;
  }

  return { step, run, dismiss: () => (running.current ? running.current.cancel() : show(null)) };
}
