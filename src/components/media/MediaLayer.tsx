import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { takeSoundTurn } from '../../device/audio/turn';
import type { MediaEvents } from '../../document/bridge/media';
import { useCaptureOpener } from '../../hooks/useCaptureScreens';
import { useIsAddingPictures } from '../../hooks/useMediaAdding';
import { useMediaBlocks } from '../../hooks/useMediaBlocks';
import { addressOfBlock } from '../../services/media/blocks';
import { useNotebook } from '../../store/notebook';
import { showFailure } from '../../store/notices';
import { onDemand } from '../onDemand';
import { ProgressBar } from '../ProgressBar';
import type { Screening } from './InlineVideo';

const InlineVideo = onDemand(() => import('./InlineVideo'));

/** The video block that was tapped, played over its thumbnail until that leaves the view. */
function PlayedVideo(): ReactNode {
  const notebook = useNotebook();
  const [screening, setScreening] = useState<Screening>();
  const [frame, setFrame] = useState<MediaEvents['videoMoved']>(null);

  useEffect(() => {
    const { page, state } = notebook.editor;
    const end = (): void => setScreening(undefined);
    const play = async ({ id, frame: start, isFullScreen }: MediaEvents['playVideo']): Promise<void> => {
      const uri = await addressOfBlock(notebook, id);
      takeSoundTurn(end);
      setFrame(start);
      setScreening({ uri, isFullScreen });
    };
    const stops = [
      page.on('playVideo', (request) => play(request).catch(showFailure)),
      page.on('videoMoved', (moved) => (moved ? setFrame(moved) : end())),
      page.on('ready', end),
      state.subscribe(({ isShown }) => isShown || end()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [notebook]);

  if (!screening) return null;
  return (
    <View style={[styles.over, frame]}>
      <InlineVideo key={screening.uri} screening={screening} onFailure={() => setScreening(undefined)} />
    </View>
  );
}

/** Lies over the editor page, and serves its media blocks. */
export function MediaLayer(): ReactNode {
  const { t } = useTranslation();
  const { page } = useNotebook().editor;
  const openCapture = useCaptureOpener();
  const isAdding = useIsAddingPictures();
  useMediaBlocks();
  useEffect(
    () =>
      page.on('editDrawing', (attachmentId) => {
        void KeyboardController.dismiss();
        page.tell('settle', { dropsFocus: true });
        openCapture('DrawingBoard', { into: 'openNote', attachmentId });
      }),
    [page, openCapture],
  );
  return (
    <>
      <PlayedVideo />
      {isAdding && <ProgressBar label={t('media.adding')} style={[styles.over, styles.topEdge]} />}
    </>
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute' },
  topEdge: { top: 0, left: 0, right: 0, height: 4 },
});
