import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { excerptOf, type Frame } from '../../search/excerpt';
import { occurrencesIn } from '../../search/highlight';
import { parseQuery } from '../../search/query';
import { useEditorState, useNotebook } from '../../store/notebook';
import { showFailure } from '../../store/notices';
import { usePalette } from '../../theme/themes';
import { TYPE_SCALE } from '../../theme/typography';
import { MarkedText } from '../MarkedText';

/** What the field's three lines hold. */
const FIELD_FRAME: Frame = { visible: 60, leadIn: 30, limit: Infinity };

export function TitleField(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { editor } = useNotebook();
  const title = useEditorState((state) => state.title);
  const query = useEditorState((state) => state.query);
  const isEditable = useEditorState(({ access }) => access === 'editable');
  const [isFocused, setFocused] = useState(false);
  // An input cannot highlight its text, so a marked copy covers it until it is tapped.
  const occurrences = query === '' || isFocused ? [] : occurrencesIn(title, parseQuery(query).terms);
  const isMarked = occurrences.length > 0;

  const retitle = (typed: string): void => {
    try {
      editor.retitle(typed);
    } catch (refusal) {
      showFailure(refusal);
    }
  };
  const goToBody = (): void => {
    editor.page.tell('focus');
    editor.page.raiseKeyboard();
  };

  return (
    <View style={styles.field}>
      <TextInput
        aria-label={t('editor.title')}
        placeholder={t('editor.title')}
        placeholderTextColor={palette.onSurfaceVariant}
        cursorColor={palette.primary}
        value={title}
        readOnly={!isEditable}
        onChangeText={retitle}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onSubmitEditing={goToBody}
        multiline
        blurOnSubmit
        submitBehavior="submit"
        returnKeyType="next"
        style={[styles.title, { color: isMarked ? 'transparent' : palette.onSurface }]}
      />
      {isMarked && (
        <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
          <Text numberOfLines={3} style={[styles.title, { color: palette.onSurface }]}>
            <MarkedText {...excerptOf({ text: title, occurrences }, FIELD_FRAME)} />
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { overflow: 'hidden' },
  title: {
    ...TYPE_SCALE.titleLarge,
    maxHeight: 104,
    paddingHorizontal: 16,
    paddingTop: 14,
    paddingBottom: 6,
    textAlignVertical: 'top',
  },
});
