import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  appendTodoItem,
  listTodoItems,
  moveTodoItem,
  reviseTodoItem,
  tickTodoItem,
  type ListedItem,
} from '../db/todoItemTable';
import {
  listTodoLists,
  readTodoList,
  trashTodoList,
  writeTodoList,
  type ListHeading,
  type ListTally,
} from '../db/todoListTable';
import { untrashTodoList } from '../db/trashTable';
import { deleteUndoably } from '../db/undoableDelete';
import { newId } from '../device/ids';
import { i18n } from '../i18n';
import type { TodoItem } from '../model/entities';
import { useNotebook } from '../store/notebook';
import { cacheKeys } from './cacheKeys';
import { useUndoable } from './useUndoable';
import { useWrite, type Write } from './useWrite';

interface OpenList extends ListHeading {
  items: ListedItem[];
}

interface Arranging {
  tick(id: string, done: boolean): void;
  move(item: ListedItem, to: number): void;
}

export function useTodoLists(): UseQueryResult<ListTally[]> {
  const { db } = useNotebook();
  return useQuery({ queryKey: cacheKeys.todoLists, queryFn: () => listTodoLists(db) });
}

/** Null for a list that is in Trash or gone. */
export function useTodoList(id: string): UseQueryResult<OpenList | null> {
  const { db } = useNotebook();
  return useQuery({
    queryKey: cacheKeys.todoList(id),
    queryFn: async () => {
      const list = await readTodoList(db, id);
      return list ? { ...list, items: await listTodoItems(db, id) } : null;
    },
  });
}

export function useListSaving(): Write<ListHeading> {
  return useWrite((db, list) => writeTodoList(db, list, Date.now()), 'form');
}

export function useListTrashing(): Write<string> {
  return useUndoable(i18n.t('todos.listTrashed'), async (db, id) => {
    await trashTodoList(db, id, Date.now());
    return () => untrashTodoList(db, id, Date.now());
  });
}

export function useItemAdding(listId: string): Write<string> {
  return useWrite((db, text) => appendTodoItem(db, { id: newId(), listId, text }, Date.now()), 'form');
}

export function useItemSaving(): Write<Pick<TodoItem, 'id' | 'text' | 'dueAt'>> {
  return useWrite((db, item) => reviseTodoItem(db, item, Date.now()), 'form');
}

export function useItemRemoval(): Write<string> {
  return useUndoable(i18n.t('todos.itemDeleted'), (db, id) => deleteUndoably(db, 'todoItems', id));
}

/** Ticks and moves show before they are written. If a write fails, the read after it puts the list right. */
export function useArranging(listId: string): Arranging {
  const cache = useQueryClient();
  const { mutate: writeTick } = useWrite<Pick<TodoItem, 'id' | 'done'>>((db, item) =>
    tickTodoItem(db, item, Date.now()),
  );
  const { mutate: writeMove } = useWrite<{ id: string; to: number }>((db, move) =>
    moveTodoItem(db, { ...move, listId }, Date.now()),
  );
  return useMemo(() => {
    const queryKey = cacheKeys.todoList(listId);
    const show = (change: (items: ListedItem[]) => ListedItem[]): void => {
      void cache.cancelQueries({ queryKey });
      cache.setQueryData<OpenList>(queryKey, (list) => list && { ...list, items: change(list.items) });
    };
    return {
      tick(id, done) {
        show((items) => items.map((item) => (item.id === id ? { ...item, done } : item)));
        writeTick({ id, done });
      },
      move(item, to) {
        show((items) => {
          const others = items.filter(({ id }) => id !== item.id);
          return [...others.slice(0, to), item, ...others.slice(to)];
        });
        writeMove({ id: item.id, to });
      },
    };
  }, [cache, listId, writeTick, writeMove]);
}
