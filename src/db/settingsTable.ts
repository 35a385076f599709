import type { Instant } from '../model/entities';
import { FACTORY_SETTINGS, type Settings } from '../model/settings';
import type { Sql } from './driver/contract';

/** A fact about this device, not a setting: no backup holds it, and no restore changes it. */
const LAST_BACKUP = 'lastBackupAt';

export async function readSettings(sql: Sql): Promise<Settings> {
  const rows = await sql.all<{ name: string; json: string }>('SELECT * FROM settings WHERE name != ?', [
    LAST_BACKUP,
  ]);
  return {
    ...FACTORY_SETTINGS,
    ...Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)])),
  };
}

async function writeValue(sql: Sql, name: string, value: unknown): Promise<void> {
  await sql.run('REPLACE INTO settings (name, json) VALUES (?, ?)', [name, JSON.stringify(value)]);
}

export async function writeSettings(sql: Sql, changes: Partial<Settings>): Promise<void> {
  for (const [name, value] of Object.entries(changes)) await writeValue(sql, name, value);
}

export async function readLastBackup(sql: Sql): Promise<Instant | null> {
  const [row] = await sql.all<{ json: string }>('SELECT json FROM settings WHERE name = ?', [LAST_BACKUP]);
  return row ? Number(row.json) : null;
}

export function writeLastBackup(sql: Sql, at: Instant): Promise<void> {
  return writeValue(sql, LAST_BACKUP, at);
}
