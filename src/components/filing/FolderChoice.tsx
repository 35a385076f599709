import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFolders } from '../../hooks/useFolders';
import { ChoiceSheet, type Choice } from '../ChoiceSheet';
import { SheetRow } from '../SheetRow';
import { FolderForm } from './FolderForm';

interface FolderChoiceProps {
  title: string;
  /** `null` is Unfiled. */
  chosen: string | null | undefined;
  offersNew?: boolean;
  onChoose: (folderId: string | null) => void;
  onClose: () => void;
}

/** Unfiled, and then every folder in its colour. */
export function useFolderChoices(): Choice<string | null>[] {
  const { t } = useTranslation();
  const folders = useFolders() ?? [];
  return [
    { value: null, label: t('folders.unfiled'), icon: 'folder-outline' },
    ...folders.map(({ id, name, color }) => ({
      value: id,
      label: name,
      icon: 'folder' as const,
      iconColor: color,
    })),
  ];
}

export function FolderChoice({ offersNew, ...sheet }: FolderChoiceProps): ReactNode {
  const { t } = useTranslation();
  const choices = useFolderChoices();
  const [isAdding, setAdding] = useState(false);
  const chooseNew = (folderId: string): void => {
    sheet.onClose();
    sheet.onChoose(folderId);
  };
  if (isAdding) return <FolderForm onSaved={chooseNew} onClose={() => setAdding(false)} />;

  return (
    <ChoiceSheet {...sheet} choices={choices}>
      {offersNew && (
        <SheetRow role="button" icon="plus" label={t('folders.new')} onPress={() => setAdding(true)} />
      )}
    </ChoiceSheet>
  );
}
