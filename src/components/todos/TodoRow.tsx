import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { memo, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import type { ListedItem } from '../../db/todoItemTable';
import { i18n } from '../../i18n';
import { momentLabel } from '../../i18n/dates';
import { dueDay } from '../../model/todos';
import { usePalette } from '../../theme/themes';
import { TYPE_SCALE } from '../../theme/typography';
import { pressableAs } from '../access';
import { DueTag } from '../DueTag';
import { Glyph } from '../Glyph';
import { RoundButton } from '../RoundButton';
import { SmallTag } from '../SmallTag';

/** Short enough to feel like a grab, and long enough that a flick on the handle lifts nothing. */
const GRAB_MS = 80;

/** A browser would take a finger on the handle for scrolling, and cancel the drag. */
const NO_BROWSER_SCROLL = Platform.select<object>({ web: { touchAction: 'none' } });

interface TodoRowProps {
  item: ListedItem;
  onTick: (id: string, done: boolean) => void;
  onEdit: (id: string) => void;
  onOptions: (id: string) => void;
}

/** A phone that cannot vibrate drags just as well. */
export function nudge(strength: 'Light' | 'Medium'): void {
  impactAsync(ImpactFeedbackStyle[strength]).catch(() => undefined);
}

function ItemDates({ item }: { item: ListedItem }): ReactNode {
  const day = dueDay(item);
  if (!day && item.remindAt === null) return null;
  return (
    <View style={styles.dates}>
      {day && <DueTag day={day} isOpen={!item.done} />}
      {item.remindAt !== null && <SmallTag icon="bell-outline" text={momentLabel(item.remindAt)} />}
    </View>
  );
}

export const TodoRow = memo(function TodoRow({ item, onTick, onEdit, onOptions }: TodoRowProps): ReactNode {
  const { id, text, done } = item;
  const palette = usePalette();
  const drag = useReorderableDrag();
  const lift = (): void => {
    drag();
    nudge('Light');
  };
  const color = done ? palette.onSurfaceVariant : palette.onSurface;
  return (
    <View testID="todo-row" style={[styles.row, { backgroundColor: palette.surface }]}>
      {/* Screen readers and keyboards reorder from the options instead. */}
      <Pressable
        testID="todo-grip"
        aria-hidden
        tabIndex={-1}
        delayLongPress={GRAB_MS}
        onLongPress={lift}
        style={[styles.target, NO_BROWSER_SCROLL]}
      >
        <Glyph name="drag-horizontal-variant" size={20} />
      </Pressable>
      <Pressable
        {...pressableAs('checkbox')}
        aria-label={text}
        aria-checked={done}
        onPress={() => onTick(id, !done)}
        style={({ pressed }) => [styles.target, pressed && styles.held]}
      >
        <Glyph
          name={done ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={done ? palette.primary : palette.outline}
        />
      </Pressable>
      <Pressable
        role="button"
        onPress={() => onEdit(id)}
        style={({ pressed }) => [styles.words, pressed && styles.held]}
      >
        <Text testID="todo-text" style={[styles.text, done && styles.struck, { color }]}>
          {text}
        </Text>
        <ItemDates item={item} />
      </Pressable>
      <RoundButton
        icon="dots-vertical"
        size={20}
        color={palette.onSurfaceVariant}
        label={i18n.t('todos.options', { name: text })}
        onPress={() => onOptions(id)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: 4 },
  target: { alignItems: 'center', justifyContent: 'center', width: 48, height: 48 },
  held: { opacity: 0.5 },
  words: { flex: 1, paddingVertical: 12 },
  text: { ...TYPE_SCALE.bodyLarge },
  struck: { textDecorationLine: 'line-through' },
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4 },
});
