import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListTally } from '../../db/todoListTable';
import { newId } from '../../device/ids';
import { onePage } from '../../hooks/onePage';
import { useListSaving, useTodoLists } from '../../hooks/useTodos';
import { AddButton } from '../AddButton';
import { EmptyNotice } from '../EmptyNotice';
import { LinkPanel } from '../LinkPanel';
import { NameSheet } from '../NameSheet';
import { PagedList } from '../PagedList';

interface TodoListsProps {
  onOpen: (id: string) => void;
}

function TallyPanel({ id, title, done, total, onOpen }: ListTally & TodoListsProps): ReactNode {
  const { t } = useTranslation();
  const isFinished = total > 0 && done === total;
  return (
    <LinkPanel
      testID="todo-list"
      icon={isFinished ? 'check-circle' : 'format-list-checks'}
      tone={isFinished ? 'success' : 'primary'}
      title={title}
      detail={total === 0 ? t('todos.emptyList') : t('todos.tally', { done, total })}
      onPress={() => onOpen(id)}
    />
  );
}

export function TodoLists({ onOpen }: TodoListsProps): ReactNode {
  const { t } = useTranslation();
  const lists = onePage(useTodoLists());
  const saving = useListSaving();
  const [isNaming, setNaming] = useState(false);
  const create = async (title: string): Promise<void> => {
    const id = newId();
    await saving.mutateAsync({ id, title });
    onOpen(id);
  };
  return (
    <>
      <PagedList
        pages={lists}
        renderItem={({ item }) => <TallyPanel {...item} onOpen={onOpen} />}
        whenEmpty={
          <EmptyNotice icon="format-list-checks" title={t('todos.empty')} hint={t('todos.emptyHint')} />
        }
      />
      <AddButton label={t('todos.newList')} onPress={() => setNaming(true)} />
      {isNaming && (
        <NameSheet
          title={t('todos.newList')}
          fieldLabel={t('todos.listTitle')}
          onSave={create}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
