import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { newId } from '../../device/ids';
import { useCategories, useCategoryRemoval, useCategorySaving } from '../../hooks/useCategories';
import { useFiling, useTagging } from '../../hooks/useFiling';
import type { Category } from '../../model/entities';
import { askUser } from '../../store/questions';
import { usePalette } from '../../theme/themes';
import { BottomSheet } from '../BottomSheet';
import { NameSheet } from '../NameSheet';
import { RoundButton } from '../RoundButton';
import { SheetRow } from '../SheetRow';
import { WordButton } from '../WordButton';

/** Tags a note. Categories are also made, renamed and deleted here. */
export function CategoryTags({ noteId, onClose }: { noteId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const categories = useCategories();
  const filing = useFiling(noteId);
  const tagging = useTagging();
  const saving = useCategorySaving();
  const removal = useCategoryRemoval();
  const [named, setNamed] = useState<Partial<Category>>();

  const saveName = async (name: string): Promise<void> => {
    const categoryId = named?.id ?? newId();
    await saving.mutateAsync({ id: categoryId, name });
    if (!named?.id) tagging.mutate({ id: noteId, categoryId, isTagged: true });
  };
  const remove = async ({ id, name }: Category): Promise<void> => {
    const title = t('categories.deleteQuestion', { name });
    if (await askUser({ title, hint: t('categories.deleteHint'), action: t('common.delete') }))
      removal.mutate(id);
  };

  if (named) {
    const title = t(named.id ? 'categories.edit' : 'categories.new');
    return (
      <NameSheet
        title={title}
        initialName={named.name}
        onSave={saveName}
        onClose={() => setNamed(undefined)}
      />
    );
  }
  const quiet = { size: 20, color: palette.onSurfaceVariant };
  return (
    <BottomSheet
      title={t('categories.title')}
      onClose={onClose}
      buttons={<WordButton mode="contained" label={t('common.done')} onPress={onClose} />}
    >
      {categories?.map((category) => {
        const { id: categoryId, name } = category;
        const isTagged = filing?.categoryIds.includes(categoryId) ?? false;
        return (
          <View key={categoryId} style={styles.row}>
            <View style={styles.tick}>
              <SheetRow
                role="checkbox"
                icon={isTagged ? 'checkbox-marked' : 'checkbox-blank-outline'}
                iconColor={isTagged ? palette.primary : palette.outline}
                label={name}
                isChecked={isTagged}
                onPress={() => tagging.mutate({ id: noteId, categoryId, isTagged: !isTagged })}
              />
            </View>
            <RoundButton
              icon="pencil-outline"
              label={t('categories.rename', { name })}
              onPress={() => setNamed(category)}
              {...quiet}
            />
            <RoundButton
              icon="trash-can-outline"
              label={t('categories.delete', { name })}
              onPress={() => remove(category)}
              {...quiet}
            />
          </View>
        );
      })}
      <SheetRow role="button" icon="plus" label={t('categories.new')} onPress={() => setNamed({})} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginEnd: -12 },
  tick: { flex: 1, marginEnd: 16 },
});
