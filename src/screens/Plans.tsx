import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { pressableAs } from '../components/access';
import { Goals } from '../components/goals/Goals';
import { TodoLists } from '../components/todos/TodoLists';
import type { InnerScreen } from '../navigation/routes';
import { usePalette } from '../theme/themes';

const TABS = ['todos', 'goals'] as const;

export default function Plans({ navigation }: InnerScreen<'Plans'>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [shown, setShown] = useState<(typeof TABS)[number]>('todos');
  return (
    <>
      <View role="tablist" style={[styles.tabs, { borderColor: palette.outlineVariant }]}>
        {TABS.map((tab) => (
          <Pressable
            key={tab}
            {...pressableAs('tab')}
            aria-label={t(`${tab}.title`)}
            aria-selected={tab === shown}
            onPress={() => setShown(tab)}
            style={({ pressed }) => [
              styles.tab,
              { borderColor: tab === shown ? palette.primary : 'transparent' },
              pressed && { backgroundColor: palette.pressed },
            ]}
          >
            <Text
              variant="titleMedium"
              style={{ color: tab === shown ? palette.primary : palette.onSurfaceVariant }}
            >
              {t(`${tab}.title`)}
            </Text>
          </Pressable>
        ))}
      </View>
      {shown === 'todos' ? <TodoLists onOpen={(id) => navigation.navigate('TodoList', { id })} /> : <Goals />}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', marginBottom: 5, borderBottomWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 56, borderBottomWidth: 3 },
});
