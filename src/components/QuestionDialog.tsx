import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useQuestion } from '../store/questions';
import { usePalette } from '../theme/themes';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';
import { SecondTapsIgnored } from './TapShield';
import { WordButton } from './WordButton';

/** Shows what `askUser` asks. */
export function QuestionDialog(): ReactNode {
  const { t } = useTranslation();
  const { asked } = useQuestion();
  const palette = usePalette();
  if (!asked) return null;
  return (
    <Overlay onClose={() => asked.answer(false)} style={styles.place}>
      <SecondTapsIgnored />
      <View
        role="alertdialog"
        aria-label={asked.title}
        style={[styles.dialog, { backgroundColor: palette.surface }]}
      >
        <ScrollView contentContainerStyle={styles.words}>
          <Text role="heading" variant="headlineSmall">
            {asked.title}
          </Text>
          <Text variant="bodyMedium" style={{ color: palette.onSurfaceVariant }}>
            {asked.hint}
          </Text>
        </ScrollView>
        <ButtonRow style={styles.buttons}>
          <WordButton label={t('common.cancel')} onPress={() => asked.answer(false)} />
          <WordButton
            label={asked.action}
            isDestructive={!asked.isHarmless}
            onPress={() => asked.answer(true)}
          />
        </ButtonRow>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 24, paddingVertical: 64 },
  dialog: { flexShrink: 1, width: '100%', maxWidth: 400, borderRadius: 16 },
  words: { gap: 12, padding: 24, paddingBottom: 8 },
  buttons: { padding: 12 },
});
