import type { UseQueryResult } from '@tanstack/react-query';
import type { Pages } from './usePages';

/** A list that is read whole, in the form that `PagedList` takes. */
export function onePage<Item>({ data, error, refetch }: UseQueryResult<Item[]>): Pages<Item> {
  return { items: data, failure: error, loadMore: () => undefined, retry: () => void refetch() };
}
