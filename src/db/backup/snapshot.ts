import type { Sql, SqlValue } from '../driver/contract';
import { eachBatch, sizeOf, type TableSize } from './scratch';

type SnapshotRow = Record<string, SqlValue>;

/** No row takes less than this in `data.json`, besides its long texts. */
const ROW_BYTES = 50;

const SELECTS: Record<string, string> = {
  notes: `
    SELECT ${ROW_BYTES} + octet_length(bodyJson) + octet_length(plainText) AS bytes, id, title, folderId,
      (SELECT json_group_array(categoryId) FROM noteCategories WHERE noteId = id) AS categoryIds,
      pinned, calendarDate, createdAt, updatedAt, deletedAt, plainText, bodyJson
    FROM notes CROSS JOIN noteBodies ON noteId = id`,
  attachments: `SELECT ${ROW_BYTES} + coalesce(octet_length(strokesJson), 0) AS bytes, * FROM attachments`,
};

/** Copies one list of entities aside, where later saves do not reach it. */
export async function snapshotList(tx: Sql, list: string): Promise<TableSize> {
  const select = SELECTS[list] ?? `SELECT ${ROW_BYTES} AS bytes, * FROM ${list}`;
  await tx.exec(`CREATE TABLE scratch.${list}Snapshot AS ${select}`);
  return sizeOf(tx, `${list}Snapshot`);
}

export function readSnapshot(
  sql: Sql,
  list: string,
  visit: (rows: SnapshotRow[], bytes: number) => Promise<void>,
): Promise<void> {
  const withoutSize = ({ bytes, ...row }: SnapshotRow): SnapshotRow => row;
  return eachBatch<SnapshotRow>(sql, `${list}Snapshot`, 'true', (rows, bytes) =>
    visit(rows.map(withoutSize), bytes),
  );
}

export async function videoPaths(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ localUri: string }>("SELECT localUri FROM attachments WHERE kind = 'video'");
  return rows.map(({ localUri }) => localUri);
}
