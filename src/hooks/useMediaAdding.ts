import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Destination } from '../model/destination';
import type { Media } from '../model/media';
import { placeMedia, type MediaPlace } from '../services/media/blocks';
import { takeInMedia } from '../services/media/intake';
import { placeSurely, type NewPictures } from '../services/media/interruptions';
import { useNotebook } from '../store/notebook';
import { showFailure } from '../store/notices';
import { usePreferences } from './usePreferences';

const ADDING_PICTURES = { mutationKey: ['addingPictures'] };

/** Adds pictures to a note. One that cannot be added is reported, and the rest still are. */
export function usePictureAdding(): (pictures: NewPictures) => void {
  const { editor } = useNotebook();
  const { defaultFolderId: folderId } = usePreferences();
  const add = async ({ sources, noteId }: NewPictures): Promise<void> => {
    const pictures: Media[] = [];
    // In turn, since each is decoded whole.
    for (const source of sources)
      await takeInMedia(source, { kind: 'image' }).then((picture) => pictures.push(picture), showFailure);
    if (pictures.length > 0) await placeMedia(editor, pictures, { noteId, folderId });
  };
  return useMutation({ ...ADDING_PICTURES, mutationFn: add, onError: showFailure }).mutate;
}

export const useIsAddingPictures = (): boolean => useIsMutating(ADDING_PICTURES) > 0;

/** Puts what a screen made where it was meant to go when the screen opened. Resolves to whether it was saved. */
export function useMediaPlacer(destination: Destination): (media: Media) => Promise<boolean> {
  const notebook = useNotebook();
  const { defaultFolderId } = usePreferences();
  const [openNoteId] = useState(notebook.editor.draft?.id);
  const { noteId, folderId = defaultFolderId }: Partial<MediaPlace> =
    destination.into === 'openNote' ? { noteId: openNoteId } : destination;
  return (media) => placeSurely(notebook, { media, place: { noteId, folderId } });
}
