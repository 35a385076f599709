import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useEditorState, useNotebook } from '../../store/notebook';
import { usePalette } from '../../theme/themes';
import { useAnnouncement } from '../access';
import { Glyph } from '../Glyph';
import { RoundButton } from '../RoundButton';

/** Steps through the matches of the search that opened the note. */
export function MatchBar(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { editor } = useNotebook();
  const query = useEditorState((state) => state.query);
  const matches = useEditorState((state) => state.matches);
  const position = query !== '' && matches?.total ? t('search.position', { ...matches }) : undefined;
  useAnnouncement(position);
  if (!position) return null;
  return (
    <View style={[styles.bar, { backgroundColor: palette.surfaceVariant }]}>
      <Glyph name="magnify" size={18} />
      <Text variant="bodyMedium" numberOfLines={1} style={styles.query}>
        {query}
      </Text>
      <Text variant="labelLarge" aria-live="polite" style={styles.position}>
        {position}
      </Text>
      <RoundButton
        icon="chevron-up"
        label={t('search.previous')}
        onPress={() => editor.page.tell('stepMatch', -1)}
      />
      <RoundButton
        icon="chevron-down"
        label={t('search.next')}
        onPress={() => editor.page.tell('stepMatch', 1)}
      />
      <RoundButton
        icon="close"
        size={20}
        label={t('search.stopFinding')}
        onPress={() => editor.stopFinding()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingStart: 16, paddingEnd: 4 },
  query: { flex: 1, marginStart: 8 },
  position: { marginHorizontal: 8 },
});
