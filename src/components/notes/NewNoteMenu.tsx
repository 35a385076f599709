import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CHECKLIST_BODY } from '../../document/nodes';
import { useNoteStarter } from '../../hooks/useEditing';
import { AddMenu } from '../AddMenu';

/** Home's floating button. `folderId` is the selected chip's, and absent for All. */
export function NewNoteMenu({ folderId }: { folderId?: string | null }): ReactNode {
  const { t } = useTranslation();
  const startNote = useNoteStarter();
  return (
    <AddMenu
      barHeight={0}
      entries={[
        { icon: 'pencil-outline', label: t('home.newNote'), onPress: () => startNote({ folderId }) },
        {
          icon: 'checkbox-marked-outline',
          label: t('home.checklist'),
          onPress: () => startNote({ folderId, body: CHECKLIST_BODY }),
        },
      ]}
    />
  );
}
