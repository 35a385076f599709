import { useEffect } from 'react';
import { i18n } from '../i18n';
import { explainFailure } from '../i18n/failures';
import { factsOfBlocks, previewOfBlock, type Editing } from '../services/media/blocks';
import { MemoPlayer } from '../services/media/memoPlayer';
import { useNotebook } from '../store/notebook';
import { showFailure } from '../store/notices';
import { usePictureAdding } from './useMediaAdding';

/** Draws these blocks of the open note from what is stored now. */
export async function describeBlocks(editing: Editing, ids: string[]): Promise<void> {
  const labels = {
    ...i18n.t('media', { returnObjects: true }),
    missing: i18n.t('refusals.mediaMissing'),
    unreadable: i18n.t('refusals.pictureUnreadable'),
  };
  editing.editor.page.tell('describeMedia', { ids, facts: await factsOfBlocks(editing, ids), labels });
}

async function sendPreview(editing: Editing, id: string): Promise<void> {
  const preview = await previewOfBlock(editing, id).then(
    (dataUri) => ({ id, dataUri }),
    (failure) => ({ id, trouble: explainFailure(failure) }),
  );
  editing.editor.page.tell('showPreview', preview);
}

/** Answers the page's media blocks, which cannot reach files or the database themselves. */
export function useMediaBlocks(): void {
  const notebook = useNotebook();
  const addPictures = usePictureAdding();
  useEffect(() => {
    const { editor } = notebook;
    const { page } = editor;
    const player = new MemoPlayer(notebook, showFailure);
    const stops = [
      page.on('mediaWanted', (ids) => describeBlocks(notebook, ids).catch(showFailure)),
      page.on('previewWanted', (id) => sendPreview(notebook, id)),
      page.on('blockCopied', ({ originalId, id }) =>
        editor.draft?.attachCopy(originalId, id).catch(showFailure),
      ),
      page.on('picturesPasted', (pictures) =>
        addPictures({ sources: pictures.map((base64) => ({ base64 })), noteId: editor.draft?.id }),
      ),
      page.on('playAudio', (request) => player.play(request)),
      page.on('audioRate', (rate) => player.setRate(rate)),
      page.on('pauseAudio', () => player.pause()),
      page.on('ready', () => player.pause()),
      editor.state.subscribe(({ isShown }) => isShown || player.stop()),
      () => player.pause(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [notebook, addPictures]);
}
