import { useQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit/array';
import { getLocales } from 'expo-localization';
import type { Voice } from 'expo-speech';
import { installedVoices } from '../device/speech';
import { cacheKeys } from './cacheKeys';

async function voicesInOrder(): Promise<Voice[]> {
  const isForeign = ({ language }: Voice): boolean => language.split('-')[0] !== getLocales()[0].languageCode;
  return sortBy(await installedVoices(), [isForeign, 'language', 'name']);
}

/** The device's voices, those of its own language first. More can be installed at any time. */
export function useVoices(): Voice[] {
  // Read once for each visit. Were they read again after a write, it would wait for the speech engine.
  const voices = useQuery({
    queryKey: cacheKeys.voices,
    queryFn: voicesInOrder,
    staleTime: 'static',
    gcTime: 0,
  });
  return voices.data ?? [];
}
