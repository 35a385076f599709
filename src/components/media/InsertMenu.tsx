import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PictureSource } from '../../device/picturePicker';
import { useCaptureOpener, type CaptureScreen } from '../../hooks/useCaptureScreens';
import { usePictureAdding } from '../../hooks/useMediaAdding';
import { pickingFor } from '../../services/media/interruptions';
import { showFailure } from '../../store/notices';
import { choosePictures } from '../../store/pictureChoice';
import type { EditorMenuProps } from '../editor/MoreMenu';
import { MenuSheet, type MenuEntry } from '../MenuSheet';
import { MEDIA_ICONS } from '../notes/NotePreview';

export function InsertMenu({ draft, isOpen, onClose }: EditorMenuProps): ReactNode {
  const { t } = useTranslation();
  const openCapture = useCaptureOpener();
  const addPictures = usePictureAdding();
  const [asksSource, setAsksSource] = useState(false);
  const open = (screen: CaptureScreen) => () => openCapture(screen, { into: 'openNote' });
  const pick = (source: PictureSource) => () =>
    pickingFor(draft.id, () => choosePictures(source, 'many')).then(addPictures, showFailure);

  const entries: MenuEntry[] = [
    { icon: MEDIA_ICONS.image, label: t('media.kinds.image'), onPress: () => setAsksSource(true) },
    { icon: MEDIA_ICONS.audio, label: t('media.insertAudio'), onPress: open('AudioRecorder') },
    { icon: MEDIA_ICONS.video, label: t('media.kinds.video'), onPress: open('VideoRecorder') },
    { icon: MEDIA_ICONS.drawing, label: t('media.kinds.drawing'), onPress: open('DrawingBoard') },
    { icon: MEDIA_ICONS.signature, label: t('media.kinds.signature'), onPress: open('SignaturePad') },
    { icon: 'text-recognition', label: t('scan.insertEntry'), onPress: open('Scan') },
  ];
  const sources: MenuEntry[] = [
    { icon: 'camera-outline', label: t('media.camera'), onPress: pick('camera') },
    { icon: 'image-multiple-outline', label: t('media.gallery'), onPress: pick('gallery') },
  ];
  return (
    <>
      {isOpen && <MenuSheet title={t('media.insert')} entries={entries} onClose={onClose} />}
      {asksSource && (
        <MenuSheet title={t('media.kinds.image')} entries={sources} onClose={() => setAsksSource(false)} />
      )}
    </>
  );
}
