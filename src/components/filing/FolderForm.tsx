import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { newId } from '../../device/ids';
import { useFolders, useFolderSaving } from '../../hooks/useFolders';
import type { Folder } from '../../model/entities';
import { FOLDER_COLOURS } from '../../theme/palettes';
import { pressableAs } from '../access';
import { Glyph } from '../Glyph';
import { NameSheet } from '../NameSheet';

const COLOURS = Object.entries(FOLDER_COLOURS) as [keyof typeof FOLDER_COLOURS, string][];

function unusedColour(folders: Folder[] = []): string {
  const isUnused = (colour: string): boolean => folders.every(({ color }) => color !== colour);
  return Object.values(FOLDER_COLOURS).find(isUnused) ?? FOLDER_COLOURS.blue;
}

interface FolderFormProps {
  /** Without one, the form makes a new folder. */
  folder?: Folder;
  takesFocus?: boolean;
  onSaved?: (id: string) => void;
  onClose: () => void;
}

export function FolderForm({ folder, takesFocus, onSaved, onClose }: FolderFormProps): ReactNode {
  const { t } = useTranslation();
  const folders = useFolders();
  const saving = useFolderSaving();
  const [color, setColour] = useState(folder?.color ?? unusedColour(folders));
  const save = async (name: string): Promise<void> => {
    const id = folder?.id ?? newId();
    await saving.mutateAsync({ id, name, color });
    onSaved?.(id);
  };
  return (
    <NameSheet
      title={t(folder ? 'folders.edit' : 'folders.new')}
      initialName={folder?.name}
      takesFocus={takesFocus}
      onSave={save}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('folders.colour')} style={styles.colours}>
        {COLOURS.map(([name, value]) => (
          <Pressable
            key={name}
            {...pressableAs('radio')}
            aria-label={t(`folders.colours.${name}`)}
            aria-checked={value === color}
            onPress={() => setColour(value)}
            style={styles.colour}
          >
            <Glyph name={value === color ? 'check-circle' : 'circle'} size={38} color={value} />
          </Pressable>
        ))}
      </View>
    </NameSheet>
  );
}

const styles = StyleSheet.create({
  colours: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: 4 },
  colour: { width: '25%', height: 48, alignItems: 'center', justifyContent: 'center' },
});
