import { useQuery } from '@tanstack/react-query';
import { listFolders, removeFolder, writeFolder } from '../db/folderTable';
import type { Folder } from '../model/entities';
import { useNotebook } from '../store/notebook';
import { cacheKeys } from './cacheKeys';
import { useBulkRefiling } from './useBulkRefiling';
import { useWrite, type Write } from './useWrite';

export function useFolders(): Folder[] | undefined {
  const { db } = useNotebook();
  return useQuery({ queryKey: cacheKeys.folders, queryFn: () => listFolders(db) }).data;
}

export function useFolderSaving(): Write<Pick<Folder, 'id' | 'name' | 'color'>> {
  return useWrite((db, folder) => writeFolder(db, folder, Date.now()), 'form');
}

export function useFolderRemoval(): Write<string> {
  return useBulkRefiling(removeFolder);
}
