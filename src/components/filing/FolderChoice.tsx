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

export function FolderChoice({ offersNew, ...sheet }: FolderChoiceProps): ReactNode {
  const { t } = useTranslation();
  const folders = useFolders() ?? [];
  const [isAdding, setAdding] = useState(false);
  const chooseNew = (folderId: string): void => {
    sheet.onClose();
    sheet.onChoose(folderId);
  };
  if (isAdding) return <FolderForm onSaved={chooseNew} onClose={() => setAdding(false)} />;

  const choices: Choice<string | null>[] = [
    { value: null, label: t('folders.unfiled'), icon: 'folder-outline' },
    ...folders.map(({ id, name, color }) => ({
      value: id,
      label: name,
      icon: 'folder' as const,
      iconColor: color,
    })),
  ];
  return (
    <ChoiceSheet {...sheet} choices={choices}>
      {offersNew && (
        <SheetRow role="button" icon="plus" label={t('folders.new')} onPress={() => setAdding(true)} />
      )}
    </ChoiceSheet>
  );
}
