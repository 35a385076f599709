import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FORMATS, type Format } from '../../document/bridge/writing';
import { usePageEvent } from '../../hooks/useEditing';
import { useEditorState, useNotebook } from '../../store/notebook';
import type { IconName } from '../../theme/ThemeRoot';
import { usePalette } from '../../theme/themes';
import { RoundButton } from '../RoundButton';
import { PerNote } from './PerNote';

const FORMAT_ICONS: Record<Format, IconName> = {
  bold: 'format-bold',
  italic: 'format-italic',
  heading1: 'format-header-1',
  heading2: 'format-header-2',
  heading3: 'format-header-3',
  bulletList: 'format-list-bulleted',
  orderedList: 'format-list-numbered',
  taskList: 'checkbox-marked-outline',
  codeBlock: 'code-tags',
  blockquote: 'format-quote-close',
};

const FormatButton = memo(function FormatButton({
  format,
  isOn,
}: {
  format: Format;
  isOn: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { page } = useNotebook().editor;
  return (
    <RoundButton
      icon={FORMAT_ICONS[format]}
      size={22}
      label={t(`editor.formats.${format}`)}
      isOn={isOn}
      onPress={() => page.tell('toggle', format)}
    />
  );
});

export function FormatBar(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const active = usePageEvent('toolbar')?.active ?? [];
  const isReadOnly = useEditorState(({ access }) => access === 'readOnly');
  if (isReadOnly) return null;
  return (
    <View
      role="toolbar"
      aria-label={t('editor.toolbar')}
      style={[styles.bar, { borderColor: palette.outlineVariant }]}
    >
      <PerNote>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.buttons}
        >
          {FORMATS.map((format) => (
            <FormatButton key={format} format={format} isOn={active.includes(format)} />
          ))}
        </ScrollView>
      </PerNote>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  buttons: { paddingHorizontal: 4 },
});
