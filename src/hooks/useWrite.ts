import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { Database } from '../db/driver/contract';
import { useNotebook } from '../store/notebook';
import { showFailure } from '../store/notices';

export type Write<Input = void> = UseMutationResult<unknown, Error, Input>;

/** A write, after which whatever is on screen is read again. A failure shows as a toast, unless a form shows it. */
export function useWrite<Input = void>(
  write: (db: Database, input: Input) => Promise<unknown>,
  failureShownIn: 'toast' | 'form' = 'toast',
): Write<Input> {
  const { db } = useNotebook();
  const cache = useQueryClient();
  return useMutation<unknown, Error, Input>({
    mutationFn: (input: Input) => write(db, input),
    onError: failureShownIn === 'toast' ? showFailure : undefined,
    onSettled: () => cache.invalidateQueries(),
  });
}
