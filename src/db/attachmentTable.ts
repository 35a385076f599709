import type { Attachment, Instant } from '../model/entities';
import type { Sql, SqlValue } from './driver/contract';

const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export type MediaFile = Pick<Attachment, 'localUri' | 'mimeType' | 'sizeBytes' | 'width' | 'height'>;

/** The rows with these ids, in no particular order. */
export function readAttachments(sql: Sql, ids: string[]): Promise<Attachment[]> {
  return sql.all(`SELECT * FROM attachments WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
}

export function listVideos(sql: Sql): Promise<Attachment[]> {
  return sql.all("SELECT * FROM attachments WHERE kind = 'video'");
}

async function pathsWhere(sql: Sql, condition: string, params: SqlValue[] = []): Promise<string[]> {
  const rows = await sql.all<Pick<Attachment, 'localUri' | 'thumbnailUri'>>(
    `SELECT localUri, thumbnailUri FROM attachments WHERE ${condition}`,
    params,
  );
  return [...new Set(rows.flatMap(({ localUri, thumbnailUri }) => [localUri, thumbnailUri ?? localUri]))];
}

/** Every file that a row names, once. A copied block has its own row, but shares the original's files. */
export function mediaPaths(sql: Sql): Promise<string[]> {
  return pathsWhere(sql, 'true');
}

export function mediaPathsOfNotes(sql: Sql, noteIds: string[]): Promise<string[]> {
  return pathsWhere(sql, `noteId ${IN_LIST}`, [JSON.stringify(noteIds)]);
}

/** Those of `paths` that no row names. */
export async function unusedPaths(sql: Sql, paths: string[]): Promise<string[]> {
  const rows = await sql.all<{ value: string }>(
    `SELECT value FROM json_each(?)
     EXCEPT SELECT localUri FROM attachments EXCEPT SELECT thumbnailUri FROM attachments`,
    [JSON.stringify(paths)],
  );
  return rows.map(({ value }) => value);
}

/** Deletes the rows whose blocks left their notes before `cutoff`, and returns the files that they named. */
export async function eraseRemovedAttachments(tx: Sql, cutoff: Instant): Promise<string[]> {
  const paths = await pathsWhere(tx, 'removedAt < ?', [cutoff]);
  await tx.run('DELETE FROM attachments WHERE removedAt < ?', [cutoff]);
  return paths;
}

/** Points every row that names one file at another. */
export async function swapMediaFile(sql: Sql, from: string, to: MediaFile, now: Instant): Promise<void> {
  await sql.run(
    `UPDATE attachments SET localUri = ?, mimeType = ?, sizeBytes = ?, width = ?, height = ?, updatedAt = ?
     WHERE localUri = ?`,
    [to.localUri, to.mimeType, to.sizeBytes, to.width, to.height, now, from],
  );
}
