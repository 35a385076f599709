import type { SearchRequest } from '../../search/request';
import type { Sql } from '../driver/contract';
import { searchOf, selectMatches } from './matching';

/** How many notes the pages of `findNotes` hold in all. */
export async function countMatches(sql: Sql, request: SearchRequest): Promise<number> {
  const search = searchOf(request);
  if (!search) return 0;
  const { text, params } = selectMatches('searchTexts', search);
  const [row] = await sql.all<{ total: number }>(`SELECT count(*) AS total FROM (${text})`, params);
  return row?.total ?? 0;
}

/** The notes that would match if they were not in the trash. */
export async function trashedMatchIds(sql: Sql, request: SearchRequest): Promise<string[]> {
  const search = searchOf(request);
  if (!search) return [];
  const { text, params } = selectMatches('searchTexts', search, { inTrash: true });
  const rows = await sql.all<{ noteId: string }>(
    `SELECT noteId FROM (${text}) CROSS JOIN searchEntries USING (slot)`,
    params,
  );
  return rows.map(({ noteId }) => noteId);
}
