import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { ADD_BUTTON_CLEARANCE, AddButton } from '../components/AddButton';
import { EmptyNotice } from '../components/EmptyNotice';
import { FolderForm } from '../components/filing/FolderForm';
import { Glyph } from '../components/Glyph';
import { MenuSheet } from '../components/MenuSheet';
import { Panel } from '../components/Panel';
import { ScreenFrame, TitleBar } from '../components/ScreenFrame';
import { useFolderRemoval, useFolders } from '../hooks/useFolders';
import type { Folder } from '../model/entities';
import type { InnerScreen } from '../navigation/routes';
import { askUser } from '../store/questions';

export function Folders({ navigation }: InnerScreen<'Folders'>): ReactNode {
  const { t } = useTranslation();
  const removal = useFolderRemoval();
  const folders = useFolders()?.filter(({ id }) => !removal.isPending || id !== removal.variables);
  const [tapped, setTapped] = useState<Folder>();
  const [form, setForm] = useState<{ folder?: Folder; takesFocus?: boolean }>();

  const remove = async ({ id, name }: Folder): Promise<void> => {
    const title = t('folders.deleteQuestion', { name });
    if (await askUser({ title, hint: t('folders.deleteHint'), action: t('common.delete') }))
      removal.mutate(id);
  };

  return (
    <ScreenFrame>
      <TitleBar title={t('folders.title')} onBack={navigation.goBack} />
      {folders?.length === 0 ? (
        <EmptyNotice icon="folder-outline" title={t('folders.empty')} hint={t('folders.emptyHint')} />
      ) : (
        <FlatList
          data={folders}
          contentContainerStyle={styles.rows}
          renderItem={({ item }) => (
            <Panel
              aria-label={t('folders.actions', { name: item.name })}
              onPress={() => setTapped(item)}
              style={styles.row}
            >
              <Glyph name="folder" size={24} color={item.color} />
              <Text variant="bodyLarge" style={styles.name}>
                {item.name}
              </Text>
              <Glyph name="dots-vertical" />
            </Panel>
          )}
        />
      )}
      <AddButton label={t('folders.new')} onPress={() => setForm({})} />
      {tapped && (
        <MenuSheet
          title={tapped.name}
          onClose={() => setTapped(undefined)}
          entries={[
            { icon: 'pencil-outline', label: t('common.rename'), onPress: () => setForm({ folder: tapped }) },
            {
              icon: 'palette-outline',
              label: t('folders.recolour'),
              onPress: () => setForm({ folder: tapped, takesFocus: false }),
            },
            {
              icon: 'trash-can-outline',
              label: t('common.delete'),
              isDestructive: true,
              onPress: () => remove(tapped),
            },
          ]}
        />
      )}
      {form && <FolderForm {...form} onClose={() => setForm(undefined)} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  rows: { paddingTop: 8, paddingBottom: ADD_BUTTON_CLEARANCE },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56 },
  name: { flex: 1 },
});
