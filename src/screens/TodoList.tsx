import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AboveKeyboard } from '../components/AboveKeyboard';
import { EmptyNotice } from '../components/EmptyNotice';
import { MenuSheet } from '../components/MenuSheet';
import { NameSheet } from '../components/NameSheet';
import { LoadFailure } from '../components/PagedList';
import { SilenceBanner } from '../components/reminders/SilenceBanner';
import { RoundButton } from '../components/RoundButton';
import { ScreenFrame, TitleBar } from '../components/ScreenFrame';
import { NewItemField } from '../components/todos/NewItemField';
import { TodoRows } from '../components/todos/TodoRows';
import type { ListEnd } from '../components/todos/useListEnd';
import type { ListedItem } from '../db/todoItemTable';
import { useListSaving, useListTrashing, useTodoList } from '../hooks/useTodos';
import type { InnerScreen } from '../navigation/routes';

function ListBody({ listId, items }: { listId: string; items: ListedItem[] }): ReactNode {
  const { t } = useTranslation();
  const rows = useRef<ListEnd>(null);
  return (
    <>
      {items.some(({ remindAt }) => remindAt !== null) && <SilenceBanner />}
      <View style={styles.fill}>
        {items.length === 0 ? (
          <EmptyNotice
            isCompact
            icon="format-list-checks"
            title={t('todos.emptyList')}
            hint={t('todos.emptyListHint')}
          />
        ) : (
          <TodoRows ref={rows} listId={listId} items={items} />
        )}
      </View>
      <NewItemField listId={listId} onAdded={() => rows.current?.showNewItem()} />
    </>
  );
}

export default function TodoList({ navigation, route }: InnerScreen<'TodoList'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const { data: list, error, refetch } = useTodoList(id);
  const saving = useListSaving();
  const trashing = useListTrashing();
  const [sheet, setSheet] = useState<'options' | 'rename'>();
  const close = (): void => setSheet(undefined);

  return (
    <ScreenFrame ground="surface">
      <AboveKeyboard>
        <TitleBar title={list?.title} onBack={navigation.goBack}>
          {list && (
            <RoundButton
              icon="dots-vertical"
              label={t('todos.listOptions')}
              onPress={() => setSheet('options')}
            />
          )}
        </TitleBar>
        {list && <ListBody listId={id} items={list.items} />}
        {list === undefined && error && <LoadFailure failure={error} onRetry={refetch} />}
        {list === null && trashing.isIdle && (
          <EmptyNotice icon="trash-can-outline" title={t('todos.listGone')} hint={t('todos.listGoneHint')} />
        )}
      </AboveKeyboard>
      {list && sheet === 'options' && (
        <MenuSheet
          title={list.title}
          onClose={close}
          entries={[
            { icon: 'pencil-outline', label: t('common.rename'), onPress: () => setSheet('rename') },
            {
              icon: 'trash-can-outline',
              label: t('common.delete'),
              isDestructive: true,
              onPress: () => trashing.mutate(id, { onSuccess: () => navigation.goBack() }),
            },
          ]}
        />
      )}
      {list && sheet === 'rename' && (
        <NameSheet
          title={t('todos.renameList')}
          fieldLabel={t('todos.listTitle')}
          initialName={list.title}
          onSave={(title) => saving.mutateAsync({ id, title })}
          onClose={close}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
