import { FACTORY_SETTINGS, type Settings } from '../model/settings';
import type { Sql } from './driver/contract';

export async function readSettings(sql: Sql): Promise<Settings> {
  const rows = await sql.all<{ name: string; json: string }>('SELECT name, json FROM settings');
  return {
    ...FACTORY_SETTINGS,
    ...Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)])),
  };
}

export async function writeSettings(sql: Sql, changes: Partial<Settings>): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await sql.run('REPLACE INTO settings (name, json) VALUES (?, ?)', [name, JSON.stringify(value)]);
  }
}
