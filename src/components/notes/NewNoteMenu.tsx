import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CHECKLIST_BODY } from '../../document/nodes';
import { useCaptureOpener, type CaptureScreen } from '../../hooks/useCaptureScreens';
import { useNoteStarter } from '../../hooks/useEditing';
import { AddMenu } from '../AddMenu';
import { BOTTOM_BAR_HEIGHT } from '../BottomBar';
import { MEDIA_ICONS } from './NotePreview';

/** Home's floating button. `folderId` is the selected chip's, and absent for All. */
export function NewNoteMenu({ folderId }: { folderId?: string | null }): ReactNode {
  const { t } = useTranslation();
  const startNote = useNoteStarter();
  const openCapture = useCaptureOpener();
  const open = (screen: CaptureScreen) => () => openCapture(screen, { into: 'newNote', folderId });
  return (
    <AddMenu
      barHeight={BOTTOM_BAR_HEIGHT}
      entries={[
        { icon: 'pencil-outline', label: t('home.newNote'), onPress: () => startNote({ folderId }) },
        { icon: MEDIA_ICONS.audio, label: t('media.kinds.audio'), onPress: open('AudioRecorder') },
        { icon: MEDIA_ICONS.video, label: t('media.kinds.video'), onPress: open('VideoRecorder') },
        { icon: MEDIA_ICONS.drawing, label: t('media.kinds.drawing'), onPress: open('DrawingBoard') },
        { icon: 'text-recognition', label: t('scan.title'), onPress: open('Scan') },
        {
          icon: 'checkbox-marked-outline',
          label: t('home.checklist'),
          onPress: () => startNote({ folderId, body: CHECKLIST_BODY }),
        },
      ]}
    />
  );
}
