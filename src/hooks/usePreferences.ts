import { useQuery } from '@tanstack/react-query';
import { readSettings, writeSettings } from '../db/settingsTable';
import { FACTORY_SETTINGS, type Settings } from '../model/settings';
import { useNotebook } from '../store/notebook';
import { cacheKeys } from './cacheKeys';
import { useWrite, type Write } from './useWrite';

export function usePreferences(): Settings {
  const { db } = useNotebook();
  return useQuery({ queryKey: cacheKeys.settings, queryFn: () => readSettings(db) }).data ?? FACTORY_SETTINGS;
}

export function usePreferenceSaving(): Write<Partial<Settings>> {
  return useWrite(writeSettings);
}
