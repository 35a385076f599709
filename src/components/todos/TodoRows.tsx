import { useCallback, useMemo, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';
import type { ListedItem } from '../../db/todoItemTable';
import { useArranging, useItemRemoval } from '../../hooks/useTodos';
import { useMotionMs } from '../../theme/motion';
import { MenuSheet, type MenuEntry } from '../MenuSheet';
import { onDemand } from '../onDemand';
import { ItemForm } from './ItemForm';
import { nudge, TodoRow } from './TodoRow';
import { useListEnd, type ListEnd } from './useListEnd';

const ReminderSheet = onDemand(() => import('../reminders/ReminderSheet'));

/**
 * The list learns where a row is when that is laid out. A browser does not report one that only moved, so there
 * a row's key also depends on the rows above it.
 */
function keysOf(items: ListedItem[]): (item: ListedItem, index: number) => string {
  if (Platform.OS !== 'web') return ({ id }) => id;
  let extent = 0;
  const extents = items.map(({ text, dueAt, remindAt }) => (extent += `${text}${dueAt}${remindAt}`.length));
  return ({ id }, index) => `${id} ${index} ${extents[index - 1]}`;
}

interface OpenSheet {
  name: 'options' | 'form' | 'reminder';
  id: string;
}

interface TodoRowsProps {
  ref: Ref<ListEnd>;
  listId: string;
  items: ListedItem[];
}

/** A list's items, and the sheets that they lead to. */
export function TodoRows({ ref, listId, items }: TodoRowsProps): ReactNode {
  const { t } = useTranslation();
  const motionMs = useMotionMs();
  const { tick, move } = useArranging(listId);
  const removal = useItemRemoval();
  const [sheet, setSheet] = useState<OpenSheet>();
  const listEnd = useListEnd<ListedItem>(ref, items.length);
  const keyOf = useMemo(() => keysOf(items), [items]);
  // A sideways swipe is left to the system's Back.
  const upAndDown = useMemo(() => Gesture.Pan().activeOffsetY([-5, 5]), []);

  const showForm = useCallback((id: string) => setSheet({ name: 'form', id }), []);
  const showOptions = useCallback((id: string) => setSheet({ name: 'options', id }), []);
  const renderRow = useCallback(
    ({ item }: { item: ListedItem }) => (
      <TodoRow item={item} onTick={tick} onEdit={showForm} onOptions={showOptions} />
    ),
    [tick, showForm, showOptions],
  );
  const drop = ({ from, to }: ReorderableListReorderEvent): void => {
    if (items[from]) move(items[from], to);
    nudge('Medium');
  };

  const index = sheet ? items.findIndex(({ id }) => id === sheet.id) : -1;
  const chosen = items[index];
  const close = (): void => setSheet(undefined);
  const optionsOf = (item: ListedItem): MenuEntry[] => {
    const { id, done } = item;
    const entries: (MenuEntry | false)[] = [
      { icon: 'pencil-outline', label: t('todos.edit'), onPress: () => showForm(id) },
      { icon: 'calendar-blank-outline', label: t('todos.dueDate'), onPress: () => showForm(id) },
      !done && {
        icon: 'bell-outline',
        label: t('todos.remindMe'),
        onPress: () => setSheet({ name: 'reminder', id }),
      },
      index > 0 && { icon: 'arrow-up', label: t('todos.moveUp'), onPress: () => move(item, index - 1) },
      index < items.length - 1 && {
        icon: 'arrow-down',
        label: t('todos.moveDown'),
        onPress: () => move(item, index + 1),
      },
      {
        icon: 'trash-can-outline',
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => removal.mutate(id),
      },
    ];
    return entries.filter((entry) => entry !== false);
  };

  return (
    <>
      <ReorderableList
        {...listEnd}
        testID="todo-rows"
        data={items}
        keyExtractor={keyOf}
        renderItem={renderRow}
        onReorder={drop}
        panGesture={upAndDown}
        animationDuration={motionMs}
        initialNumToRender={16}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
      />
      {chosen && sheet?.name === 'options' && (
        <MenuSheet title={chosen.text} entries={optionsOf(chosen)} onClose={close} />
      )}
      {chosen && sheet?.name === 'form' && <ItemForm item={chosen} onClose={close} />}
      {chosen && sheet?.name === 'reminder' && (
        <ReminderSheet owner={{ kind: 'todoItem', id: chosen.id }} onClose={close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { paddingBottom: 8 } });
