import { useShareIntent, type ShareIntent } from 'expo-share-intent';
import { useEffect, useRef } from 'react';
import type { IncomingShare, UseInbox } from './contract';

/** By default a share is forgotten as soon as the app turns inactive. */
const OPTIONS = { resetOnBackground: false };

function shareFrom({ meta, text, files }: ShareIntent): IncomingShare {
  return {
    title: meta?.title ?? '',
    text: text ?? '',
    files: (files ?? []).map(({ path, fileName, mimeType, size }) => ({
      uri: path,
      name: fileName ?? '',
      mimeType: mimeType ?? '',
      sizeBytes: size ?? 0,
      // iOS's share extension copies each file here, and nothing else would ever remove it.
      isOwnCopy: path.includes('/Shared/AppGroup/'),
    })),
  };
}

export const useInbox: UseInbox = (receive) => {
  const { shareIntent, error, resetShareIntent } = useShareIntent(OPTIONS);
  const latest = useRef({ receive, resetShareIntent });
  /** Until it is reset, iOS repeats a share each time the app turns active. */
  const underway = useRef(new Set<string>());
  useEffect(() => {
    latest.current = { receive, resetShareIntent };
  });

  useEffect(() => {
    if (shareIntent.type === null && !error) return;
    const share = shareIntent.type === null ? null : shareFrom(shareIntent);
    const key = JSON.stringify(share);
    const keys = underway.current;
    if (keys.has(key)) return;
    keys.add(key);
    void latest.current.receive(share).finally(() => {
      keys.delete(key);
      if (keys.size === 0) latest.current.resetShareIntent();
    });
  }, [shareIntent, error]);
};
