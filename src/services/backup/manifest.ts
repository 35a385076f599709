import { z } from 'zod';
import type { Instant } from '../../model/entities';
import { Refusal } from '../../model/refusal';
import { checked } from './checked';
import { instant } from './entities';

const BACKUP_VERSION = 1;
export const MANIFEST_FILE = 'manifest.json';
export const DATA_FILE = 'data.json';

export interface Manifest {
  createdAt: Instant;
  counts: Record<string, number | undefined>;
}

export function manifestOf(json: unknown): Manifest {
  // A later version may have changed everything else.
  const { version } = checked(z.object({ version: z.int().positive() }), json);
  if (version > BACKUP_VERSION) throw new Refusal('backupNewer');
  return checked(z.object({ createdAt: instant, counts: z.record(z.string(), z.int().nonnegative()) }), json);
}

export function manifestText({ createdAt, counts }: Manifest): string {
  return JSON.stringify({ version: BACKUP_VERSION, createdAt: new Date(createdAt), counts }, null, 2);
}
