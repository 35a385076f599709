import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { TrashedItem } from '../../db/trashTable';
import { useDestroying, useUntrashing } from '../../hooks/useTrash';
import { daysLeftInTrash } from '../../model/trash';
import { usePalette } from '../../theme/themes';
import { ButtonRow } from '../ButtonRow';
import { Panel } from '../Panel';
import { SmallTag } from '../SmallTag';
import { ignoreSecondTap } from '../TapShield';
import { WordButton } from '../WordButton';

export function TrashedPreview({ item, trashDays }: { item: TrashedItem; trashDays: number }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const untrashing = useUntrashing();
  const destroying = useDestroying();
  const snippet = item.kind === 'todoList' ? t('trash.todoList') : item.snippet;
  const restore = (): void => {
    ignoreSecondTap();
    untrashing.mutate(item);
  };
  return (
    <Panel testID="trashed-item">
      <View style={styles.heading}>
        <Text variant="titleMedium" numberOfLines={1} style={[styles.words, styles.title]}>
          {item.title || t('note.untitled')}
        </Text>
        <SmallTag
          text={t('trash.daysLeft', { count: daysLeftInTrash(item.deletedAt, trashDays, Date.now()) })}
        />
      </View>
      {snippet !== '' && (
        <Text
          variant="bodyMedium"
          numberOfLines={2}
          style={[styles.words, { color: palette.onSurfaceVariant }]}
        >
          {snippet}
        </Text>
      )}
      <ButtonRow style={styles.buttons}>
        <WordButton isDestructive label={t('trash.deleteForever')} onPress={() => destroying.mutate(item)} />
        <WordButton label={t('trash.restore')} onPress={restore} />
      </ButtonRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 2 },
  words: { textAlign: 'auto' },
  title: { flex: 1 },
  buttons: { marginBottom: -8, marginEnd: -8 },
});
