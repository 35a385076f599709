import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { DryInk } from '../device/dryInk';
import { pngOf, type Ink } from '../device/ink';
import type { Destination } from '../model/destination';
import type { Attachment } from '../model/entities';
import { parseSketch, type SHEETS, type Sketch } from '../model/sketch';
import { mediaOfBlock, replaceMedia } from '../services/media/blocks';
import { takeInMedia } from '../services/media/intake';
import { useNotebook } from '../store/notebook';
import { MEDIA_GROUNDS } from '../theme/mediaColours';
import { cacheKeys } from './cacheKeys';
import { useMediaPlacer } from './useMediaAdding';
import { describeBlocks } from './useMediaBlocks';

interface SavedDrawing {
  row: Attachment;
  sketch: Sketch;
}

export interface SketchJob {
  kind: keyof typeof SHEETS;
  destination: Destination;
  /** The drawing that was reopened, whose block takes the result. */
  saved?: SavedDrawing;
}

/** A drawing of the open note, read afresh each time the board opens. */
export function useSavedDrawing(id: string | undefined): UseQueryResult<SavedDrawing> {
  const notebook = useNotebook();
  const read = async (): Promise<SavedDrawing> => {
    const row = await mediaOfBlock(notebook, id ?? '');
    return { row, sketch: parseSketch(row.strokesJson) };
  };
  return useQuery({ queryKey: cacheKeys.attachment(id ?? ''), queryFn: id ? read : skipToken, gcTime: 0 });
}

export function useInk(sketch: Sketch): Ink {
  const [dryInk] = useState(() => new DryInk());
  useEffect(() => () => dryInk.release(), [dryInk]);
  return useMemo(() => dryInk.inkOf(sketch), [dryInk, sketch]);
}

/** Saves a sketch as a PNG with its strokes. A signature has no paper. */
export function useSketchSaving(
  { kind, destination, saved }: SketchJob,
  onSuccess: () => void,
): UseMutationResult<void, Error, [Sketch, Ink]> {
  const notebook = useNotebook();
  const place = useMediaPlacer(destination);
  const save = async ([sketch, ink]: [Sketch, Ink]): Promise<void> => {
    const { width, height } = sketch;
    const media = await takeInMedia(
      { base64: pngOf(ink, kind === 'drawing' ? MEDIA_GROUNDS.paper : undefined) },
      { kind, mimeType: 'image/png', width, height, strokesJson: JSON.stringify(sketch) },
    );
    if (!saved) return void (await place(media));
    await replaceMedia(notebook, saved.row, media);
    await describeBlocks(notebook, [saved.row.id]);
  };
  return useMutation<void, Error, [Sketch, Ink]>({ mutationFn: save, onSuccess });
}
