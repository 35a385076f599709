import { storable } from '../../model/text';
import { HITS_PER_PAGE, type SearchHit, type SearchRequest } from '../../search/request';
import type { Sql } from '../driver/contract';
import { readHits } from './hits';
import { searchOf } from './matching';
import { completeOrder, startOrder, type Order } from './ranking';

/** Where a search goes on. It carries the order that was found, so no later page repeats or skips a note. */
export interface SearchCursor extends Order {
  offset: number;
}

export interface SearchPage {
  hits: SearchHit[];
  next: SearchCursor | null;
}

/** A page of matches outside the trash, best first. The first page takes two statements. */
export async function findNotes(
  sql: Sql,
  request: SearchRequest,
  cursor?: SearchCursor | null,
): Promise<SearchPage> {
  const search = searchOf(request);
  if (!search) return { hits: [], next: null };

  const start = cursor?.offset ?? 0;
  const end = start + HITS_PER_PAGE;
  let order: Order = cursor ?? (await startOrder(sql, search, storable(request.text).trim()));
  if (!order.isComplete && end >= order.slots.length) order = await completeOrder(sql, search, order);

  return {
    hits: await readHits(sql, order.slots.slice(start, end), search),
    next: end < order.slots.length ? { ...order, offset: end } : null,
  };
}
