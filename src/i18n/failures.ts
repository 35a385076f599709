import type { ParseKeys } from 'i18next';
import { Refusal } from '../model/refusal';
import { i18n } from '.';

/** How SQLite, the phones and the browser word the failures that a user can act on. */
const KNOWN_CAUSES: [RegExp, ParseKeys][] = [
  [/disk is full|no space left|enough space|ENOSPC|quota/i, 'refusals.storageFull'],
  [/disk I\/O error/i, 'refusals.storageFailed'],
  [/fetching of the wasm failed|Loading module .* failed/, 'refusals.partUnreachable'],
  [/malformed|not a database/i, 'refusals.databaseDamaged'],
];

/** A sentence that tells the user why something failed. */
export function explainFailure(error: unknown): string {
  if (error instanceof Refusal) return i18n.t(`refusals.${error.reason}` as ParseKeys, error.values);
  const detail = (error as Error | undefined)?.message ?? String(error);
  const [, cause] = KNOWN_CAUSES.find(([wording]) => wording.test(detail)) ?? [];
  return cause ? i18n.t(cause) : i18n.t('common.unexpected', { detail });
}
