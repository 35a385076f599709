import { z } from 'zod';
import { freeBytes } from '../../device/files';
import type { Instant } from '../../model/entities';
import { Refusal } from '../../model/refusal';
import { instant } from './entities';
import { checked } from './load';

export const BACKUP_VERSION = 1;
export const MANIFEST_FILE = 'manifest.json';
export const DATA_FILE = 'data.json';

const MEGABYTE = 1_000_000;

/** jszip writes no zip64, so a backup stays under the older format's 4 GiB and 65,535 entries. */
export const BACKUP_LIMITS = { bytes: 4000 * MEGABYTE, files: 65_000, itemBytes: 200 * MEGABYTE };

const tooLarge = (): Refusal =>
  new Refusal('backupTooLarge', { gigabytes: BACKUP_LIMITS.bytes / 1e9, files: BACKUP_LIMITS.files });

/** Writing and reading both pass through here, so the app reads whatever it writes. */
export function checkLimits(bytes: number, files: number): void {
  if (bytes > BACKUP_LIMITS.bytes || files > BACKUP_LIMITS.files) throw tooLarge();
}

export function checkZipSize(bytes: number): void {
  if (bytes >= 2 ** 32) throw tooLarge();
}

export async function checkRoom(bytes: number): Promise<void> {
  const free = await freeBytes();
  if (free === null || free >= bytes) return;
  throw new Refusal('backupNeedsRoom', {
    needed: Math.ceil(bytes / MEGABYTE),
    free: Math.floor(free / MEGABYTE),
  });
}

export const ITEM_TOO_LARGE = `One item takes more than ${BACKUP_LIMITS.itemBytes / MEGABYTE} MB`;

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
