import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Folder } from '../../model/entities';
import { ChipStrip, PillChip } from '../PillChip';

interface FolderChipsProps {
  folders: Folder[];
  /** `null` is Unfiled, and absent is All. */
  chosen?: string | null;
  onChoose: (folderId?: string | null) => void;
}

export function FolderChips({ folders, chosen, onChoose }: FolderChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipStrip>
      <PillChip label={t('home.all')} isOn={chosen === undefined} onPress={() => onChoose(undefined)} />
      {folders.map(({ id, name, color }) => (
        <PillChip
          key={id}
          icon="circle"
          iconColor={color}
          label={name}
          isOn={chosen === id}
          onPress={() => onChoose(id)}
        />
      ))}
      <PillChip label={t('folders.unfiled')} isOn={chosen === null} onPress={() => onChoose(null)} />
    </ChipStrip>
  );
}
