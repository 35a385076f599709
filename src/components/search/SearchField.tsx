import { memo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { usePalette } from '../../theme/themes';
import { INTER } from '../../theme/typography';
import { RoundButton } from '../RoundButton';
import { PillBar, SearchPill } from './SearchPill';

interface SearchFieldProps {
  hasText: boolean;
  onChangeText: (text: string) => void;
  onBack: () => void;
}

/** The input keeps its own text, so a busy app can never drop or reorder a key. */
export const SearchField = memo(function SearchField({
  hasText,
  onChangeText,
  onBack,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  const clear = (): void => {
    input.current?.clear();
    input.current?.focus();
    onChangeText('');
  };
  return (
    <PillBar>
      <RoundButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
      <SearchPill>
        <TextInput
          ref={input}
          aria-label={t('search.field')}
          placeholder={t('search.field')}
          placeholderTextColor={palette.onSurfaceVariant}
          cursorColor={palette.primary}
          onChangeText={onChangeText}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={[styles.input, { color: palette.onSurface }]}
        />
        {hasText && <RoundButton icon="close" size={18} label={t('search.clearText')} onPress={clear} />}
      </SearchPill>
    </PillBar>
  );
});

const styles = StyleSheet.create({
  input: { ...INTER.regular, flex: 1, minWidth: 0, minHeight: 48, padding: 0, fontSize: 14 },
});
