import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useItemAdding } from '../../hooks/useTodos';
import { explainFailure } from '../../i18n/failures';
import { askToDiscard } from '../../store/questions';
import { usePalette } from '../../theme/themes';
import { INTER } from '../../theme/typography';
import { RoundButton } from '../RoundButton';
import { StatusStrip } from '../StatusStrip';

/** The field under a list. It keeps the keyboard up, for one item after another. */
export function NewItemField({ listId, onAdded }: { listId: string; onAdded: () => void }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const adding = useItemAdding(listId);
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [failure, setFailure] = useState<string>();

  usePreventRemove(text.trim() !== '', async ({ data }) => {
    if (await askToDiscard()) navigation.dispatch(data.action);
  });

  const type = (typed: string): void => {
    setText(typed);
    setFailure(undefined);
  };
  // The field empties at once, so that the next item can be typed. One that is not saved comes back.
  const add = (): void => {
    input.current?.focus();
    if (text.trim() === '') return;
    type('');
    adding.mutateAsync(text).then(onAdded, (error: unknown) => {
      setText((typedSince) => `${text} ${typedSince}`.trim());
      setFailure(explainFailure(error));
    });
  };

  return (
    <>
      {failure !== undefined && <StatusStrip tone="error" title={failure} />}
      <View style={[styles.bar, { borderColor: palette.outlineVariant }]}>
        <TextInput
          ref={input}
          aria-label={t('todos.newItem')}
          placeholder={t('todos.newItem')}
          placeholderTextColor={palette.onSurfaceVariant}
          cursorColor={palette.primary}
          value={text}
          onChangeText={type}
          onSubmitEditing={add}
          returnKeyType="next"
          blurOnSubmit={false}
          style={[
            styles.input,
            { color: palette.onSurface, borderColor: failure ? palette.error : palette.outline },
          ]}
        />
        <RoundButton
          icon="plus-circle"
          size={36}
          color={palette.primary}
          label={t('todos.addItem')}
          onPress={add}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 8,
    paddingStart: 16,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  input: {
    ...INTER.regular,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: 24,
    fontSize: 16,
  },
});
