import { useShareIntent, type ShareIntent } from 'expo-share-intent';
import { useEffect, useRef, useState } from 'react';
import type { IncomingShare, UseInbox } from './contract';

/** By default a share is forgotten as soon as the app turns inactive. */
const OPTIONS = { resetOnBackground: false };

/** iOS repeats a share until it is reset, and a repeat may be on its way even then. */
const LAST_REPEAT_MS = 1000;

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
  const [recent] = useState(() => new Set<string>());
  useEffect(() => {
    latest.current = { receive, resetShareIntent };
  });

  useEffect(() => {
    if (shareIntent.type === null) return;
    const share = shareFrom(shareIntent);
    const key = JSON.stringify(share);
    if (recent.has(key)) return;
    recent.add(key);
    void latest.current.receive(share).finally(() => {
      latest.current.resetShareIntent();
      setTimeout(() => recent.delete(key), LAST_REPEAT_MS);
    });
  }, [shareIntent, recent]);

  useEffect(() => {
    if (error) void latest.current.receive(null).finally(() => latest.current.resetShareIntent());
  }, [error]);
};
