import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { SCRIPTS, type Script } from '../../device/ocr/contract';
import type { ScanProgress } from '../../hooks/useScan';
import { usePalette } from '../../theme/themes';
import { useAnnouncement } from '../access';
import { EmptyNotice } from '../EmptyNotice';
import { FormField } from '../FormField';
import { WordButton } from '../WordButton';
import { ChoiceField } from '../ChoiceField';

const SOURCE_ICONS = { camera: 'camera-outline', gallery: 'image-outline' } as const;

function Outcome({ found, text, setText, isBusy }: ScanProgress): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  useAnnouncement(isBusy || found === null ? undefined : t(found ? 'scan.result' : 'scan.nothingFound'));
  if (isBusy)
    return (
      <ActivityIndicator
        aria-label={t('scan.recognizing')}
        size="large"
        color={palette.primary}
        style={styles.spinner}
      />
    );
  if (found === null)
    return (
      <EmptyNotice isCompact icon="text-recognition" title={t('scan.start')} hint={t('scan.startHint')} />
    );
  if (found === '')
    return (
      <EmptyNotice
        isCompact
        icon="text-box-remove-outline"
        title={t('scan.nothingFound')}
        hint={t('scan.nothingFoundHint')}
      />
    );
  return (
    <FormField
      label={t('scan.result')}
      defaultValue={text}
      onChangeText={setText}
      multiline
      style={styles.result}
    />
  );
}

/** Where the picture comes from, over what was found in it. */
export function ScanForm(progress: ScanProgress): ReactNode {
  const { t } = useTranslation();
  const [script, setScript] = useState<Script>(SCRIPTS[0]);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
      <ChoiceField
        label={t('scan.script')}
        choices={SCRIPTS.map((value) => ({ value, label: t(`scan.scripts.${value}`) }))}
        chosen={script}
        onChoose={setScript}
      />
      <View style={styles.sources}>
        {(['camera', 'gallery'] as const).map((source) => (
          <WordButton
            key={source}
            mode="outlined"
            icon={SOURCE_ICONS[source]}
            label={t(`media.${source}`)}
            disabled={progress.isBusy}
            onPress={() => progress.scan({ source, script })}
            style={styles.source}
          />
        ))}
      </View>
      <View aria-live="polite">
        <Outcome {...progress} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  form: { gap: 8, paddingHorizontal: 16, paddingVertical: 8 },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  source: { flexGrow: 1 },
  spinner: { padding: 48 },
  result: { minHeight: 240, textAlignVertical: 'top' },
});
