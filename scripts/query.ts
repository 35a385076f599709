// Searches a backup's data.json from a shell: one request a line in, one line of JSON out. See docs/search.md.
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { isPlainObject } from 'es-toolkit/predicate';
import { attempt } from 'es-toolkit/util';
import { z } from 'zod';
import type { Sql } from '../src/db/driver/contract';
import { findNotes, type SearchCursor } from '../src/db/search/findNotes';
import type { SearchHit } from '../src/search/request';
import { checked } from '../src/services/backup/checked';
import { notebookFrom, readJson } from './lib/scratchNotebook';

const optional = <Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> =>
  schema.nullish().transform((value) => value ?? undefined);

const day = z.iso.date('Expected a day such as 2026-03-31');

const REQUEST = z.strictObject({
  text: z.string(),
  folderId: z.string().nullish(),
  categoryId: optional(z.string()),
  hasMedia: optional(z.boolean()),
  from: optional(day),
  to: optional(day),
  pages: optional(z.int().positive()),
});

/** A JSON object with any of a request's fields is one. Every other line is text to search for. */
function readLine(line: string): unknown {
  const [, json] = attempt(() => JSON.parse(line.trim()));
  return isPlainObject(json) && Object.keys(REQUEST.shape).some((field) => field in json)
    ? json
    : { text: line };
}

type Result = Pick<SearchHit, 'id' | 'title' | 'titleMarks' | 'snippet' | 'snippetMarks'>;

/** A shell has room for the whole title. */
function resultOf({ id, fullTitle, fullTitleMarks, snippet, snippetMarks }: SearchHit): Result {
  return { id, title: fullTitle, titleMarks: fullTitleMarks, snippet, snippetMarks };
}

const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));

async function answer(sql: Sql, line: string): Promise<{ results: Result[] }> {
  const { pages = 1, ...request } = checked(REQUEST, readLine(line));
  const results: Result[] = [];
  let cursor: SearchCursor | null | undefined;
  for (let page = 0; page < pages && cursor !== null; page++) {
    const { hits, next } = await findNotes(sql, request, cursor);
    results.push(...hits.map(resultOf));
    cursor = next;
  }
  return { results };
}

function quit(message: string): never {
  console.error(message);
  process.exit(1);
}

async function load(path: string): Promise<Sql> {
  try {
    return await notebookFrom(readJson(path));
  } catch (error) {
    return quit(`Cannot load ${path} as a backup's data.json. ${messageOf(error)}`);
  }
}

async function main([path, ...extra]: string[]): Promise<void> {
  if (path === undefined || extra.length > 0) quit('Usage: npm run -s query -- data.json');
  const sql = await load(path);
  // The reader has seen enough, as `head` does.
  process.stdout.on('error', () => process.exit());
  console.log('ready');
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const reply = await answer(sql, line).catch((error) => ({ results: [], error: messageOf(error) }));
    if (!process.stdout.write(`${JSON.stringify(reply)}\n`)) await once(process.stdout, 'drain');
  }
}

void main(process.argv.slice(2));
