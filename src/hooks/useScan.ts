import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Script } from '../device/ocr/contract';
import type { PictureSource } from '../device/picturePicker';
import { scanPicture } from '../services/scan';
import { showFailure } from '../store/notices';
import { choosePictures } from '../store/pictureChoice';
import { askToDiscard } from '../store/questions';

export interface ScanProgress {
  /** What the last picture held, or null before the first. */
  found: string | null;
  /** That text with the user's corrections. */
  text: string;
  setText: (text: string) => void;
  /** Asks first if that would lose corrections. */
  mayDropText: () => Promise<boolean>;
  isBusy: boolean;
  scan: (request: { source: PictureSource; script: Script }) => void;
}

/** A cancelled, denied or failed scan leaves the earlier text as it was. */
export function useScan(): ScanProgress {
  const [found, setFound] = useState<string | null>(null);
  const [text, setText] = useState('');
  const mayDropText = async (): Promise<boolean> => text === (found ?? '') || askToDiscard();
  const { mutate, isPending } = useMutation({
    mutationFn: async ({ source, script }: Parameters<ScanProgress['scan']>[0]) => {
      if (!(await mayDropText())) return;
      const [picture] = await choosePictures(source, 'one');
      if (!picture) return;
      const recognized = await scanPicture(picture, script);
      setFound(recognized);
      setText(recognized);
    },
    onError: showFailure,
  });
  return { found, text, setText, mayDropText, isBusy: isPending, scan: mutate };
}
