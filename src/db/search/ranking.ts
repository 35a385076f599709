import { HITS_PER_PAGE } from '../../search/request';
import type { Sql } from '../driver/contract';
import { Fragment, fragment, joinFragments } from './fragment';
import { wholeTitleLabel } from './labels';
import {
  holdsTerm,
  phraseExpression,
  quoted,
  selectMatches,
  tellingTerms,
  termExpressions,
  type Search,
} from './matching';
import { IS_INDEX_USABLE, type WordTable } from './tables';

/** How many of each tier's newest matches are scored. Scoring them all, as `bm25` does, makes short queries slow. */
const POOL = 120;

const WEIGHTS = { phrase: 20, wholeWords: 3, prefixes: 1 };
const MONTH_MS = 30 * 86_400_000;

/** From 3 for the notebook's last edit, through 2 a month before it, down to 1. */
const RECENCY = new Fragment(`(1 + 2.0 * ${MONTH_MS} / (${MONTH_MS} +
  abs((SELECT updatedAt FROM searchEntries ORDER BY slot DESC LIMIT 1) - updatedAt)))`);

/** The ways to match better than by prefixes alone, each as its weight and its FTS5 expressions. */
function closerTiers({ terms, words }: Search): [weight: number, expressions: string[]][] {
  const wholeWords = termExpressions(terms, 'whole');
  const tiers: [number, string[]][] = [];
  if (wholeWords.join() !== termExpressions(terms).join()) tiers.push([WEIGHTS.wholeWords, wholeWords]);
  if (terms.length > 1) tiers.push([WEIGHTS.phrase, [phraseExpression(words, 'prefix')]]);
  return tiers;
}

/** Higher for a shorter title, or for a shorter body with some of the terms in its title. */
function fitIn(table: WordTable, { terms }: Search): Fragment {
  if (table === 'searchTitles') return fragment`1.0 / (length(titleWords) + 30)`;
  const inTitle = tellingTerms(terms).map((term) => holdsTerm('titleWords', term));
  return fragment`(1.0 + ${joinFragments(inTitle, ' + ')}) / (size + 100)`;
}

/** A JSON list of the best slots in a table. One that is in several tiers is listed once for each. */
function bestIn(table: WordTable, search: Search): Fragment {
  // Fewer than two matches need no ranking, and a limit of 0 spares the look-up.
  const closer = closerTiers(search).map(
    ([weight, expressions]) => fragment`UNION ALL SELECT slot, ${weight} FROM (
      ${selectMatches(table, search, { expressions })}
      ORDER BY 1 DESC LIMIT (SELECT iif(count(*) > 1, ${POOL}, 0) FROM pool))`,
  );
  return fragment`(
    WITH pool AS MATERIALIZED (${selectMatches(table, search)} ORDER BY 1 DESC LIMIT ${new Fragment(`${POOL}`)})
    SELECT json_group_array(slot ORDER BY weight * ${RECENCY} * ${fitIn(table, search)} DESC, slot DESC)
    FROM (SELECT slot, ${WEIGHTS.prefixes} AS weight FROM pool ${joinFragments(closer, ' ')})
      CROSS JOIN searchEntries USING (slot))`;
}

function newestIn(table: WordTable, search: Search, limit = -1): Fragment {
  return fragment`(SELECT json_group_array(slot)
    FROM (${selectMatches(table, search)} ORDER BY 1 DESC LIMIT ${new Fragment(`${limit}`)}))`;
}

/** Every note whose title has just the query's words, however old. Those that are also spelled like it lead. */
function exactTitles(search: Search, text: string): Fragment {
  const expressions = [quoted(wholeTitleLabel(search.words)), ...termExpressions(search.terms, 'whole')];
  return fragment`(SELECT json_group_array(slot ORDER BY shownTitle = ${text} COLLATE NOCASE DESC, slot DESC)
    FROM (${selectMatches('searchTitles', search, { expressions })})
      CROSS JOIN searchEntries USING (slot) CROSS JOIN notes ON id = noteId)`;
}

/** Runs a statement whose one column is a JSON list of lists of slots. */
async function readLists(sql: Sql, select: Fragment): Promise<number[][]> {
  const [row] = await sql.all<{ lists: string }>(`${select.text} WHERE ${IS_INDEX_USABLE}`, select.params);
  if (!row) throw new Error('The search index is corrupt or out of date');
  return JSON.parse(row.lists);
}

const eachOnce = (lists: number[][]): number[] => [...new Set(lists.flat())];

/** Matching notes, best first. */
export interface Order {
  slots: number[];
  /** Whether `slots` holds every match. If not, it holds more than a page. */
  isComplete: boolean;
}

/** The start of the order, at a cost that hardly grows with the notebook. Bodies are read only if titles leave room. */
export async function startOrder(sql: Sql, search: Search, text: string): Promise<Order> {
  const [exact = [], titles = [], texts] = await readLists(
    sql,
    search.terms.length === 0
      ? fragment`SELECT '[[],[],' || ${newestIn('searchTexts', search, POOL)} || ']' AS lists`
      : fragment`WITH best AS MATERIALIZED (SELECT ${bestIn('searchTitles', search)} AS titles)
          SELECT '[' || concat_ws(',',
            iif(json_array_length(titles) > 1, ${exactTitles(search, text)}, '[]'),
            titles,
            CASE WHEN (SELECT count(DISTINCT value) FROM json_each(titles)) <= ${HITS_PER_PAGE}
              THEN ${bestIn('searchTexts', search)} END) || ']' AS lists
          FROM best`,
  );
  const slots = eachOnce([exact, titles, texts ?? []]);
  return { slots, isComplete: texts !== undefined && slots.length < POOL };
}

/** Adds every other match: the rest of the titles, the best bodies, and then the rest of those, newest first. */
export async function completeOrder(sql: Sql, search: Search, { slots }: Order): Promise<Order> {
  const ahead =
    search.terms.length === 0 ? [] : [newestIn('searchTitles', search), bestIn('searchTexts', search)];
  const lists = joinFragments([...ahead, newestIn('searchTexts', search)], ', ');
  const rest = await readLists(sql, fragment`SELECT '[' || concat_ws(',', ${lists}) || ']' AS lists`);
  return { slots: eachOnce([slots, ...rest]), isComplete: true };
}
