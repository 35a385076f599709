import { useQuery } from '@tanstack/react-query';
import { listCategories, removeCategory, writeCategory } from '../db/categoryTable';
import type { Category } from '../model/entities';
import { useNotebook } from '../store/notebook';
import { cacheKeys } from './cacheKeys';
import { useBulkRefiling } from './useBulkRefiling';
import { useWrite, type Write } from './useWrite';

export function useCategories(): Category[] | undefined {
  const { db } = useNotebook();
  return useQuery({ queryKey: cacheKeys.categories, queryFn: () => listCategories(db) }).data;
}

export function useCategorySaving(): Write<Pick<Category, 'id' | 'name'>> {
  return useWrite((db, category) => writeCategory(db, category, Date.now()), 'form');
}

export function useCategoryRemoval(): Write<string> {
  return useBulkRefiling(removeCategory);
}
