import { freeBytes } from '../../device/files';
import { Refusal } from '../../model/refusal';
import { InvalidData } from './checked';

const MEGABYTE = 1_000_000;

/** jszip writes no zip64, so a backup stays under the older format's 4 GiB and 65,535 entries. */
const BACKUP_LIMITS = { bytes: 4000 * MEGABYTE, files: 65_000, itemBytes: 200 * MEGABYTE };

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

export function checkItemSize(bytes: number): void {
  const { itemBytes } = BACKUP_LIMITS;
  if (bytes > itemBytes) throw new InvalidData(`One item takes more than ${itemBytes / MEGABYTE} MB`);
}
